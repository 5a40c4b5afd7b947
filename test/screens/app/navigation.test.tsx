import { screen } from '@testing-library/react-native';
import {
  applyChange,
  doubleTapButton,
  finishAnimations,
  pressButton,
  renderApp,
  rotateDevice,
} from '../../support/app';

test('back from a linked screen leads to the menu', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Back');
  await finishAnimations();
  expect(screen.getByRole('button', { name: 'Spreadsheet' })).toBeVisible();
});

test('a double tap on Back leaves one screen', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Privacy');
  await finishAnimations();
  await doubleTapButton('Back');
  await finishAnimations();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a link opens its screen while the app runs', async () => {
  const app = await renderApp();
  await applyChange(() =>
    app.services.linking.receiveUrl('fudebako://settings'),
  );
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an open screen stays open on rotation', async () => {
  await renderApp({ link: '/settings' });
  await rotateDevice('landscape');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a screen that threw renders again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getAppVersion = jest.fn(() => {
    throw new Error('appVersion is unavailable');
  });
  await renderApp({
    link: '/settings',
    configureServices: ({ device }) =>
      Object.defineProperty(device, 'appVersion', { get: getAppVersion }),
  });
  getAppVersion.mockImplementation(() => '1.2.3');
  await pressButton('Try again');
  expect(screen.getByText('1.2.3')).toBeVisible();
});
