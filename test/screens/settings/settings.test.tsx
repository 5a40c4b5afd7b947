import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../../support/app';

test('show seconds stays off after a restart', async () => {
  const app = await renderApp({ link: '/settings' });
  await pressControl('switch', 'Show seconds');
  await restartApp(app, { link: '/settings' });
  expect(
    screen.getByRole('switch', { name: 'Show seconds' }),
  ).not.toBeChecked();
});

test('the dark appearance overrides a light system', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Appearance');
  await pressInModal('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#EEF0F7',
  });
});

test('choosing an appearance closes its sheet', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Appearance');
  await pressInModal('Light', 'radio');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a change of system language applies on foreground', async () => {
  const app = await renderApp({ link: '/settings' });
  app.services.device.setLocale({ language: 'ja', region: 'JP' });
  await setLifecycleState(app, 'active');
  expect(screen.getByRole('heading', { name: '設定' })).toBeVisible();
});
