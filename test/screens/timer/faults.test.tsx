import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import { RETRY_DELAY_MS } from '../../../src/storage/writeQueue';
import {
  advanceClock,
  chooseAction,
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';
import { ADD_TEA_TIMER, buildAddTimer, seedSteps } from '../../support/timer';

const TIMER_LINK = { link: '/timer' };
const FOCUS_LINK = { link: '/focus' };

describe('after a kill', () => {
  test('the keypad has its digits', async () => {
    const app = await renderApp(TIMER_LINK);
    await pressButton('4');
    await restartApp(app, TIMER_LINK);
    expect(screen.getByRole('timer', { name: '4 s' })).toBeVisible();
  });

  test('the keypad has its label', async () => {
    const app = await renderApp(TIMER_LINK);
    await pressButton('Add a label');
    await enterText('Label', 'Pasta');
    await pressInModal('Save');
    await restartApp(app, TIMER_LINK);
    expect(screen.getByRole('button', { name: 'Pasta' })).toBeVisible();
  });

  test('the keypad is empty if its timer had started', async () => {
    const app = await renderApp(TIMER_LINK);
    await pressButton('4');
    await pressButton('Start');
    await restartApp(app, TIMER_LINK);
    await pressButton('Add a timer');
    expect(screen.getByRole('timer', { name: '0 min' })).toBeVisible();
  });

  test.each([
    [/^Tea/, 'Sench'],
    [/^Eggs/, 'Eggs'],
  ])(
    'with Tea half renamed, the label form of %s has %s',
    async (name, expectedText) => {
      const app = await renderApp({
        ...TIMER_LINK,
        seedData: seedSteps(ADD_TEA_TIMER, buildAddTimer('Eggs', MINUTE_MS)),
      });
      await chooseAction(/^Tea/, 'Rename');
      await enterText('Label', 'Sench');
      await restartApp(app, TIMER_LINK);
      await chooseAction(name, 'Rename');
      expect(screen.getByLabelText('Label')).toHaveDisplayValue(expectedText);
    },
  );

  test('the preset form saves its draft', async () => {
    const app = await renderApp(TIMER_LINK);
    await chooseAction('Edit presets', 'Add a preset');
    await enterText('Minutes', '7');
    await restartApp(app, TIMER_LINK);
    await chooseAction('Edit presets', 'Add a preset');
    await pressInModal('Save');
    await pressInModal('Close');
    expect(screen.getByRole('button', { name: '7 min' })).toBeVisible();
  });

  test('the focus settings form has its text', async () => {
    const app = await renderApp(FOCUS_LINK);
    await pressButton('Focus settings');
    await enterText('Focus (min)', '50');
    await restartApp(app, FOCUS_LINK);
    await pressButton('Focus settings');
    expect(screen.getByLabelText('Focus (min)')).toHaveDisplayValue('50');
  });

  test('the focus settings form has its switch', async () => {
    const app = await renderApp(FOCUS_LINK);
    await pressButton('Focus settings');
    await pressControl('switch', 'Start phases automatically');
    await restartApp(app, FOCUS_LINK);
    await pressButton('Focus settings');
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('a timer started while storage is full', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(TIMER_LINK);
    app.services.keyValueStorage.setFault('full');
    await pressButton('1 min');
  });

  test('reports the cause', () => {
    expect(screen.getByText(/storage is full/)).toBeVisible();
  });

  test('starts the alarm at its deadline', async () => {
    await advanceClock(MINUTE_MS);
    expect(app.services.alarm.isSounding()).toBe(true);
  });

  test('is stored by the next successful retry', async () => {
    app.services.keyValueStorage.setFault('none');
    await advanceClock(RETRY_DELAY_MS);
    await restartApp(app, TIMER_LINK);
    expect(screen.getByText('Ends at 9:42')).toBeVisible();
  });
});

describe('a corrupt timer state', () => {
  beforeEach(() =>
    renderApp({
      ...TIMER_LINK,
      seedData: ({ memory }) => memory.values.set('timer', '{"timers":['),
    }),
  );

  test('is reported', () => {
    expect(screen.getByText(/1 damaged item/)).toBeVisible();
  });

  test('does not block a new timer', async () => {
    await pressButton('5 min');
    expect(screen.getByText('Ends at 9:46')).toBeVisible();
  });
});
