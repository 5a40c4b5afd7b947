import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  chooseAction,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { buildAddTimer, seedSteps } from '../../support/timer';

function renderTimers(...steps) {
  return renderApp({ link: '/timer', seedData: seedSteps(...steps) });
}

test('a preset starts with one tap', async () => {
  await renderTimers();
  await pressButton('5 min');
  expect(screen.getByText('Ends at 9:46')).toBeVisible();
});

describe.each([
  ['Add a preset', 8],
  ['Edit: 5 min timer', 7],
])('%s', (buttonName, expectedCount) => {
  beforeEach(async () => {
    await renderTimers();
    await chooseAction('Edit presets', buttonName);
    await enterText('Minutes', '7');
    await enterText('Label', 'Eggs');
    await pressInModal('Save');
    await pressInModal('Close');
  });

  test('shows a chip with the new values', () => {
    expect(screen.getByRole('button', { name: 'Eggs · 7 min' })).toBeVisible();
  });

  test(`leaves ${expectedCount} chips`, () => {
    expect(screen.getAllByRole('button', { name: /\d (min|h)$/ })).toHaveLength(
      expectedCount,
    );
  });
});

describe('saving a preset of zero', () => {
  beforeEach(async () => {
    await renderTimers();
    await pressButton('Edit presets');
    await pressInModal('Add a preset');
    await pressInModal('Save');
  });

  test('states the limits', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a time from 1 second to 99:59:59.',
    );
  });

  test('stops stating them once any field makes the time valid', async () => {
    await enterText('Seconds', '30');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a preset can be deleted', async () => {
  await renderTimers();
  await pressButton('Edit presets');
  await pressInModal('Delete: 5 min timer');
  await pressInModal('Close');
  expect(screen.queryByRole('button', { name: '5 min' })).toBeNull();
});

test('a timer can be saved as a preset', async () => {
  await renderTimers(buildAddTimer('Laundry', 45 * MINUTE_MS));
  await pressButton('More actions for Laundry');
  await pressInModal('Save as a preset');
  await pressButton('Add a timer');
  expect(
    screen.getByRole('button', { name: 'Laundry · 45 min' }),
  ).toBeVisible();
});

test('saving a timer that equals a preset adds no duplicate', async () => {
  await renderTimers();
  await pressButton('5 min');
  await chooseAction('More actions for 5 min timer', 'Save as a preset');
  await pressButton('Add a timer');
  expect(screen.getAllByRole('button', { name: '5 min' })).toHaveLength(1);
});

test('saving a timer again does not overwrite its edited preset', async () => {
  await renderTimers(buildAddTimer('Laundry', 45 * MINUTE_MS));
  await chooseAction('More actions for Laundry', 'Save as a preset');
  await chooseAction('Edit presets', 'Edit: Laundry');
  await enterText('Label', 'Dryer');
  await pressInModal('Save');
  await pressInModal('Close');
  await chooseAction('More actions for Laundry', 'Save as a preset');
  await pressButton('Add a timer');
  expect(screen.getByRole('button', { name: 'Dryer · 45 min' })).toBeVisible();
});
