import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/app';

async function launchWithNewerFormat() {
  const app = await renderApp();
  app.memory.values.clear();
  app.memory.values.set('metadata', '{"formatVersion":2}');
  return restartApp(app);
}

async function changeSettingWithFault(fault) {
  const app = await renderApp({ link: '/settings' });
  app.services.keyValueStorage.setFault(fault);
  await pressControl('switch', 'Show seconds');
  return app;
}

test('storage from a newer version asks for an update', async () => {
  await launchWithNewerFormat();
  expect(screen.getByText('Update Fudebako')).toBeVisible();
});

test('storage from a newer version is not modified', async () => {
  const app = await launchWithNewerFormat();
  await advanceClock(60_000);
  expect([...app.memory.values]).toEqual([['metadata', '{"formatVersion":2}']]);
});

test('a retry opens the menu after storage failed at launch', async () => {
  const app = await renderApp({
    configureServices: services =>
      services.keyValueStorage.setFault('readError'),
  });
  app.services.keyValueStorage.setFault('none');
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Spreadsheet' })).toBeVisible();
});

test.each([
  ['full', /storage is full/],
  ['writeError', /could not be written to/],
])('a %s fault names its cause', async (fault, expectedText) => {
  await changeSettingWithFault(fault);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the banner disappears when a retry succeeds', async () => {
  const app = await changeSettingWithFault('full');
  app.services.keyValueStorage.setFault('none');
  await advanceClock(3000);
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test('damaged settings are reported on the menu', async () => {
  const app = await renderApp();
  app.memory.values.set('settings', '{"showSec');
  await restartApp(app);
  expect(screen.getByText(/1 damaged item could not be opened/)).toBeVisible();
});
