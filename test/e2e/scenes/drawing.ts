import sharp from 'sharp';
import { SKETCHES } from '../../../dev/samples/drawing/sketches';
import { INK_OPACITIES } from '../../../src/domain/drawing/tools';
import {
  configureFake,
  dragFinger,
  getButton,
  getCenter,
} from '../support/phone';

const EMPTY = { link: '/drawing' };
const FILLED = { link: '/drawing', sample: '1' };

function tapFirstCard(page) {
  return getButton(page, /^(New Year card|年賀状の下絵),/).tap();
}

function waitForCanvas(page) {
  return page.getByTestId('page-view').getByRole('img').first().waitFor();
}

async function openFirstNote(page) {
  await tapFirstCard(page);
  await waitForCanvas(page);
}

async function openMenu(page, t) {
  await openFirstNote(page);
  await getButton(page, t('common.more')).tap();
}

function replaceFirstStrokeFile(page, text) {
  return page.evaluate(
    json =>
      window.preview.services.files.writeText('drawings/sample0.json', json),
    text,
  );
}

function renderPreviewPng() {
  const lines = SKETCHES[0]
    .drawSketch()
    .map(
      ({ tool, color, width, points }) =>
        `<polyline points="${points}" stroke="${color}" stroke-width="${width}" opacity="${INK_OPACITIES[tool]}"/>`,
    );
  const svg = `<svg width="600" height="960" fill="none" stroke-linecap="round" stroke-linejoin="round">${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const scenes = {
  empty: EMPTY,
  gallery: FILLED,
  new: {
    ...EMPTY,
    async prepareScene(page, t) {
      await getButton(page, t('drawing.newNote')).tap();
      await waitForCanvas(page);
      await page.getByRole('radio', { name: t('drawing.tools.marker') }).tap();
    },
  },
  editor: { ...FILLED, prepareScene: openFirstNote },
  menu: { ...FILLED, prepareScene: openMenu },
  rename: {
    ...FILLED,
    async prepareScene(page, t) {
      await openMenu(page, t);
      await getButton(page, t('common.rename')).tap();
      await page.getByRole('textbox').waitFor();
    },
  },
  'read-only': {
    ...FILLED,
    async prepareScene(page, t) {
      const png = await renderPreviewPng();
      await replaceFirstStrokeFile(
        page,
        JSON.stringify({
          format: 'pencilKit',
          base64: '',
          previewPng: png.toString('base64'),
        }),
      );
      await tapFirstCard(page);
      await page.getByRole('img', { name: t('drawing.page') }).waitFor();
    },
  },
  'no-preview': {
    ...FILLED,
    async prepareScene(page) {
      await replaceFirstStrokeFile(page, '{"format":"pencilKit","base64":""}');
      await openFirstNote(page);
    },
  },
  'unreadable-thumbnail': {
    ...FILLED,
    prepareScene: page =>
      page.evaluate(() =>
        window.preview.stores.collections.drawings.updateRecord('drawing0', {
          strokePath: 'drawings/missing.json',
        }),
      ),
  },
  unreadable: {
    ...FILLED,
    async prepareScene(page, t) {
      await replaceFirstStrokeFile(page, '{');
      await tapFirstCard(page);
      await page.getByText(t('drawing.unreadable.title')).waitFor();
    },
  },
  'storage-full': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstNote(page);
      await configureFake(page, 'files', 'setFault', 'full');
      await page.getByRole('radio', { name: t('drawing.colors.green') }).tap();
      const start = await getCenter(page.getByRole('img').first());
      await dragFinger(page, start, { x: start.x + 60, y: start.y + 40 });
      await page.getByText(t('common.storage.storageFull')).last().waitFor();
    },
  },
  'deleted-remotely': {
    ...FILLED,
    async prepareScene(page) {
      await openFirstNote(page);
      await page.evaluate(() =>
        window.preview.stores.collections.drawings.deleteRecord('drawing0'),
      );
    },
  },
};
