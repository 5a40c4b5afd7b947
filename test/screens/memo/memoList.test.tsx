import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { DAY_MS } from '../../../src/constants/time';
import {
  applyChange,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';

const MEMOS = [
  { title: 'Printer', body: 'Tray 2', time: '2027-01-06T10:00' },
  { title: 'Agenda', body: '明日のミーティング資料', time: '2027-01-08T09:12' },
  { title: '', body: 'Gift ideas\nInk', time: '2026-12-20T10:00' },
];

function renderList(memos = MEMOS) {
  return renderApp({
    link: '/memo',
    seedData({ stores, services: { clock } }) {
      const nowMs = clock.getWallTimeMs();
      for (const { time, ...text } of memos) {
        clock.setWallTime(Date.parse(time));
        stores.collections.memos.createRecord({ ...text, createdAt: 0 });
      }
      clock.setWallTime(nowMs);
    },
  });
}

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

async function chooseAction(title, actionLabel) {
  await applyChange(() => fireEvent(screen.getByText(title), 'longPress'));
  await pressInModal(actionLabel);
}

test('an empty list shows a hint', async () => {
  await renderList([]);
  expect(screen.getByText('Memos save as you type.')).toBeOnTheScreen();
});

test('memos are grouped by date, newest first', async () => {
  await renderList();
  expect(getHeadings()).toEqual([
    'Memos',
    'Today',
    'Earlier this week',
    'December 2026',
  ]);
});

test('the groups follow a change of date', async () => {
  const { clock } = (await renderList()).services;
  await applyChange(() => clock.setWallTime(clock.getWallTimeMs() + DAY_MS));
  expect(getHeadings()).toContain('Yesterday');
});

test('an edited memo moves to Today', async () => {
  await renderList();
  await pressButton(/Printer/);
  await enterText('Text', 'Tray 3');
  await pressButton('Back');
  expect(getHeadings()).toEqual(['Memos', 'Today', 'December 2026']);
});

test('the first line replaces a missing title', async () => {
  await renderList();
  expect(screen.getByText('Gift ideas')).toHaveStyle({ fontWeight: '600' });
});

test('a search keeps only the matching memos', async () => {
  await renderList();
  await enterText('Search memos', 'ﾐｰﾃｨﾝｸﾞ');
  expect(getHeadings()).toEqual(['Memos', 'Today']);
});

test('a search with no match says so', async () => {
  await renderList();
  await enterText('Search memos', 'zeppelin');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('Copy puts the whole memo on the clipboard', async () => {
  const { services } = await renderList();
  await chooseAction('Printer', 'Copy');
  expect(await services.clipboard.getText()).toBe('Printer\n\nTray 2');
});

test('Delete removes the memo from the list', async () => {
  await renderList();
  await chooseAction('Printer', 'Delete');
  expect(screen.queryByText('Tray 2')).toBeNull();
});

test('Undo returns a deleted memo to the list', async () => {
  await renderList();
  await chooseAction('Printer', 'Delete');
  await pressButton('Undo');
  expect(screen.getByText('Tray 2')).toBeOnTheScreen();
});

test('a memo that sync deletes during the tap says that it was deleted', async () => {
  const { memos } = (await renderList([MEMOS[0]])).stores.collections;
  await applyChange(() => {
    fireEvent.press(screen.getByText('Printer'));
    memos.deleteRecord(memos.getRecords()[0].id);
  });
  expect(screen.getByText('This item was deleted')).toBeOnTheScreen();
});

test('a list of 5,000 memos mounts fewer than 50 rows', async () => {
  await renderList(range(5000).map(() => MEMOS[0]));
  expect(screen.getAllByText('Printer').length).toBeLessThan(50);
});
