import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  setLifecycleState,
} from '../../support/app';
import { getHistory } from '../../support/qr';

const MENU_URL = 'https://example.com/menu';

function renderScanner({ permission = 'granted', ...scannerState } = {}) {
  return renderApp({
    link: '/qr',
    configureServices({ permissions, qrScanner }) {
      permissions.setStatus('camera', permission);
      qrScanner.state.setState(scannerState);
    },
  });
}

async function showCodes(app, visibleContents, durationMs = 500) {
  await applyChange(() =>
    app.services.qrScanner.state.setState({ visibleContents }),
  );
  await advanceClock(durationMs);
}

async function scanCodes(...contents) {
  const app = await renderScanner();
  await showCodes(app, contents);
  return app;
}

describe('camera', () => {
  test('opening the tool does not request the permission', async () => {
    const app = await renderScanner({ permission: 'undetermined' });
    expect(await app.services.permissions.getStatus('camera')).toBe(
      'undetermined',
    );
  });

  test('granting the permission shows the viewfinder', async () => {
    await renderScanner({ permission: 'undetermined' });
    await pressButton('Start scanning');
    expect(screen.getByText('Point at a QR code')).toBeOnTheScreen();
  });

  test('a denied permission offers Settings', async () => {
    await renderScanner({ permission: 'denied' });
    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  });

  test('a missing back camera is explained', async () => {
    await renderScanner({ camera: undefined });
    expect(screen.getByText('No camera to scan with')).toBeOnTheScreen();
  });

  test('scanning resumes after a failure is retried', async () => {
    const app = await renderScanner({ isFailing: true });
    await advanceClock(500);
    app.services.qrScanner.state.setState({ isFailing: false });
    await pressButton('Try again');
    await showCodes(app, ['hello']);
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test('a camera without a torch has no torch switch', async () => {
    await renderScanner({ camera: { hasTorch: false } });
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('the torch switch turns on', async () => {
    await renderScanner();
    await pressControl('switch', 'Torch');
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('nothing is scanned in the background', async () => {
    const app = await renderScanner();
    await setLifecycleState(app, 'background');
    await showCodes(app, ['hello']);
    expect(getHistory(app)).toEqual([]);
  });
});

describe('sightings', () => {
  test('a code that stays in view is recorded once', async () => {
    const app = await scanCodes('hello');
    await advanceClock(5000);
    await pressInModal('Close');
    await advanceClock(5000);
    expect(getHistory(app)).toEqual([['scanned', 'hello']]);
  });

  test('a code that leaves the view and returns is recorded again', async () => {
    const app = await scanCodes('hello');
    await pressInModal('Close');
    await showCodes(app, [], 3000);
    await showCodes(app, ['hello']);
    expect(getHistory(app)).toHaveLength(2);
  });

  test('a sighting times out after the wall clock is set back', async () => {
    const app = await scanCodes('hello');
    await pressInModal('Close');
    await applyChange(() =>
      app.services.clock.setWallTime(Date.parse('2027-01-01')),
    );
    await showCodes(app, [], 3000);
    await showCodes(app, ['hello']);
    expect(getHistory(app)).toHaveLength(2);
  });

  test('nothing is scanned under the discard dialog', async () => {
    const app = await renderScanner();
    await pressControl('tab', 'Create');
    await enterText('Text or link', 'Shelf 4');
    await pressControl('tab', 'Scan');
    await pressButton('Back');
    await showCodes(app, ['hello']);
    expect(getHistory(app)).toEqual([]);
  });

  test('a code that returns while its result is open is recorded once', async () => {
    const app = await scanCodes('hello');
    await showCodes(app, [], 3000);
    await showCodes(app, ['hello']);
    await pressInModal('Close');
    await advanceClock(500);
    expect(getHistory(app)).toHaveLength(1);
  });

  test('a second code waits while a result is open', async () => {
    const app = await scanCodes('first', 'second');
    expect(getHistory(app)).toEqual([['scanned', 'first']]);
  });

  test('a second code waits while the share sheet is open', async () => {
    const app = await scanCodes('first', 'second');
    jest
      .spyOn(app.services.sharing, 'shareText')
      .mockReturnValue(new Promise(() => {}));
    await pressInModal('Share');
    await advanceClock(500);
    expect(getHistory(app)).toEqual([['scanned', 'first']]);
  });

  test('scanning resumes once the share sheet closes', async () => {
    await scanCodes('first', 'second');
    await pressInModal('Share');
    await advanceClock(500);
    expect(screen.getByText('second')).toBeOnTheScreen();
  });

  test('a second code is shown once the first result closes', async () => {
    await scanCodes('first', 'second');
    await pressInModal('Close');
    await advanceClock(500);
    expect(screen.getByText('second')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('a link shows its host name', async () => {
    await scanCodes(MENU_URL);
    expect(screen.getByText('example.com')).toBeOnTheScreen();
  });

  test('Open link loads the URL in the browser', async () => {
    const app = await scanCodes(MENU_URL);
    await pressInModal('Open link');
    expect(app.services.browser.loadedUrls).toEqual([MENU_URL]);
  });

  test('another scheme cannot be opened', async () => {
    await scanCodes('tel:0300000000');
    expect(screen.queryByRole('button', { name: 'Open link' })).toBeNull();
  });

  test('Copy puts the content on the clipboard', async () => {
    const app = await scanCodes('会議室 4B');
    await pressInModal('Copy');
    expect(await app.services.clipboard.getText()).toBe('会議室 4B');
  });

  test('Save as memo stores the content as the body', async () => {
    const app = await scanCodes('hello');
    await pressInModal('Save as memo');
    expect(app.stores.collections.memos.getRecords()).toMatchObject([
      { body: 'hello' },
    ]);
  });

  test('Add bookmark reports bookmarks that cannot be read', async () => {
    const app = await scanCodes(MENU_URL);
    jest
      .spyOn(app.stores.collections.bookmarks, 'ensureLoaded')
      .mockRejectedValue(new Error('disk I/O error'));
    await pressInModal('Add bookmark');
    expect(screen.getByText(/storage could not be read/)).toBeOnTheScreen();
  });

  test('a link bookmarked twice is stored once, under its host name', async () => {
    const app = await scanCodes(MENU_URL);
    await pressInModal('Add bookmark');
    await showCodes(app, [], 3000);
    await showCodes(app, [MENU_URL]);
    await pressInModal('Add bookmark');
    expect(app.stores.collections.bookmarks.getRecords()).toMatchObject([
      { title: 'example.com', url: MENU_URL },
    ]);
  });
});
