import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/time';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';
import {
  addDeletedMemo,
  addMemo,
  getMemoTitles,
  getTrashTitles,
} from '../../support/sync/records';

function renderSettings(elapsedDays = 3) {
  return renderApp({
    link: '/settings',
    seedData({ stores: { collections }, services }) {
      addDeletedMemo(collections, 'Gift ideas', 'Fountain pen ink');
      services.clock.skipTime(elapsedDays * DAY_MS);
      const memo = addMemo(collections, 'Agenda');
      collections.memos.updateRecord(memo.id, { title: 'Old agenda' });
      collections.memos.saveEdit(memo, { title: 'New agenda' });
    },
  });
}

async function renderTrash(elapsedDays) {
  const app = await renderSettings(elapsedDays);
  await pressButton('Recently deleted');
  return app;
}

test('opening Settings does not load the memos', async () => {
  const { stores } = await renderSettings();
  expect(stores.collections.memos.getLoadStatus()).toBe('idle');
});

test('Settings shows the retention period until the collections have loaded', async () => {
  await renderSettings();
  expect(screen.getByText('Kept for 30 days')).toBeOnTheScreen();
});

test.each([
  [29, '2 items'],
  [30, '1 item'],
])(
  '%i days after a deletion Settings counts %s once the scheduled purge has run',
  async (elapsedDays, expectedText) => {
    await renderSettings(elapsedDays);
    await advanceClock(30_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('opening the list purges an expired entry', async () => {
  expect(getTrashTitles(await renderTrash(30))).toEqual(['Old agenda']);
});

test.each(['Memos · 27 days left', 'Replaced version · 30 days left'])(
  'the list shows "%s"',
  async expectedText => {
    await renderTrash();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('an entry shows its content before it is restored', async () => {
  await renderTrash();
  await pressButton('Gift ideas');
  await finishAnimations();
  expect(screen.getByText('Fountain pen ink')).toBeOnTheScreen();
});

test.each([
  ['Gift ideas', 'Restore', ['Gift ideas', 'New agenda']],
  ['Old agenda', 'Restore as a copy', ['New agenda', 'Old agenda']],
])(
  '"%s" returns to the memos with "%s"',
  async (title, action, expectedTitles) => {
    const { stores } = await renderTrash();
    await pressButton(title);
    await pressInModal(action);
    expect(getMemoTitles(stores.collections)).toEqual(expectedTitles);
  },
);

test('a shortened preview does not split an emoji', async () => {
  const { stores } = await renderTrash();
  await applyChange(() =>
    addDeletedMemo(stores.collections, 'Emoji', `a${'😀'.repeat(5000)}`),
  );
  await pressButton('Emoji');
  await finishAnimations();
  expect(screen.getByText(/😀…$/)).toBeOnTheScreen();
});

test('a double tap restores one copy', async () => {
  const { stores } = await renderTrash();
  await pressButton('Old agenda');
  await finishAnimations();
  await doubleTapButton('Restore as a copy');
  await finishAnimations();
  expect(getMemoTitles(stores.collections)).toEqual([
    'New agenda',
    'Old agenda',
  ]);
});

test('a replaced version is still listed after a kill before its copy was stored', async () => {
  const app = await renderTrash();
  app.services.keyValueStorage.setFault('full');
  await pressButton('Old agenda');
  await pressInModal('Restore as a copy');
  await restartApp(app, { link: '/settings' });
  await pressButton('Recently deleted');
  expect(screen.getByText('Old agenda')).toBeOnTheScreen();
});

test('restoring an entry that sync has purged shows an error', async () => {
  const { stores } = await renderTrash();
  await pressButton('Gift ideas');
  await applyChange(() => stores.trash.purgeEntries(stores.trash.getRecords()));
  await pressInModal('Restore');
  expect(
    screen.getByText('This item has already been deleted permanently.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Delete', ['Old agenda']],
  ['Cancel', ['Old agenda', 'Gift ideas']],
])(
  'answering a permanent deletion with "%s" leaves %j',
  async (answer, expectedTitles) => {
    const app = await renderTrash();
    await pressButton('Gift ideas');
    await pressInModal('Delete permanently');
    await pressInModal(answer);
    expect(getTrashTitles(app)).toEqual(expectedTitles);
  },
);

test('Delete all leaves the empty state', async () => {
  await renderTrash();
  await pressButton('Delete all');
  await pressInModal('Delete');
  expect(
    screen.getByRole('heading', { name: 'Nothing deleted' }),
  ).toBeOnTheScreen();
});
