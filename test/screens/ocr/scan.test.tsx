import { screen } from '@testing-library/react-native';
import { advanceClock, doubleTapButton, pressButton } from '../../support/app';
import {
  finishRecognition,
  renderScannedText,
  renderScanResult,
  renderScanStart,
} from '../../support/ocr';

function denyCamera({ permissions }) {
  permissions.setPromptAnswer('denied');
}

describe('getting an image', () => {
  test('opening the tool does not ask for the camera', async () => {
    const { services } = await renderScanStart();
    expect(await services.permissions.getStatus('camera')).toBe('undetermined');
  });

  test('a photo becomes editable text', async () => {
    await renderScanStart();
    await pressButton('Take a photo');
    await finishRecognition();
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      /見本 太郎/,
    );
  });

  test('a denied camera offers the system settings', async () => {
    await renderScanStart(denyCamera);
    await pressButton('Take a photo');
    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  });

  test('an image can be chosen while the camera is denied', async () => {
    await renderScanResult(({ permissions }) =>
      permissions.setStatus('camera', 'denied'),
    );
    expect(screen.getByLabelText('Scanned text')).toBeOnTheScreen();
  });

  test('a device with no camera says so', async () => {
    await renderScanStart(({ permissions }) =>
      permissions.setStatus('camera', 'unavailable'),
    );
    await pressButton('Take a photo');
    expect(screen.getByText(/^No camera is available/)).toBeOnTheScreen();
  });

  test('a double tap opens one picker', async () => {
    const chooseFiles = jest.fn(async () => []);
    await renderScanStart(({ imagePicker }) =>
      imagePicker.setFileChooser(chooseFiles),
    );
    await doubleTapButton('Choose an image');
    expect(chooseFiles).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['full', /storage is full/],
    ['writeError', /^Could not open that image/],
  ])('the storage fault %s names its cause', async (fault, expectedText) => {
    await renderScanResult(({ files }) => files.setFault(fault));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('recognition', () => {
  test('progress shows until the text is ready', async () => {
    await renderScanStart();
    await pressButton('Choose an image');
    expect(screen.getByText('Reading the text…')).toBeOnTheScreen();
  });

  test('an image with only whitespace shows "No text found"', async () => {
    await renderScannedText(' \n');
    expect(screen.getByText('No text found')).toBeOnTheScreen();
  });

  test('a failure can be retried on the same image', async () => {
    const { services } = await renderScannedText(undefined);
    services.textRecognizer.setText('Fire drill');
    await pressButton('Try again');
    await finishRecognition();
    expect(screen.getByLabelText('Scanned text')).toHaveDisplayValue(
      'Fire drill',
    );
  });

  test('a double tap on Try again runs recognition once', async () => {
    const { services } = await renderScannedText(undefined);
    jest.spyOn(services.textRecognizer, 'recognizeText');
    await doubleTapButton('Try again');
    expect(services.textRecognizer.recognizeText).toHaveBeenCalledTimes(1);
  });

  test('a photo can be taken after a failure', async () => {
    await renderScannedText(undefined);
    await pressButton('Take a photo');
    expect(screen.getByText('Reading the text…')).toBeOnTheScreen();
  });

  test('recognition times out after a minute', async () => {
    await renderScanResult(({ textRecognizer }) =>
      textRecognizer.setLatency(120_000),
    );
    await advanceClock(60_000);
    expect(screen.getByText('Could not read this image')).toBeOnTheScreen();
  });
});
