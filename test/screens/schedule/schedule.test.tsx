import { screen } from '@testing-library/react-native';
import { buildEvent, configureCalendar } from '../../fixtures/schedule';
import {
  advanceClock,
  applyChange,
  finishAnimations,
  pressButton,
  pressControl,
  renderApp,
  rotateDevice,
  setLifecycleState,
} from '../../support/app';
import { setTimeZone } from '../../support/time';

const REVIEW = buildEvent('Review', '2027-01-08T10:30', '2027-01-08T11:30');
const DENTIST = buildEvent('Dentist', '2027-02-03T17:30', '2027-02-03T18:00');

function renderSchedule(events, options) {
  return renderApp({
    link: '/schedule',
    configureServices: configureCalendar(events),
    ...options,
  });
}

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

describe('permission', () => {
  async function renderDenied() {
    const app = await renderApp({ link: '/schedule' });
    app.services.permissions.setPromptAnswer('denied');
    await pressButton('Continue');
    return app;
  }

  test('granting it lists the events', async () => {
    const app = await renderApp({ link: '/schedule' });
    app.services.calendar.setEvents([REVIEW]);
    await pressButton('Continue');
    expect(screen.getByText('Review')).toBeVisible();
  });

  test('denying it offers the system settings', async () => {
    await renderDenied();
    expect(screen.getByText('Calendar access is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('granting it in the system settings lists the events on return', async () => {
    const app = await renderDenied();
    await setLifecycleState(app, 'background');
    configureCalendar([REVIEW])(app.services);
    await setLifecycleState(app, 'active');
    expect(screen.getByText('Review')).toBeVisible();
  });
});

describe('agenda', () => {
  test('shows an event’s times, title and calendar', async () => {
    await renderSchedule([REVIEW]);
    expect(screen.getByRole('button', { name: 'Review' })).toHaveTextContent(
      '10:3011:30ReviewWork',
    );
  });

  test('shows an event’s calendar colour', async () => {
    await renderSchedule([{ ...REVIEW, color: '#0EA5E9' }]);
    expect(screen.getByTestId('event-color')).toHaveStyle({
      backgroundColor: '#0EA5E9',
    });
  });

  test('includes the events of next month', async () => {
    await renderSchedule([DENTIST]);
    expect(
      screen.getByRole('heading', { name: 'Wednesday, February 3' }),
    ).toBeVisible();
  });

  test('names an event that has no title', async () => {
    await renderSchedule([{ ...REVIEW, title: '' }]);
    expect(screen.getByText('Untitled')).toBeVisible();
  });

  test('splits a multi-day event into its start, whole days and end', async () => {
    await renderSchedule([
      buildEvent('Ferry', '2027-01-08T22:00', '2027-01-10T06:00'),
    ]);
    const rows = screen.getAllByRole('button', { name: 'Ferry' });
    expect(rows[0]).toHaveTextContent('22:00StartsFerryDay 1 of 3 · Work');
    expect(rows[1]).toHaveTextContent('All dayFerryDay 2 of 3 · Work');
    expect(rows[2]).toHaveTextContent('6:00EndsFerryDay 3 of 3 · Work');
  });

  test('marks an event when it starts', async () => {
    await renderSchedule([REVIEW], { now: '2027-01-08T10:29:00+09:00' });
    await advanceClock(60_000);
    expect(screen.getByText('Now')).toBeVisible();
  });

  test('a tap on an event shows its details', async () => {
    await renderSchedule([REVIEW]);
    await pressButton('Review');
    await finishAnimations();
    expect(screen.getByText('10:30 – 11:30')).toBeVisible();
  });

  test('the details of an all-day event end on its last day', async () => {
    await renderSchedule([
      buildEvent('Trip', '2027-01-06', '2027-01-09', { isAllDay: true }),
    ]);
    await pressButton('Trip');
    await finishAnimations();
    expect(screen.getByText('Jan 8, 2027')).toBeVisible();
  });

  test('an empty day opens the system calendar app', async () => {
    const app = await renderSchedule([]);
    await pressButton('No events');
    expect(app.services.linking.openedUrls).toEqual([
      'content://com.android.calendar/time/1799377200000',
    ]);
  });

  test('an empty day reports a missing calendar app', async () => {
    const app = await renderSchedule([]);
    app.services.linking.unsupportedSchemes.add('content');
    await pressButton('No events');
    expect(
      screen.getByText('This phone has no calendar app to open.'),
    ).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  test('runs on foreground', async () => {
    const app = await renderSchedule([]);
    await setLifecycleState(app, 'background');
    app.services.calendar.setEvents([REVIEW]);
    await setLifecycleState(app, 'active');
    expect(screen.getByText('Review')).toBeVisible();
  });

  test('regroups the events on a time zone change', async () => {
    const app = await renderSchedule([REVIEW]);
    setTimeZone('America/Los_Angeles');
    await applyChange(app.services.clock.emitChange);
    expect(getSelectedDay()).toHaveAccessibleName(
      'Thursday, January 7, Today, 1 event',
    );
  });

  test('shows the new local times on a time zone change', async () => {
    const app = await renderSchedule([REVIEW]);
    setTimeZone('Asia/Shanghai');
    await applyChange(app.services.clock.emitChange);
    expect(screen.getByText('9:30')).toBeVisible();
  });

  test('can be retried after a failure', async () => {
    const app = await renderApp({ link: '/schedule' });
    app.services.calendar.setEvents([REVIEW]);
    app.services.calendar.setFault('readError');
    await pressButton('Continue');
    app.services.calendar.setFault('none');
    await pressButton('Try again');
    expect(screen.getByText('Review')).toBeVisible();
  });
});

describe('selection', () => {
  test('the agenda starts at the selected day', async () => {
    await renderSchedule([REVIEW, DENTIST]);
    await pressControl('radio', 'Tuesday, January 12');
    expect(screen.queryByText('Review')).toBeNull();
    expect(screen.getByText('Dentist')).toBeVisible();
  });

  test.each([
    ['Previous month', 'Tuesday, December 1'],
    ['Next month', 'Monday, February 1'],
    ['Show March 2027', 'Monday, March 1'],
  ])('%s selects %s', async (buttonName, expectedName) => {
    await renderSchedule([]);
    await pressButton(buttonName);
    expect(getSelectedDay()).toHaveAccessibleName(expectedName);
  });

  test('Go to today returns from another month', async () => {
    await renderSchedule([]);
    await pressButton('Next month');
    await pressButton('Go to today');
    expect(getSelectedDay()).toHaveAccessibleName('Friday, January 8, Today');
  });

  test('follows today across midnight', async () => {
    await renderSchedule([], { now: '2027-01-31T23:59:59+09:00' });
    await advanceClock(1000);
    expect(getSelectedDay()).toHaveAccessibleName('Monday, February 1, Today');
  });

  test('survives rotation', async () => {
    await renderSchedule([]);
    await pressControl('radio', 'Tuesday, January 12');
    await rotateDevice('landscape');
    expect(getSelectedDay()).toHaveAccessibleName('Tuesday, January 12');
  });
});
