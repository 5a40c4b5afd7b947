import { screen } from '@testing-library/react-native';
import {
  applyChange,
  doubleTapButton,
  enterText,
  finishAnimations,
  pressButton,
  pressInModal,
  restartApp,
  rotateDevice,
} from '../../support/app';
import { finishRecognition, renderScannedText } from '../../support/ocr';

const DISCARD_TITLE = 'Discard the scanned text?';

describe('using the text', () => {
  test('Copy takes the edited text', async () => {
    const { services } = await renderScannedText('Fire dri11');
    await enterText('Scanned text', 'Fire drill');
    await pressButton('Copy');
    expect(await services.clipboard.getText()).toBe('Fire drill');
  });

  test('Share takes the text', async () => {
    const { services } = await renderScannedText('Fire drill');
    await pressButton('Share');
    expect(services.sharing.sharedTexts).toEqual(['Fire drill']);
  });

  test('an edit survives a rotation', async () => {
    await renderScannedText('Fire dri11');
    await enterText('Scanned text', 'Fire drill');
    await rotateDevice('landscape');
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Fire drill',
    );
  });
});

describe('Save as memo', () => {
  test('the memo is listed after a restart', async () => {
    const app = await renderScannedText('Fire drill');
    await pressButton('Save as memo');
    await restartApp(app, { link: '/memo' });
    expect(screen.getByText('Fire drill')).toBeOnTheScreen();
  });

  test('the toast opens the memo', async () => {
    await renderScannedText('Fire drill');
    await pressButton('Save as memo');
    await pressButton('Open');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Fire drill');
  });

  test('a double tap saves one memo', async () => {
    const { memos } = await renderScannedText('Fire drill');
    await doubleTapButton('Save as memo');
    expect(memos.getRecords()).toHaveLength(1);
  });

  test('saving a correction updates the same memo', async () => {
    const { memos } = await renderScannedText('Fire dri11');
    await pressButton('Save as memo');
    await enterText('Scanned text', 'Fire drill');
    await pressButton('Save as memo');
    expect(memos.getRecords()).toMatchObject([{ body: 'Fire drill' }]);
  });

  test('saving again does not overwrite a memo that was edited elsewhere', async () => {
    const { memos } = await renderScannedText('Fire dri11');
    await pressButton('Save as memo');
    await applyChange(() =>
      memos.updateRecord(memos.getRecords()[0].id, { body: 'My notes' }),
    );
    await enterText('Scanned text', 'Fire drill');
    await pressButton('Save as memo');
    expect(memos.getRecords()).toMatchObject([
      { body: 'My notes' },
      { body: 'Fire drill' },
    ]);
  });

  test('the text can be saved again after its memo was deleted', async () => {
    const { memos } = await renderScannedText('Fire drill');
    await pressButton('Save as memo');
    await applyChange(() => memos.deleteRecord(memos.getRecords()[0].id));
    await pressButton('Save as memo');
    expect(memos.getRecords()).toMatchObject([{ body: 'Fire drill' }]);
  });

  test('text past the memo limit is refused with the limit', async () => {
    await renderScannedText('a'.repeat(200_001));
    await pressButton('Save as memo');
    expect(
      screen.getByText('Use 200,000 characters or fewer.'),
    ).toBeOnTheScreen();
  });
});

describe('unsaved text', () => {
  test.each(['Back', 'Take a photo', 'Choose an image'])(
    '%s asks first',
    async name => {
      await renderScannedText('Fire drill');
      await pressButton(name);
      expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    },
  );

  test('Back does not ask once the text is saved', async () => {
    await renderScannedText('Fire drill');
    await pressButton('Save as memo');
    await pressButton('Back');
    expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
  });

  test('Back asks about an edit made after saving', async () => {
    await renderScannedText('Fire dri11');
    await pressButton('Save as memo');
    await enterText('Scanned text', 'Fire drill');
    await pressButton('Back');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe('after a kill', () => {
  const LAUNCH_OPTIONS = { link: '/ocr' };

  test('the edited text is restored', async () => {
    const app = await renderScannedText('Fire dri11');
    await enterText('Scanned text', 'Fire drill');
    await restartApp(app, LAUNCH_OPTIONS);
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Fire drill',
    );
  });

  test('a paste too large for one storage key leaves the earlier text', async () => {
    const app = await renderScannedText('Fire drill');
    await enterText('Scanned text', 'あ'.repeat(700_000));
    await restartApp(app, LAUNCH_OPTIONS);
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Fire drill',
    );
  });

  test('the image of unsaved text is kept', async () => {
    const app = await renderScannedText('Fire drill');
    const { services } = await restartApp(app);
    expect(await services.files.listFiles('scans')).toHaveLength(1);
  });

  test('the image of saved text is removed', async () => {
    const app = await renderScannedText('Fire drill');
    await pressButton('Save as memo');
    const { services } = await restartApp(app);
    expect(await services.files.listFiles('scans')).toEqual([]);
  });

  test('discarded text is not restored', async () => {
    const app = await renderScannedText('Fire drill');
    await pressButton('Back');
    await pressInModal('Discard');
    await restartApp(app, LAUNCH_OPTIONS);
    expect(screen.getByText('Turn paper into text')).toBeOnTheScreen();
  });

  test('saving a correction still updates the same memo', async () => {
    const app = await renderScannedText('Fire dri11');
    await pressButton('Save as memo');
    await enterText('Scanned text', 'Fire drill');
    const { stores } = await restartApp(app, LAUNCH_OPTIONS);
    await pressButton('Save as memo');
    await applyChange(stores.collections.memos.ensureLoaded);
    expect(stores.collections.memos.getRecords()).toMatchObject([
      { body: 'Fire drill' },
    ]);
  });
});

describe('scanning again', () => {
  async function retakePhoto() {
    await pressButton('Take a photo');
    await pressInModal('Discard');
    await finishRecognition();
  }

  test('the new text replaces the old', async () => {
    const { services } = await renderScannedText('Page one');
    services.textRecognizer.setText('Page two');
    await retakePhoto();
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Page two',
    );
  });

  test('cancelling the camera keeps the text', async () => {
    const { services } = await renderScannedText('Page one');
    services.imagePicker.setFileChooser(async () => []);
    await retakePhoto();
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Page one',
    );
  });

  test('a denied camera is explained', async () => {
    const { services } = await renderScannedText('Page one');
    services.permissions.setPromptAnswer('denied');
    await retakePhoto();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('the previous image is removed', async () => {
    const { services } = await renderScannedText('Page one');
    await retakePhoto();
    expect(await services.files.listFiles('scans')).toHaveLength(1);
  });
});

test('leaving the tool removes the image', async () => {
  const { services } = await renderScannedText('');
  await pressButton('Back');
  await finishAnimations();
  expect(await services.files.listFiles('scans')).toEqual([]);
});
