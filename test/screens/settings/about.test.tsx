import { screen } from '@testing-library/react-native';
import {
  enterText,
  finishAnimations,
  pressButton,
  renderApp,
} from '../../support/app';

async function openSettingsRow(name) {
  await renderApp({ link: '/settings' });
  await pressButton(name);
  await finishAnimations();
}

test('the Privacy screen says where the position is sent', async () => {
  await openSettingsRow('Privacy');
  expect(screen.getByText(/goes to Open-Meteo/)).toBeOnTheScreen();
});

test('a package on the licences screen expands to its licence text', async () => {
  await openSettingsRow('Open-source licences');
  await enterText('Search packages', 'decimal.js');
  await pressButton('decimal.js');
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
