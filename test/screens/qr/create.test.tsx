import { screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import {
  advanceClock,
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';
import { getHistory } from '../../support/qr';

// Jest cannot rasterize, so the exported image holds the UTF-8 bytes of `value`.
// The end-to-end test decodes real pixels.
jest.mock('react-native-qrcode-svg', () => ({ value, getRef }) => {
  const bytes = require('node:buffer').Buffer.from(value);
  getRef({ toDataURL: callback => callback(bytes.toString('base64')) });
  return null;
});

async function decodeImage(dataUri) {
  return Buffer.from(dataUri.split(',')[1], 'base64').toString();
}

async function createCode(text) {
  const app = await renderApp({
    link: '/qr',
    configureServices: ({ qrScanner }) =>
      qrScanner.state.setState({ decodeImage }),
  });
  await pressControl('tab', 'Create');
  await enterText('Text or link', text);
  return app;
}

test('acceptance 9: a saved code scans back, and both entries are in the history', async () => {
  await createCode('hello desk');
  await pressButton('Save to photos');
  await pressControl('tab', 'Scan');
  await pressButton('Start scanning');
  await advanceClock(500);
  expect(screen.getByText('hello desk')).toBeOnTheScreen();

  await pressInModal('Close');
  await pressControl('tab', 'History');
  expect(screen.getByRole('button', { name: /^Scanned/ })).toHaveTextContent(
    /hello desk/,
  );
  expect(screen.getByRole('button', { name: /^Created/ })).toHaveTextContent(
    /hello desk/,
  );
});

test('typing shows the code', async () => {
  await createCode('hello');
  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
});

test('typing alone records nothing', async () => {
  expect(getHistory(await createCode('hello'))).toEqual([]);
});

test('saving and copying the same text records one entry', async () => {
  const app = await createCode('hello');
  await pressButton('Save to photos');
  await pressButton('Copy text');
  expect(getHistory(app)).toEqual([['created', 'hello']]);
});

test('a double tap saves one image', async () => {
  const app = await createCode('hello');
  await doubleTapButton('Save to photos');
  expect(app.services.photoLibrary.savedImageUris).toHaveLength(1);
});

test('the tool opens on half-typed text after a kill', async () => {
  await restartApp(await createCode('Shelf 4'), { link: '/qr' });
  expect(screen.getByLabelText('Text or link')).toHaveDisplayValue('Shelf 4');
});

test('blank text cannot be saved', async () => {
  await createCode(' ');
  expect(screen.getByRole('button', { name: 'Save to photos' })).toBeDisabled();
});

test('778 Japanese characters get a message with the limit', async () => {
  await createCode('あ'.repeat(778));
  expect(screen.getByText(/^Too long.*777 Japanese/)).toBeOnTheScreen();
});

test('denied photo access offers Settings', async () => {
  const app = await createCode('hello');
  app.services.permissions.setPromptAnswer('denied');
  await pressButton('Save to photos');
  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

test.each([
  ['E_UNABLE_TO_SAVE', /^Could not save to your photos/],
  ['ENOSPC', /storage is full/],
])('a save that fails with %s shows %s', async (message, expectedText) => {
  const app = await createCode('hello');
  jest
    .spyOn(app.services.photoLibrary, 'saveImage')
    .mockRejectedValue(new Error(message));
  await pressButton('Save to photos');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the text survives a change of tab', async () => {
  await createCode('hello');
  await pressControl('tab', 'History');
  await pressControl('tab', 'Create');
  expect(screen.getByLabelText('Text or link')).toHaveDisplayValue('hello');
});

test('leaving with unsaved text asks first', async () => {
  await createCode('hello');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Discard leaves the tool', async () => {
  await createCode('hello');
  await chooseAction('Back', 'Discard');
  expect(screen.getByRole('button', { name: 'QR codes' })).toBeOnTheScreen();
});
