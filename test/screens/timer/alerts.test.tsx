import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
  setLifecycleState,
} from '../../support/app';
import {
  buildAddTimer,
  getAlarmTimes,
  parseTime,
  seedSteps,
} from '../../support/timer';

const ADD_TEA_TIMER = buildAddTimer('Tea', 2000);
const WARNING = /May not alert in the background/;

async function renderAlert(link, ...otherTimers) {
  const app = await renderApp({
    link,
    seedData: seedSteps(ADD_TEA_TIMER, ...otherTimers),
  });
  await advanceClock(2000);
  return app;
}

async function startTimer(configureServices) {
  const app = await renderApp({ link: '/timer', configureServices });
  await pressButton('5 min');
  return app;
}

describe('alert', () => {
  test.each(['/', '/settings', '/desk', '/timer', '/stopwatch'])(
    'appears once on %s',
    async link => {
      await renderAlert(link);
      expect(screen.getAllByText('Tea is done')).toHaveLength(1);
    },
  );

  test('appears once above the other timers', async () => {
    await renderAlert('/timer', buildAddTimer('Eggs', 60_000));
    expect(screen.getAllByText('Tea is done')).toHaveLength(1);
  });

  test('counts the overtime', async () => {
    await renderAlert('/settings');
    await advanceClock(7000);
    expect(screen.getByText('+0:07')).toBeVisible();
  });

  test.each(['Stop', '+1 min'])('ends with %s', async buttonName => {
    const app = await renderAlert('/settings');
    await pressButton(buttonName);
    expect(screen.queryByText('Tea is done')).toBeNull();
    expect(app.services.alarm.isSounding()).toBe(false);
  });

  test('is followed by an earlier one that is still due', async () => {
    await renderAlert('/settings', buildAddTimer('Eggs', 1000));
    await pressButton('Stop');
    expect(screen.getByText('Eggs is done')).toBeVisible();
  });

  test('appears inside an open modal', async () => {
    await renderApp({ link: '/focus', seedData: seedSteps(ADD_TEA_TIMER) });
    await pressButton('Focus settings');
    await advanceClock(2000);
    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText('Tea is done'),
    ).toBeOnTheScreen();
  });

  test('remains after the modal closes', async () => {
    await renderApp({ link: '/focus', seedData: seedSteps(ADD_TEA_TIMER) });
    await pressButton('Focus settings');
    await advanceClock(2000);
    await pressInModal('Close');
    expect(screen.getByText('Tea is done')).toBeVisible();
  });
});

test('a tap on a notification opens its url', async () => {
  const app = await renderApp();
  await applyChange(() =>
    app.services.notifications.emitEvent({
      type: 'press',
      url: 'fudebako://focus',
    }),
  );
  await finishAnimations();
  expect(screen.getByRole('tab', { name: 'Focus' })).toBeSelected();
});

describe('permissions', () => {
  test('opening the timer requests nothing', async () => {
    const app = await renderApp({ link: '/timer' });
    expect(await app.services.permissions.getStatus('notifications')).toBe(
      'undetermined',
    );
  });

  test('a double tap on the first start requests once', async () => {
    const { services } = await renderApp({ link: '/timer' });
    const requestPermission = jest.spyOn(
      services.permissions,
      'requestPermission',
    );
    await doubleTapButton('5 min');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the first start requests the permission', async () => {
    const app = await startTimer();
    expect(await app.services.permissions.getStatus('notifications')).toBe(
      'granted',
    );
  });

  test.each([
    [
      'notifications',
      services => services.permissions.setPromptAnswer('denied'),
    ],
    [
      'exact alarms',
      services => services.notifications.setAlarmAccess({ exactTiming: false }),
    ],
  ])(
    'with %s denied the timer runs under a warning',
    async (_permission, configureServices) => {
      await startTimer(configureServices);
      await advanceClock(1000);
      expect(screen.getByRole('timer')).toHaveTextContent('04:59');
      expect(screen.getByText(WARNING)).toBeVisible();
    },
  );

  test('denied notifications link to the app settings', async () => {
    const app = await startTimer(({ permissions }) => {
      permissions.setPromptAnswer('denied');
      jest.spyOn(permissions, 'openSettings');
    });
    await pressButton('Open Settings');
    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['exactTiming', 'channel'])(
    'a disabled %s links to that setting',
    async setting => {
      const app = await startTimer(services =>
        services.notifications.setAlarmAccess({ [setting]: false }),
      );
      await pressButton('Open Settings');
      expect(app.services.notifications.openedSettings).toEqual([setting]);
    },
  );

  test('the warning goes once the user returns with notifications on', async () => {
    const app = await startTimer(services =>
      services.permissions.setPromptAnswer('denied'),
    );
    app.services.permissions.setStatus('notifications', 'granted');
    await setLifecycleState(app, 'active');
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('a notification that the system rejected can be retried', async () => {
    const app = await startTimer(services =>
      jest
        .spyOn(services.notifications, 'scheduleNotification')
        .mockRejectedValue(new Error('rejected')),
    );
    app.services.notifications.scheduleNotification.mockRestore();
    await pressButton('Try again');
    expect(getAlarmTimes(app)).toEqual([parseTime('09:46:00')]);
  });
});
