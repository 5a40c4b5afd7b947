import { screen } from '@testing-library/react-native';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import {
  getCheckbox,
  getStoredChecklist,
  renderDetail,
  restartOnDetail,
} from '../../support/checklist';

async function openCreateForm() {
  const app = await renderApp({ link: '/checklist' });
  await pressButton('New checklist');
  await enterText('Title', 'Wrap-up');
  return app;
}

async function openEditForm(options) {
  const app = await renderDetail(options);
  await chooseAction('More', 'Title and schedule');
  return app;
}

async function setReminder() {
  await pressInModal('Reminder: Off');
  await pressInModal('Set to 09:00');
}

describe('creating', () => {
  test('opens the new checklist', async () => {
    await openCreateForm();
    await pressInModal('Create checklist');
    expect(screen.getByRole('heading', { name: 'Wrap-up' })).toBeOnTheScreen();
  });

  test('refuses a blank title', async () => {
    await openCreateForm();
    await enterText('Title', ' \u3000');
    await pressInModal('Create checklist');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const app = await openCreateForm();
    await doubleTapButton('Create checklist');
    expect(app.stores.collections.checklists.getRecords()).toHaveLength(1);
  });
});

describe('the next reset follows', () => {
  beforeEach(openCreateForm);

  test('the reset time', async () => {
    await pressInModal('Reset time: 00:00');
    await pressInModal('04', 'radio');
    await pressInModal(':30', 'radio');
    await pressInModal('Set to 04:30');
    expect(
      screen.getByText('Next reset: Saturday, January 9 at 04:30'),
    ).toBeOnTheScreen();
  });

  test('the weekday', async () => {
    await pressInModal('Weekly', 'tab');
    await pressInModal('Reset day: Monday');
    await pressInModal('Wednesday', 'radio');
    expect(
      screen.getByText('Next reset: Wednesday, January 13 at 00:00'),
    ).toBeOnTheScreen();
  });

  test('the day of the month', async () => {
    await pressInModal('Monthly', 'tab');
    await pressInModal('Reset day: 1st');
    await pressInModal('Last day', 'radio');
    expect(
      screen.getByText('Next reset: Sunday, January 31 at 00:00'),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('the schedule updates the summary', async () => {
    await openEditForm();
    await pressInModal('Monthly', 'tab');
    await pressInModal('Save');
    expect(screen.getByText('Monthly · resets Feb 1')).toBeVisible();
  });

  test('the schedule keeps the current completions', async () => {
    await openEditForm({ doneItems: ['Mail'] });
    await pressInModal('Monthly', 'tab');
    await pressInModal('Save');
    expect(getCheckbox('Mail')).toBeChecked();
  });

  test('keeps a field that was synced while the form was open', async () => {
    const app = await openEditForm();
    await enterText('Title', 'Early');
    await applyChange(() =>
      app.stores.collections.checklists.updateRecord(
        getStoredChecklist(app).id,
        { period: 'weekly' },
      ),
    );
    await pressInModal('Save');
    expect(getStoredChecklist(app)).toMatchObject({
      title: 'Early',
      period: 'weekly',
    });
  });

  test('turns a weekday off', async () => {
    await openEditForm({ activeWeekdays: [1, 2, 3, 4, 5, 6] });
    await pressInModal(/^Active days/);
    await pressInModal('Saturday', 'switch');
    expect(
      screen.getByLabelText('Active days: Monday to Friday'),
    ).toBeOnTheScreen();
  });

  test('keeps the last active weekday on', async () => {
    await openEditForm({ activeWeekdays: [5] });
    await pressInModal(/^Active days/);
    await pressInModal('Friday', 'switch');
    expect(screen.getByRole('switch', { name: 'Friday' })).toBeChecked();
  });
});

describe('the reminder', () => {
  test('asks for permission only when it is set', async () => {
    const { permissions } = (await openCreateForm()).services;
    expect(await permissions.getStatus('notifications')).toBe('undetermined');
    await setReminder();
    expect(await permissions.getStatus('notifications')).toBe('granted');
  });

  test('offers the system settings when permission is denied', async () => {
    const app = await openCreateForm();
    app.services.permissions.setPromptAnswer('denied');
    await setReminder();
    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  });

  test('of a weekly list takes a weekday', async () => {
    const app = await openEditForm({ period: 'weekly' });
    await setReminder();
    await pressInModal('Reminder day: Sunday');
    await pressInModal('Friday', 'radio');
    await pressInModal('Save');
    expect(getStoredChecklist(app)).toMatchObject({
      reminderMinuteOfDay: 540,
      reminderDaysBeforeReset: 3,
    });
  });

  test('turns off', async () => {
    const app = await openEditForm({ reminderMinuteOfDay: 540 });
    await pressInModal('Reminder: 09:00');
    await pressInModal('Turn off');
    await pressInModal('Save');
    expect(getStoredChecklist(app).reminderMinuteOfDay).toBeUndefined();
  });

  test('turns off from a form that was restored after a kill', async () => {
    const firstLaunch = await openEditForm({ reminderMinuteOfDay: 540 });
    await pressInModal('Reminder: 09:00');
    await pressInModal('Turn off');
    const app = await restartOnDetail(firstLaunch);
    await chooseAction('More', 'Title and schedule');
    await pressInModal('Save');
    expect(getStoredChecklist(app).reminderMinuteOfDay).toBeUndefined();
  });
});
