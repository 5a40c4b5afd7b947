import { screen } from '@testing-library/react-native';
import { buildVectorData, STROKE_PATH } from '../../fixtures/drawing';
import { pressButton } from '../../support/app';
import {
  closeEditor,
  getPage,
  openEditor,
  renderEditor,
  renderGallery,
} from '../../support/drawing';

describe.each([
  [
    'vector',
    { format: 'pencilKit', base64: 'AA==', previewPng: 'AQ==' },
    /iPhone or iPad/,
  ],
  ['pencilKit', buildVectorData(1), /Android device/],
])(
  'with a %s canvas, a note in the other format',
  (format, strokeData, expectedText) => {
    let app;

    beforeEach(async () => {
      app = await renderEditor(strokeData, {
        configureServices: ({ penCanvas }) =>
          Object.assign(penCanvas, { format }),
      });
    });

    test('names the platform that can edit it', () => {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('has no tools', () => {
      expect(screen.queryByRole('radio')).toBeNull();
    });

    test('is not overwritten on closing', async () => {
      await closeEditor();
      expect(
        app.stores.collections.drawings.getRecord('sketch').strokePath,
      ).toBe(STROKE_PATH);
    });
  },
);

test.each(['{"format":"vec', '{"format":"future"}'])(
  'the stroke file %s gets a message',
  async text => {
    await renderGallery(text);
    await pressButton(/^Sketch,/);
    expect(screen.getByText('Could not open this note')).toBeOnTheScreen();
  },
);

test('Try again opens a note after a failed read', async () => {
  const app = await renderGallery();
  app.services.files.setFault('readError');
  await pressButton(/^Sketch,/);
  app.services.files.setFault('none');
  await openEditor('Try again');
  expect(getPage()).toHaveAccessibleName('Page with 1 stroke');
});
