import { screen } from '@testing-library/react-native';
import { SCRIPT_URL } from '../../fixtures/web';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  restartApp,
  runAccessibilityAction,
} from '../../support/app';
import { finishPageLoad, renderBookmarks } from '../../support/web';

const REFUSED_ADDRESSES = [
  [SCRIPT_URL, /Only http and https addresses/],
  ['file:///notes.txt', /Only http and https addresses/],
  ['not a url', /This is not a web address/],
  ['', 'Enter a web address.'],
  ['news.example.org', 'This address is already saved as “News”.'],
];

function getHostNames() {
  return screen.queryAllByText(/\.example\./).map(text => text.props.children);
}

async function submitAddress(address) {
  await pressButton('Add bookmark');
  await enterText('Web address', address);
  await pressInModal('Save');
}

function chooseJournalAction(name) {
  return chooseAction('More actions for Journal', name);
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

  test.each(REFUSED_ADDRESSES)(
    '%j is refused with its reason',
    async (address, expectedMessage) => {
      await renderBookmarks();
      await submitAddress(address);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test.each(REFUSED_ADDRESSES)('%j is not stored', async address => {
    const { bookmarks } = await renderBookmarks();
    await submitAddress(address);
    expect(bookmarks.getRecords()).toHaveLength(2);
  });

  test('a bookmark that cannot be stored is reported', async () => {
    const { services } = await renderBookmarks([]);
    services.keyValueStorage.setFault('full');
    await submitAddress('example.com');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('a double tap on Save adds one bookmark', async () => {
    const { bookmarks } = await renderBookmarks([]);
    await pressButton('Add bookmark');
    await enterText('Web address', 'example.com');
    await doubleTapButton('Save');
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
