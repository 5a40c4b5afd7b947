import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  enterText,
  finishAnimations,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';
import { loadDevice } from '../../support/sync/devices';
import { addMemo, addMemos } from '../../support/sync/records';

async function renderPremiumApp({
  link = '/settings',
  syncEnabled = true,
  fault = 'none',
  provider = 'googleDrive',
} = {}) {
  const app = await renderApp({
    link,
    async seedData({ stores, services }) {
      services.billing.setEntitlement('owned');
      stores.settings.updateState({ premium: true, syncEnabled });
      services.cloudStore.setFault(fault);
      addMemo(stores.collections, 'Agenda', 'Budget first');
    },
    configureServices: ({ cloudStore }) =>
      Object.assign(cloudStore, { provider }),
  });
  await advanceClock(2000);
  return app;
}

test('the Sync row leads to the upsell without premium', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Sync');
  expect(screen.getByText('Unlock for ¥600')).toBeOnTheScreen();
});

test('turning sync on shows the time of the run', async () => {
  await renderPremiumApp({ syncEnabled: false });
  await pressControl('switch', 'Sync');
  expect(screen.getByText('Last synced today at 9:41')).toBeOnTheScreen();
});

test('turning sync on while signed out of Drive signs in', async () => {
  const { services } = await renderPremiumApp({
    syncEnabled: false,
    fault: 'signedOut',
  });
  await pressControl('switch', 'Sync');
  expect(await services.cloudStore.list()).toHaveLength(1);
});

test('a run on an earlier day shows its date', async () => {
  const app = await renderPremiumApp();
  await applyChange(() =>
    app.services.clock.setWallTime(Date.parse('2027-01-10T12:00:00+09:00')),
  );
  expect(screen.getByText('Last synced Jan 8, 2027, 9:41')).toBeOnTheScreen();
});

test('a long run shows its progress', async () => {
  const { services, stores } = await renderPremiumApp();
  await applyChange(() => addMemos(stores.collections, 20));
  services.cloudStore.setLatency(500);
  // The debounce, the listing and two rounds of four writes.
  await advanceClock(3500);
  expect(screen.getByText('Syncing 8 of 20')).toBeOnTheScreen();
});

test('a file from a newer version asks for an update', async () => {
  const { services } = await renderPremiumApp();
  await services.cloudStore.write(
    'memos.first.1.other.json',
    '{"formatVersion":2}',
  );
  await pressButton('Sync now');
  expect(
    screen.getByText('Update Fudebako to get 1 more item'),
  ).toBeOnTheScreen();
});

test.each([
  ['signedOut', 'googleDrive', 'Not signed in to Google Drive.', 'Sign in'],
  ['signedOut', 'iCloud', 'Not signed in to iCloud.', 'Open Settings'],
  ['full', 'iCloud', 'iCloud is full.', 'Try again'],
  ['unreachable', 'googleDrive', 'Cannot reach Google Drive.', 'Try again'],
  ['slow', 'googleDrive', 'Google Drive is slow to answer.', 'Try again'],
])(
  'the menu shows the banner for %s with %s',
  async (fault, provider, expectedTitle, expectedAction) => {
    await renderPremiumApp({ link: '/', fault, provider });
    await advanceClock(10_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: expectedAction }),
    ).toBeOnTheScreen();
  },
);

test('a successful retry removes the banner', async () => {
  const { services } = await renderPremiumApp({ fault: 'full' });
  services.cloudStore.setFault('none');
  await pressButton('Try again');
  expect(screen.queryByText('Google Drive is full.')).toBeNull();
});

test('turning sync off removes the banner', async () => {
  const { stores } = await renderPremiumApp({ fault: 'full' });
  await applyChange(() => stores.settings.updateState({ syncEnabled: false }));
  expect(screen.queryByText('Google Drive is full.')).toBeNull();
});

test('a double tap opens one sign-in', async () => {
  const { services } = await renderPremiumApp({ fault: 'signedOut' });
  const signIn = jest.spyOn(services.cloudStore, 'signIn');
  await doubleTapButton('Sign in');
  expect(signIn).toHaveBeenCalledTimes(1);
});

test('the first upload after a sign-in removes the banner', async () => {
  const { services, stores } = await renderPremiumApp({ fault: 'signedOut' });
  await applyChange(() => addMemos(stores.collections, 20));
  services.cloudStore.setLatency(500);
  await services.cloudStore.signIn();
  // The debounce, the listing and one round of four writes.
  await advanceClock(3000);
  expect(
    screen.queryByText('Not signed in to Google Drive.'),
  ).not.toBeOnTheScreen();
});

test('a failed sign-in shows an error', async () => {
  const { services } = await renderPremiumApp({ fault: 'signedOut' });
  services.cloudStore.setFault('unreachable');
  await pressButton('Sign in');
  expect(screen.getByText(/^Could not sign in/)).toBeOnTheScreen();
});

test.each([
  ['Not now', 0],
  ['Upload and merge', 1],
])(
  'after an account change, "%s" uploads %i files',
  async (answer, expectedFileCount) => {
    const app = await renderPremiumApp();
    app.services.cloudStore.setAccountId('work');
    const { services } = await restartApp(app);
    await advanceClock(2000);
    await pressButton('Review');
    await pressInModal(answer);
    expect(await services.cloudStore.list()).toHaveLength(expectedFileCount);
  },
);

test('the account dialog does not return with a later failure', async () => {
  const { services, stores } = await renderPremiumApp();
  services.cloudStore.setAccountId('work');
  await applyChange(stores.sync.requestSync);
  await pressButton('Review');
  services.cloudStore.setAccountId('personal');
  await applyChange(stores.sync.requestSync);
  services.cloudStore.setFault('unreachable');
  await applyChange(stores.sync.requestSync);
  await finishAnimations();
  expect(screen.queryByText('Sync with this account?')).not.toBeOnTheScreen();
});

describe('a download while the memo editor is focused', () => {
  let app;

  beforeEach(async () => {
    app = await renderPremiumApp({ link: '/memo' });
    await applyChange(() => fireEvent.press(screen.getByText('Agenda')));
    await applyChange(() => fireEvent(screen.getByLabelText('Text'), 'focus'));
    // Creating stores sets the shared i18n language, which renders the app.
    const otherDevice = await act(() => loadDevice(app.memory));
    await otherDevice.runSync();
    otherDevice.memos.updateRecord(otherDevice.memos.getRecords()[0].id, {
      body: 'Remote text',
    });
    await otherDevice.runSync();
    await applyChange(app.stores.sync.requestSync);
  });

  test('does not replace the text', () => {
    expect(screen.getByDisplayValue('Budget first')).toBeOnTheScreen();
  });

  test('becomes a replaced version when the user types', async () => {
    await enterText('Text', 'Typed text');
    await advanceClock(500);
    expect(
      app.stores.trash.getRecords().map(entry => entry.tombstone.body),
    ).toEqual(['Remote text']);
  });
});
