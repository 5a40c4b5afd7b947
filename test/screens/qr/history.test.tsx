import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  enterText,
  finishAnimations,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
} from '../../support/app';
import { getHistory } from '../../support/qr';

const ENTRIES = [
  { id: 'older', kind: 'created', content: 'Room 4B', at: 1000 },
  { id: 'newer', kind: 'scanned', content: 'Room 5C', at: 2000 },
];

function renderWithEntries(link, entries = ENTRIES) {
  return renderApp({
    link,
    seedData: ({ stores }) => stores.collections.qrEntries.putRecords(entries),
  });
}

async function renderHistory(entries) {
  const app = await renderWithEntries('/qr', entries);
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

test('a scan too long to draw again still opens', async () => {
  const content = 'a'.repeat(2900);
  await renderHistory([{ ...ENTRIES[1], content }]);
  await pressButton(/^a+…/);
  expect(screen.getByText(content)).toBeOnTheScreen();
});

test('Delete removes one entry', async () => {
  const app = await renderHistory();
  await pressButton('More actions for Room 4B');
  await pressInModal('Delete');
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

test('a search result opens its entry', async () => {
  const app = await renderWithEntries(undefined);
  await pressButton(/^Search/);
  await finishAnimations();
  await enterText(screen.getByRole('searchbox').props['aria-label'], '4B');
  await advanceClock(500);
  await pressButton(/Room 4B/);
  await pressInModal('Copy');
  expect(await app.services.clipboard.getText()).toBe('Room 4B');
});
