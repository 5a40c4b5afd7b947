import { BUSINESS_CARD, JAPANESE_NOTICE } from '../../../dev/samples/ocr';
import { HOUR_MS } from '../../../src/constants/time';
import { scanDocument } from '../support/ocr';
import { configureFake, getButton } from '../support/phone';

const UNGROUNDED_REPLY = JSON.stringify({
  type: 'contact',
  name: '見本 太郎',
  phones: ['03-0000-9999'],
});

function createExtractionScene(
  expectedTextKey,
  { document = BUSINESS_CARD, reply, latencyMs = 0 } = {},
) {
  return {
    link: '/ocr',
    async prepareScene(page, t) {
      await configureFake(page, 'localAi', 'setReply', reply);
      await configureFake(page, 'localAi', 'setLatency', latencyMs);
      await scanDocument(page, t, document);
      await getButton(page, t('extraction.title')).tap();
      await page.getByText(t(expectedTextKey)).waitFor();
    },
  };
}

export const scenes = {
  progress: createExtractionScene('extraction.progress', {
    latencyMs: HOUR_MS,
  }),
  contact: createExtractionScene('extraction.contact.save'),
  memo: createExtractionScene('extraction.memo.save', {
    document: JAPANESE_NOTICE,
  }),
  'dropped-value': createExtractionScene('extraction.droppedValues', {
    reply: UNGROUNDED_REPLY,
  }),
  failed: createExtractionScene('extraction.failedTitle', { reply: '' }),
};
