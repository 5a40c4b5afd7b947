import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  chooseAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/app';
import { getHistory } from '../../support/qr';

const ENTRIES = [
  { id: 'older', kind: 'created', content: 'Room 4B', at: 1000 },
  { id: 'newer', kind: 'scanned', content: 'Room 5C', at: 2000 },
];

async function renderHistory(entries = ENTRIES) {
  const app = await renderApp({
    link: '/qr',
    seedData: ({ stores }) => stores.collections.qrEntries.putRecords(entries),
  });
  await pressControl('tab', 'History');
  return app;
}

test('an empty history shows a hint', async () => {
  await renderHistory([]);
  expect(screen.getByText('No codes yet')).toBeOnTheScreen();
});

test('entries are listed newest first', async () => {
  await renderHistory();
  expect(
    screen.getAllByText(/^Room/).map(title => title.props.children),
  ).toEqual(['Room 5C', 'Room 4B']);
});

test('an entry opens with its code', async () => {
  await renderHistory();
  await pressButton('Room 4B');
  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
});

test('on iOS a code is laid out at its export size of 400 points', async () => {
  const app = await renderHistory();
  app.services.device.platform = 'ios';
  await pressButton('Room 4B');
  expect(screen.UNSAFE_getByType(QRCode).props.size).toBe(400);
});

test('a scan too long to draw again still opens', async () => {
  const content = 'a'.repeat(2900);
  await renderHistory([{ ...ENTRIES[1], content }]);
  await pressButton(/^a+…/);
  expect(screen.getByText(content)).toBeOnTheScreen();
});

test('Delete removes one entry', async () => {
  const app = await renderHistory();
  await chooseAction('More actions for Room 4B', 'Delete');
  expect(getHistory(app)).toEqual([['scanned', 'Room 5C']]);
});

test('Clear history removes every entry', async () => {
  const app = await renderHistory();
  await pressButton('Clear history');
  expect(getHistory(app)).toEqual([]);
});

test('Undo restores a cleared history', async () => {
  await renderHistory();
  await pressButton('Clear history');
  await pressButton('Undo');
  expect(screen.getAllByText(/^Room/)).toHaveLength(2);
});
