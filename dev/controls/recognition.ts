import { HOUR_MS } from '../../src/constants/time';
import type { AiAvailability } from '../../src/services/localAi';
import { EXTRACTION_LATENCY_MS } from '../../test/fakes/localAi';
import { chooseBrowserFiles } from '../browser/fileDialogs';
import type { Preview } from '../preview';
import {
  BLANK_PAGE,
  BUSINESS_CARD,
  ENGLISH_NOTICE,
  JAPANESE_NOTICE,
  type SampleDocument,
} from '../samples/ocr';
import type { ControlGroup } from './controlGroup';

type ModelState = {
  availability?: AiAvailability;
  reply?: string;
  latencyMs?: number;
};

function setNextDocument(
  { services: { imagePicker, textRecognizer } }: Preview,
  { svg, text }: SampleDocument,
): string {
  textRecognizer.setText(text);
  imagePicker.setFileChooser(async () => {
    imagePicker.setFileChooser(chooseBrowserFiles);
    return [{ name: 'document.svg', bytes: new TextEncoder().encode(svg) }];
  });
  return 'The next photo or image is this document.';
}

function setModelState(
  { services: { localAi } }: Preview,
  {
    availability = { available: true },
    reply,
    latencyMs = EXTRACTION_LATENCY_MS,
  }: ModelState,
): string {
  localAi.setAvailability(availability);
  localAi.setReply(reply);
  localAi.setLatency(latencyMs);
  return 'Applies to the next scan or memo menu.';
}

export const RECOGNITION_CONTROLS: ControlGroup[] = [
  {
    title: 'Scan text',
    actions: {
      'Business card': preview => setNextDocument(preview, BUSINESS_CARD),
      'Japanese notice': preview => setNextDocument(preview, JAPANESE_NOTICE),
      'English notice': preview => setNextDocument(preview, ENGLISH_NOTICE),
      'Blank page': preview => setNextDocument(preview, BLANK_PAGE),
      'Recognition fails': ({ services }) =>
        services.textRecognizer.setText(undefined),
    },
  },
  {
    title: 'On-device AI',
    actions: {
      Available: preview => setModelState(preview, {}),
      Unsupported: preview =>
        setModelState(preview, {
          availability: { available: false, reason: 'unsupportedDevice' },
        }),
      'Turned off': preview =>
        setModelState(preview, {
          availability: { available: false, reason: 'disabled' },
        }),
      Downloading: preview =>
        setModelState(preview, {
          availability: { available: false, reason: 'modelNotReady' },
        }),
      'Invalid reply': preview =>
        setModelState(preview, { reply: 'わかりません。' }),
      'No reply': preview => setModelState(preview, { latencyMs: HOUR_MS }),
    },
  },
];
