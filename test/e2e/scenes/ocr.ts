import {
  BLANK_PAGE,
  BUSINESS_CARD,
  ENGLISH_NOTICE,
} from '../../../dev/samples/ocr';
import { HOUR_MS } from '../../../src/constants/time';
import { scanDocument } from '../support/ocr';
import { configureFake, getButton } from '../support/phone';

const START = { link: '/ocr' };

function createScanScene(document, expectedTextKey) {
  return {
    ...START,
    async prepareScene(page, t) {
      await scanDocument(page, t, document);
      await page.getByText(t(expectedTextKey)).waitFor();
    },
  };
}

function createEditorScene(buttonKey) {
  return {
    ...START,
    async prepareScene(page, t) {
      await scanDocument(page, t, BUSINESS_CARD);
      await page.getByLabel(t('ocr.text')).waitFor();
      await getButton(page, t(buttonKey)).tap();
    },
  };
}

export const scenes = {
  start: START,
  'camera-denied': {
    ...START,
    async prepareScene(page, t) {
      await configureFake(page, 'permissions', 'setPromptAnswer', 'denied');
      await getButton(page, t('ocr.takePhoto')).tap();
    },
  },
  progress: {
    ...START,
    async prepareScene(page, t) {
      await configureFake(page, 'textRecognizer', 'setLatency', HOUR_MS);
      await scanDocument(page, t, BUSINESS_CARD);
      await page.getByText(t('ocr.progress')).waitFor();
    },
  },
  result: createScanScene(BUSINESS_CARD, 'ocr.saveAsMemo'),
  'not-japanese': createScanScene(ENGLISH_NOTICE, 'ocr.saveAsMemo'),
  'model-not-ready': {
    ...START,
    async prepareScene(page, t) {
      await configureFake(page, 'localAi', 'setAvailability', {
        available: false,
        reason: 'modelNotReady',
      });
      await scanDocument(page, t, BUSINESS_CARD);
      await page
        .getByText(t('extraction.disabledReasons.modelNotReady'))
        .waitFor();
    },
  },
  'no-text': createScanScene(BLANK_PAGE, 'ocr.noTextTitle'),
  failed: createScanScene(
    { ...BUSINESS_CARD, text: undefined },
    'ocr.failedTitle',
  ),
  saved: createEditorScene('ocr.saveAsMemo'),
  discard: createEditorScene('common.back'),
};
