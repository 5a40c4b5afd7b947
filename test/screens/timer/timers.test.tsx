import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  enterText,
  finishAnimations,
  pressButton,
  pressControl,
  pressInModal,
  pressSystemBack,
  renderApp,
  rotateDevice,
} from '../../support/app';
import { ADD_TEA_TIMER, buildAddTimer, seedSteps } from '../../support/timer';

const LAUNDRY = buildAddTimer('Laundry', 45 * MINUTE_MS);

function renderTimers(...steps) {
  return renderApp({ link: '/timer', seedData: seedSteps(...steps) });
}

async function typeDigits(digits) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

describe('entry', () => {
  test('zero cannot start', async () => {
    await renderTimers();
    await typeDigits('00');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('00:90:00 starts as 1:30:00', async () => {
    await renderTimers();
    await typeDigits('9000');
    await pressButton('Start');
    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00');
  });

  test('a time past 99:59:59 states the limit', async () => {
    await renderTimers();
    await typeDigits('996000');
    expect(
      screen.getByText('Enter a time from 1 second to 99:59:59.'),
    ).toBeVisible();
  });

  test('backspace removes the last digit', async () => {
    await renderTimers();
    await typeDigits('123');
    await pressButton('Delete the last digit');
    expect(screen.getByRole('timer', { name: '12 s' })).toBeVisible();
  });

  test('typed digits survive a rotation', async () => {
    await renderTimers();
    await typeDigits('45');
    await rotateDevice('landscape');
    expect(screen.getByRole('timer', { name: '45 s' })).toBeVisible();
  });

  test('the label names the new timer', async () => {
    await renderTimers();
    await pressButton('Add a label');
    await enterText('Label', 'Pasta');
    await pressInModal('Save');
    await pressButton('10 min');
    expect(
      screen.getByRole('button', { name: 'More actions for Pasta' }),
    ).toBeVisible();
  });

  test('Android’s back closes the keypad before it leaves the screen', async () => {
    await renderTimers(ADD_TEA_TIMER);
    await pressButton('Add a timer');
    await pressSystemBack();
    await finishAnimations();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('a link leaves the open keypad', async () => {
    const app = await renderTimers(ADD_TEA_TIMER);
    await pressButton('Add a timer');
    await applyChange(() =>
      app.services.linking.receiveUrl('fudebako://stopwatch'),
    );
    await finishAnimations();
    expect(screen.getByRole('tab', { name: 'Stopwatch' })).toBeSelected();
  });
});

describe('a single timer', () => {
  test('shows its finishing time', async () => {
    await renderTimers(ADD_TEA_TIMER);
    expect(screen.getByText('Ends at 9:44')).toBeVisible();
  });

  test.each([
    ['Pause', '02:58'],
    ['Reset', '03:00'],
    ['+1 min', '03:55'],
  ])(
    '%s after 2 seconds reads %s after 3 more',
    async (buttonName, expectedText) => {
      await renderTimers(ADD_TEA_TIMER);
      await advanceClock(2000);
      await pressButton(buttonName);
      await advanceClock(3000);
      expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
    },
  );

  test('can be deleted once it is reset', async () => {
    await renderTimers(ADD_TEA_TIMER);
    await pressButton('Reset');
    await pressButton('Delete');
    expect(screen.getByRole('button', { name: 'Add a label' })).toBeVisible();
  });
});

describe('several timers', () => {
  test('pausing one leaves the other running', async () => {
    await renderTimers(ADD_TEA_TIMER, LAUNDRY);
    await pressButton('Pause: Tea');
    await advanceClock(2000);
    expect(screen.getByText('03:00')).toBeVisible();
    expect(screen.getByText('44:58')).toBeVisible();
  });

  test('a timer can be renamed', async () => {
    await renderTimers(ADD_TEA_TIMER, LAUNDRY);
    await pressButton(/^Tea/);
    await pressInModal('Rename');
    await enterText('Label', 'Sencha');
    await pressInModal('Save');
    expect(screen.getByText('Sencha')).toBeVisible();
  });

  test('Undo restores a deleted timer with its deadline', async () => {
    await renderTimers(ADD_TEA_TIMER, LAUNDRY);
    await pressButton(/^Tea/);
    await pressInModal('Delete');
    await pressButton('Undo');
    expect(screen.getByText('Ends at 9:44')).toBeVisible();
  });

  test('a double tap starts one timer', async () => {
    const app = await renderTimers();
    await doubleTapButton('5 min');
    expect(app.stores.timer.state.getState().timers).toHaveLength(1);
  });

  test('a double tap that starts the tenth timer shows no error', async () => {
    await renderTimers(
      ...[...'abcdefghi'].map(label => buildAddTimer(label, MINUTE_MS)),
    );
    await pressButton('Add a timer');
    await doubleTapButton('5 min');
    expect(screen.queryByText(/10 timers at once/)).toBeNull();
  });

  test('an eleventh timer is refused with the limit', async () => {
    await renderTimers(
      ...[...'abcdefghij'].map(label => buildAddTimer(label, MINUTE_MS)),
    );
    await pressButton('Add a timer');
    expect(
      screen.getByText('You can have 10 timers at once. Delete one first.'),
    ).toBeOnTheScreen();
  });
});

test.each(['/timer', '/focus', '/stopwatch'])(
  '%s can keep the screen on in landscape',
  async link => {
    const app = await renderApp({ link, orientation: 'landscape' });
    await pressControl('switch', 'Keep the screen on');
    expect(app.services.display.state.getState().isKeptAwake).toBe(true);
  },
);
