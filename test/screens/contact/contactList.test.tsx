import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  applyChange,
  enterText,
  fireNativeEvent,
  pressButton,
  pressInModal,
  runAccessibilityAction,
} from '../../support/app';
import { AYA, renderContactList } from '../../support/contact';

const CONTACTS = [
  { name: '渡辺', reading: 'わたなべ', phones: ['0600005678'] },
  { name: '後藤', reading: 'ごとう' },
  { name: '東', reading: 'あずま' },
  AYA,
];

function getSectionTitles() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map(heading => heading.props.children);
}

async function deleteAya() {
  await applyChange(() => fireEvent(screen.getByText('Aya Shaw'), 'longPress'));
  await pressInModal('Delete');
}

test('an empty list shows a hint', async () => {
  await renderContactList([]);
  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('contacts are grouped by reading', async () => {
  await renderContactList(CONTACTS);
  expect(getSectionTitles()).toEqual(['A', 'あ', 'か', 'わ']);
});

test.each([
  ['09000001234', ['A']],
  ['090-0000-1234', ['A']],
  ['06-0000-5678', ['わ']],
  ['ゴトウ', ['か']],
  ['aya@', ['A']],
  ['buyer', ['A']],
])('a search for %s leaves the sections %j', async (query, expectedTitles) => {
  await renderContactList(CONTACTS);
  await enterText('Search contacts', query);
  expect(getSectionTitles()).toEqual(expectedTitles);
});

test.each([
  ['1234', '090-0000-1234'],
  ['buyer', 'Print buyer'],
  ['shaw', '03-0000-0000'],
])('a search for %s shows %s under the name', async (query, expectedText) => {
  await renderContactList([AYA]);
  await enterText('Search contacts', query);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  await renderContactList(CONTACTS);
  await enterText('Search contacts', 'zeppelin');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('deleting the last contact of a section removes the section', async () => {
  await renderContactList(CONTACTS);
  await deleteAya();
  expect(getSectionTitles()).toEqual(['あ', 'か', 'わ']);
});

test('Undo restores a deleted contact', async () => {
  await renderContactList(CONTACTS);
  await deleteAya();
  await pressButton('Undo');
  expect(screen.getByText('Aya Shaw')).toBeOnTheScreen();
});

test('a list of 3,000 contacts renders only its first rows', async () => {
  await renderContactList(
    range(3000).map(index => ({ name: `Name ${index}` })),
  );
  expect(screen.getAllByText(/^Name /)).toHaveLength(15);
});

describe('the section index', () => {
  function getIndex() {
    return screen.getByRole('adjustable', { name: 'Section index' });
  }

  async function renderIndex() {
    await renderContactList(CONTACTS);
    await fireNativeEvent(screen.getByTestId('section-index-area'), 'layout', {
      layout: { width: 390, height: 500 },
    });
  }

  function adjustIndex(actionName) {
    return runAccessibilityAction(getIndex(), actionName);
  }

  /** The sections start at 0, 103, 206 and 309, and the list ends at an offset of 250. */
  function scrollList(y) {
    return fireNativeEvent(screen.getByTestId('contact-list'), 'scroll', {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 550 },
      layoutMeasurement: { width: 390, height: 300 },
    });
  }

  test('moves to the next section on a screen reader increment', async () => {
    await renderIndex();
    await adjustIndex('increment');
    expect(getIndex()).toHaveAccessibilityValue({ text: 'あ' });
  });

  test('stays on the first section on a decrement', async () => {
    await renderIndex();
    await adjustIndex('decrement');
    expect(getIndex()).toHaveAccessibilityValue({ text: 'A' });
  });

  test('follows the scrolling list', async () => {
    await renderIndex();
    await scrollList(210);
    expect(getIndex()).toHaveAccessibilityValue({ text: 'か' });
  });

  test('keeps a selected section that cannot scroll to the top', async () => {
    await renderIndex();
    await scrollList(210);
    await adjustIndex('increment');
    await scrollList(250);
    expect(getIndex()).toHaveAccessibilityValue({ text: 'わ' });
  });
});
