import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/constants/time';
import {
  applyChange,
  pressButton,
  pressControl,
  restartApp,
} from '../../support/app';
import {
  getCheckbox,
  getStoredChecklist,
  renderDetail,
  setWallTime,
} from '../../support/checklist';

let app;

function getReminders() {
  return app.services.notifications.getNotifications('reminder');
}

beforeEach(async () => {
  app = await renderDetail({ items: ['Mail'], reminderMinuteOfDay: 18 * 60 });
  await pressButton('Allow');
});

test('the warning disappears once notifications are allowed', () => {
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('finishing the list cancels the reminder of the day', async () => {
  await pressControl('checkbox', 'Mail');
  expect(getReminders()[0].fireAtMs).toBe(
    Date.parse('2027-01-09T18:00:00+09:00'),
  );
});

test('finishing the list removes a reminder that has arrived', async () => {
  await setWallTime(app, '2027-01-08T18:10:00+09:00');
  await pressControl('checkbox', 'Mail');
  expect(getReminders()[0].isDisplayed).toBe(false);
});

test('moving the reminder to a time that has passed cancels that of the day', async () => {
  await applyChange(() =>
    app.stores.checklist.updateChecklist(getStoredChecklist(app).id, {
      reminderMinuteOfDay: 8 * 60,
    }),
  );
  expect(getReminders()[0].fireAtMs).toBe(
    Date.parse('2027-01-09T08:00:00+09:00'),
  );
});

test('a reminder arrives on each of ten days without a launch', () => {
  app.services.clock.skipTime(10 * DAY_MS);
  expect(getReminders().filter(reminder => reminder.isDisplayed)).toHaveLength(
    10,
  );
});

test('a tap on the reminder opens the list', async () => {
  const [{ url }] = getReminders();
  const { services } = await restartApp(app);
  await applyChange(() =>
    services.notifications.emitEvent({ type: 'press', url }),
  );
  expect(getCheckbox('Mail')).toBeOnTheScreen();
});
