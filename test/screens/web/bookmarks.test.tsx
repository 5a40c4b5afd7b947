import { screen } from '@testing-library/react-native';
import { SCRIPT_URL } from '../../fixtures/web';
import {
  applyChange,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  restartApp,
  runAccessibilityAction,
} from '../../support/app';
import { finishPageLoad, renderBookmarks } from '../../support/web';

function getHostNames() {
  return screen.queryAllByText(/\.example\./).map(text => text.props.children);
}

async function submitAddress(address) {
  await pressButton('Add bookmark');
  await enterText('Web address', address);
  await pressInModal('Save');
}

async function chooseJournalAction(name) {
  await pressButton('More actions for Journal');
  await pressInModal(name);
}

describe('adding', () => {
  test('a host and port is saved with https://', async () => {
    const { bookmarks } = await renderBookmarks([]);
    await submitAddress('example.com:8080');
    expect(bookmarks.getRecords()).toMatchObject([
      { title: 'example.com', url: 'https://example.com:8080/' },
    ]);
  });

  test('a new bookmark is listed last after a restart', async () => {
    const app = await renderBookmarks();
    await pressButton('Add bookmark');
    await enterText('Web address', 'shop.example.com');
    await enterText('Name', 'Shop');
    await pressInModal('Save');
    await restartApp(app, { link: '/web' });
    expect(getHostNames()).toEqual([
      'journal.example.com',
      'news.example.org',
      'shop.example.com',
    ]);
  });

  test.each([
    [SCRIPT_URL, /Only addresses that start with http/],
    ['file:///notes.txt', /Only addresses that start with http/],
    ['not a url', /This is not a web address/],
    ['', 'Enter a web address.'],
    ['news.example.org', 'This address is already saved as “News”.'],
  ])('%j is refused with its reason', async (address, expectedMessage) => {
    const { bookmarks } = await renderBookmarks();
    await submitAddress(address);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(bookmarks.getRecords()).toHaveLength(2);
  });

  test('a double tap on Save adds one bookmark', async () => {
    const { bookmarks } = await renderBookmarks([]);
    await pressButton('Add bookmark');
    await enterText('Web address', 'example.com');
    await pressButton('Save');
    await pressButton('Save');
    expect(bookmarks.getRecords()).toHaveLength(1);
  });
});

describe('changing', () => {
  test('an edited address shows in the list', async () => {
    await renderBookmarks();
    await chooseJournalAction('Edit bookmark');
    await enterText('Web address', 'diary.example.com');
    await pressInModal('Save');
    expect(getHostNames()).toEqual(['diary.example.com', 'news.example.org']);
  });

  test('an edit is kept when sync deletes the bookmark meanwhile', async () => {
    const { bookmarks } = await renderBookmarks();
    await chooseJournalAction('Edit bookmark');
    await enterText('Name', 'Diary');
    await applyChange(() => bookmarks.deleteRecord('Journal'));
    await pressInModal('Save');
    expect(screen.getByText('Diary')).toBeOnTheScreen();
  });

  test('saving an untouched form keeps a change that sync made meanwhile', async () => {
    const { bookmarks } = await renderBookmarks();
    await chooseJournalAction('Edit bookmark');
    await applyChange(() =>
      bookmarks.updateRecord('Journal', { title: 'Diary' }),
    );
    await pressInModal('Save');
    expect(bookmarks.getRecord('Journal').title).toBe('Diary');
  });

  test('a deleted bookmark leaves the list', async () => {
    await renderBookmarks();
    await chooseJournalAction('Delete bookmark');
    expect(getHostNames()).toEqual(['news.example.org']);
  });

  test('Undo restores a deleted bookmark at its index', async () => {
    await renderBookmarks();
    await chooseJournalAction('Delete bookmark');
    await pressButton('Undo');
    expect(getHostNames()).toEqual(['journal.example.com', 'news.example.org']);
  });

  test('a bookmark moves down by its accessibility action', async () => {
    await renderBookmarks();
    await pressControl('switch', 'Reorder bookmarks');
    await runAccessibilityAction(
      screen.getByLabelText('Reorder Journal'),
      'moveDown',
    );
    expect(getHostNames()).toEqual(['news.example.org', 'journal.example.com']);
  });
});

describe('the search bar', () => {
  test('filters by address', async () => {
    await renderBookmarks();
    await enterText('Search or enter an address', 'ORG');
    expect(getHostNames()).toEqual(['news.example.org']);
  });

  test('opens a typed address', async () => {
    const { services } = await renderBookmarks();
    await enterText('Search or enter an address', 'example.net/pens');
    await pressButton('Open example.net');
    await finishPageLoad();
    expect(services.browser.loadedUrls).toEqual(['https://example.net/pens']);
  });
});
