import { screen } from '@testing-library/react-native';
import {
  finishAnimations,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/app';

async function openIntervalSheet(slideInterval) {
  const app = await renderApp({
    link: '/settings',
    seedData: ({ stores }) => stores.settings.updateState({ slideInterval }),
  });
  await pressButton(/^Slideshow interval/);
  await finishAnimations();
  return app;
}

test('keeps an interval between the presets after a restart', async () => {
  const app = await openIntervalSheet(10);
  await pressControl('tab', '45 s');
  await pressButton('One second shorter');
  await restartApp(app, { link: '/settings' });
  expect(screen.getByText('44 seconds')).toBeOnTheScreen();
});

test.each([
  [4, 'One second shorter', 3],
  [59, 'One second longer', 60],
])(
  'from %i seconds, "%s" stops at %i',
  async (seconds, label, expectedSeconds) => {
    const { stores } = await openIntervalSheet(seconds);
    await pressButton(label);
    await pressButton(label);
    expect(stores.settings.getState().slideInterval).toBe(expectedSeconds);
  },
);
