import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  applyChange,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/app';

const MEMO = {
  title: '明日のミーティング資料',
  body: 'Budget first',
  createdAt: 0,
};
const CONTACT = {
  name: 'Aya Mihon',
  reading: '',
  phones: ['03-0000-1234'],
  emails: [],
  note: 'Budget owner',
};

async function searchRecords(query, { memoCount = 1 } = {}) {
  const app = await renderApp({
    seedData({ stores: { collections } }) {
      range(memoCount).forEach(() => collections.memos.createRecord(MEMO));
      collections.contacts.createRecord(CONTACT, 'aya');
    },
  });
  await pressButton('Search');
  await enterText('Search all tools', query);
  return app;
}

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('a blank query shows a hint', async () => {
  await searchRecords(' ');
  expect(screen.getByText('Find anything you saved')).toBeOnTheScreen();
});

test('a query with no match says so', async () => {
  await searchRecords('zeppelin');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('results are grouped by tool', async () => {
  await searchRecords('budget');
  expect(getHeadings()).toEqual(['Search', 'Memos · 1', 'Contacts · 1']);
});

test.each([
  ['ﾐｰﾃｨﾝｸﾞ', 'ミーティング'],
  ['0300001234', '03-0000-1234'],
])('%s highlights %s', async (query, expectedText) => {
  await searchRecords(query);
  expect(screen.getByText(expectedText)).toHaveStyle({
    backgroundColor: '#FEF3C7',
  });
});

test('the results show an edit after going back', async () => {
  await searchRecords('資料');
  await pressButton(/明日の/);
  await enterText('Text', 'Hiring');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Hiring/ })).toBeOnTheScreen();
});

test('a record deleted by sync leaves the results', async () => {
  const { stores } = await searchRecords('budget');
  await applyChange(() => stores.collections.contacts.deleteRecord('aya'));
  expect(getHeadings()).toEqual(['Search', 'Memos · 1']);
});

test('a tool shows three results beside another tool', async () => {
  await searchRecords('budget', { memoCount: 5 });
  expect(screen.getAllByText(MEMO.title)).toHaveLength(3);
});

test('Show all lists every result of the tool', async () => {
  await searchRecords('budget', { memoCount: 5 });
  await pressButton('Show all 5');
  expect(screen.getAllByText(MEMO.title)).toHaveLength(5);
});

test('a tool chip hides the other tools', async () => {
  await searchRecords('budget');
  await pressControl('checkbox', 'Contacts');
  expect(getHeadings()).toEqual(['Search', 'Contacts · 1']);
});

test('5,000 results mount fewer than 50 rows', async () => {
  await searchRecords('first', { memoCount: 5000 });
  expect(screen.getAllByText(MEMO.title).length).toBeLessThan(50);
});

test('a failed read offers a retry', async () => {
  const { services } = await renderApp({
    seedData: ({ stores }) => stores.collections.memos.createRecord(MEMO),
  });
  services.keyValueStorage.setFault('readError');
  await pressButton('Search');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
