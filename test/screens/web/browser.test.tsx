import { screen } from '@testing-library/react-native';
import { JOURNAL, NEWS, SCRIPT_URL } from '../../fixtures/web';
import {
  applyChange,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  pressSystemBack,
  restartApp,
  rotateDevice,
} from '../../support/app';
import { finishPageLoad, renderBookmarks } from '../../support/web';

async function openJournal(url = JOURNAL.url) {
  const app = await renderBookmarks([{ ...JOURNAL, url }]);
  await pressButton(/^J?Journal/);
  await finishPageLoad();
  return { ...app.services, bookmarks: app.bookmarks };
}

async function followLink(name) {
  await pressControl('link', name);
  await finishPageLoad();
}

async function pressAndLoad(name) {
  await pressButton(name);
  await finishPageLoad();
}

async function openNotebookForm() {
  await pressAndLoad(/^J?Journal/);
  await followLink('Choosing a notebook');
  await pressButton('Add bookmark');
}

async function declineMailLink() {
  await followLink('Write to the editor');
  await pressInModal('Cancel');
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('navigation', () => {
  test('the header shortens a long host at its start, so that the site stays visible', async () => {
    await openJournal('https://bank.example.com.sign-in.example.net/');
    expect(queryHeading('bank.example.com.sign-in.example.net')).toHaveProp(
      'ellipsizeMode',
      'head',
    );
  });

  test('the header shows the host of the current page', async () => {
    await openJournal();
    await followLink('Back issues');
    expect(queryHeading('archive.example.org')).toBeOnTheScreen();
  });

  test('an http page is marked as not secure', async () => {
    await openJournal('http://journal.example.com/');
    expect(screen.getByText('This connection is not secure')).toBeOnTheScreen();
  });

  test('progress shows while a page loads', async () => {
    await openJournal();
    await pressButton('Reload');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 30,
    });
  });

  test('progress is hidden once a page has loaded', async () => {
    await openJournal();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('Stop cancels the load', async () => {
    await openJournal();
    await pressControl('link', 'Choosing a notebook');
    await pressAndLoad('Stop loading');
    expect(queryHeading('Notes from the desk')).toBeOnTheScreen();
  });

  test.each(['Previous page', 'Next page'])(
    '%s is disabled on the first page',
    async name => {
      await openJournal();
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('Previous page goes back in the history', async () => {
    await openJournal();
    await followLink('Choosing a notebook');
    await pressAndLoad('Previous page');
    expect(queryHeading('Notes from the desk')).toBeOnTheScreen();
  });

  test('Next page goes forward in the history', async () => {
    await openJournal();
    await followLink('Choosing a notebook');
    await pressAndLoad('Previous page');
    await pressAndLoad('Next page');
    expect(queryHeading('Choosing a notebook')).toBeOnTheScreen();
  });

  test('Android’s back opens the previous page', async () => {
    await openJournal();
    await followLink('Choosing a notebook');
    await pressSystemBack();
    await finishPageLoad();
    expect(queryHeading('Notes from the desk')).toBeOnTheScreen();
  });

  test('the header’s Back leaves the browser whatever its history', async () => {
    await openJournal();
    await followLink('Choosing a notebook');
    await pressAndLoad('Back');
    expect(queryHeading('Web')).toBeOnTheScreen();
  });

  test('rotation does not reload the page', async () => {
    const { browser } = await openJournal();
    await rotateDevice('landscape');
    expect(browser.loadedUrls).toEqual(['https://journal.example.com/']);
  });
});

describe.each([SCRIPT_URL, 'file:///notes.txt'])(
  'a stored bookmark for %s',
  url => {
    test('is refused with the reason', async () => {
      await openJournal(url);
      expect(
        screen.getByText(/Only http and https addresses/),
      ).toBeOnTheScreen();
    });

    test('does not load', async () => {
      const { browser } = await openJournal(url);
      expect(browser.loadedUrls).toEqual([]);
    });
  },
);

describe('a failed load', () => {
  test('shows the error page', async () => {
    await openJournal();
    await followLink('Our old shop');
    expect(queryHeading('Cannot reach this site')).toBeOnTheScreen();
  });

  test('succeeds on retry once the phone is online', async () => {
    const { browser } = await openJournal();
    browser.setFailure('offline');
    await followLink('Choosing a notebook');
    browser.setFailure(undefined);
    await pressAndLoad('Try again');
    expect(queryHeading('Choosing a notebook')).toBeOnTheScreen();
  });
});

describe('the current page', () => {
  test('is bookmarked with its title', async () => {
    const { bookmarks } = await openJournal();
    await followLink('Choosing a notebook');
    await pressButton('Add bookmark');
    await pressInModal('Save');
    expect(bookmarks.getRecords()).toMatchObject([
      JOURNAL,
      {
        title: 'Choosing a notebook',
        url: 'https://journal.example.com/paper',
      },
    ]);
  });

  test('edits its bookmark when it has one', async () => {
    const { bookmarks } = await openJournal();
    await pressButton('Edit bookmark');
    await enterText('Name', 'Diary');
    await pressInModal('Save');
    expect(bookmarks.getRecords()).toMatchObject([{ title: 'Diary' }]);
  });

  test('keeps its half-typed bookmark through a redirect and a kill', async () => {
    const app = await renderBookmarks([JOURNAL]);
    await openNotebookForm();
    await enterText('Name', 'Paper');
    await applyChange(() =>
      app.services.browser.requestLoad({ url: NEWS.url, target: 'mainFrame' }),
    );
    await restartApp(app, { link: '/web' });
    await openNotebookForm();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paper');
  });

  test('is shared by its URL', async () => {
    const { sharing } = await openJournal();
    await followLink('Choosing a notebook');
    await pressButton('Share');
    expect(sharing.sharedTexts).toEqual(['https://journal.example.com/paper']);
  });
});

describe('a link to another app', () => {
  test('opens after confirmation', async () => {
    const { linking } = await openJournal();
    await followLink('Write to the editor');
    await pressInModal('Open');
    expect(linking.openedUrls).toEqual(['mailto:editor@example.com']);
  });

  test('does not open when declined', async () => {
    const { linking } = await openJournal();
    await declineMailLink();
    expect(linking.openedUrls).toEqual([]);
  });

  test('cannot be replaced while its dialog is open', async () => {
    const { browser, linking } = await openJournal();
    await followLink('Write to the editor');
    await applyChange(() =>
      browser.requestLoad({ url: 'tel:0300000000', target: 'mainFrame' }),
    );
    await pressInModal('Open');
    expect(linking.openedUrls).toEqual(['mailto:editor@example.com']);
  });

  test('gets a toast in place of a fourth dialog', async () => {
    await openJournal();
    await declineMailLink();
    await declineMailLink();
    await declineMailLink();
    await followLink('Write to the editor');
    expect(screen.getByText(/keeps asking/)).toBeOnTheScreen();
    expect(queryHeading('Open another app?')).toBeNull();
  });

  test('reports that no app handles it', async () => {
    const { linking } = await openJournal();
    linking.unsupportedSchemes.add('mailto');
    await followLink('Write to the editor');
    await pressInModal('Open');
    expect(
      screen.getByText('No app on this phone can open this link.'),
    ).toBeOnTheScreen();
  });
});
