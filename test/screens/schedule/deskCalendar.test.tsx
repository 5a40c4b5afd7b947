import { screen } from '@testing-library/react-native';
import { blackTheme } from '../../../src/constants/theme';
import { MINUTE_MS } from '../../../src/constants/time';
import * as holidays from '../../../src/domain/schedule/holidays';
import { buildEvent, configureCalendar } from '../../fixtures/schedule';
import {
  advanceClock,
  pressButton,
  renderApp,
  rotateDevice,
  setLifecycleState,
} from '../../support/app';

const { colors } = blackTheme;
const CALENDAR = 'Calendar, January 2027';
const REVIEW = buildEvent('Review', '2027-01-08T09:43', '2027-01-08T10:30');
const LUNCH = buildEvent('Lunch', '2027-01-08T12:00', '2027-01-08T13:00');

function hideSeconds({ stores }) {
  stores.settings.updateState({ showSeconds: false });
}

function renderDesk(options) {
  return renderApp({
    orientation: 'landscape',
    seedData: hideSeconds,
    ...options,
  });
}

function renderDeskWithEvents(events) {
  return renderDesk({ configureServices: configureCalendar(events) });
}

function renderDeskInRegion(region) {
  return renderDesk({
    configureServices: ({ device }) =>
      device.setLocale({ language: 'en', region }),
  });
}

test('acceptance 5: landscape shows HH:mm, the battery, the date and the calendar', async () => {
  await renderApp({ seedData: hideSeconds });
  await rotateDevice('landscape');
  expect(screen.getByRole('timer')).toHaveTextContent('09:41');
  expect(screen.getByLabelText(/^Battery \d+%/)).toBeVisible();
  expect(screen.getByText('Friday, January 8')).toBeVisible();
  expect(screen.getByText('January 2027')).toBeVisible();
});

describe('calendar', () => {
  test('a tap opens Schedule', async () => {
    await renderDesk();
    await pressButton(CALENDAR);
    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  });

  test('never prompts for the permission', async () => {
    const app = await renderDesk();
    await expect(app.services.permissions.getStatus('calendar')).resolves.toBe(
      'undetermined',
    );
  });

  test.each([
    ['GB', 'MTWTFSS'],
    ['JP', 'SMTWTFS'],
    ['EG', 'SSMTWTF'],
  ])('the week in region %s is %s', async (region, expected) => {
    await renderDeskInRegion(region);
    expect(screen.getByLabelText(CALENDAR)).toHaveTextContent(expected, {
      exact: false,
    });
  });

  test.each([
    ['JP', 'danger'],
    ['GB', 'text'],
  ])(
    'Coming of Age Day in region %s has the %s colour',
    async (region, colorName) => {
      await renderDeskInRegion(region);
      expect(screen.getByText('11')).toHaveStyle({ color: colors[colorName] });
    },
  );

  test('the mark of today moves at midnight', async () => {
    await renderDesk({ now: '2027-01-07T23:59:59+09:00' });
    await advanceClock(1000);
    expect(screen.getByText('7')).toHaveStyle({ color: colors.text });
    expect(screen.getByText('8')).toHaveStyle({ color: colors.onPrimary });
  });

  test('the month rolls over at midnight', async () => {
    await renderDesk({ now: '2027-01-31T23:59:59+09:00' });
    await advanceClock(1000);
    expect(screen.getByText('February 2027')).toBeVisible();
    expect(screen.queryByText('29')).toBeNull();
  });

  test('a day has one dot per calendar colour', async () => {
    await renderDeskWithEvents([
      REVIEW,
      LUNCH,
      { ...LUNCH, id: 'home', color: '#10B981' },
    ]);
    expect(screen.getAllByTestId('event-dot')).toHaveLength(2);
  });

  test('a new event appears within five minutes', async () => {
    const app = await renderDeskWithEvents([]);
    app.services.calendar.setEvents([LUNCH]);
    await advanceClock(5 * MINUTE_MS);
    expect(screen.getByTestId('event-dot')).toBeVisible();
  });

  test('no day renders while the clock ticks and the events stay the same', async () => {
    await renderDeskWithEvents([LUNCH]);
    // Each render of a day calls `findHoliday` once.
    const findHoliday = jest.spyOn(holidays, 'findHoliday');
    await advanceClock(11 * MINUTE_MS);
    expect(findHoliday).not.toHaveBeenCalled();
  });

  test('is not read in the background', async () => {
    const app = await renderDeskWithEvents([]);
    await setLifecycleState(app, 'background');
    const getEvents = jest.spyOn(app.services.calendar, 'getEvents');
    await advanceClock(60 * MINUTE_MS);
    expect(getEvents).not.toHaveBeenCalled();
  });
});

describe('next event', () => {
  test.each([
    ['2027-01-08T12:00', false, '12:00'],
    ['2027-01-08', true, 'Today'],
    ['2027-01-14T08:00', false, 'Thu 8:00'],
    ['2027-01-14', true, 'Thu'],
    ['2027-01-15T08:00', false, 'Jan 15'],
  ])(
    'a start of %s with isAllDay %s reads "%s"',
    async (start, isAllDay, expected) => {
      await renderDeskWithEvents([
        buildEvent('Trip', start, '2027-01-16', { isAllDay }),
      ]);
      expect(screen.getByText(expected)).toBeVisible();
    },
  );

  test('advances when the event starts', async () => {
    await renderDeskWithEvents([REVIEW, LUNCH]);
    await advanceClock(2 * MINUTE_MS);
    expect(screen.getByText('Lunch')).toBeVisible();
  });
});

describe('menu summary', () => {
  test('shows the next event', async () => {
    await renderApp({ configureServices: configureCalendar([LUNCH]) });
    expect(screen.getByRole('button', { name: 'Lunch' })).toHaveTextContent(
      '12:00Lunch',
    );
  });

  test.each([
    ['the calendar is empty', []],
    ['the last event is in progress', [LUNCH]],
  ])('shows no next event when %s', async (_case, events) => {
    await renderApp({
      now: '2027-01-08T12:30:00+09:00',
      configureServices: configureCalendar(events),
    });
    expect(
      screen.getByRole('button', { name: 'Next event' }),
    ).toHaveTextContent('NoneNext event');
  });

  test('leads to the permission request before it is granted', async () => {
    await renderApp();
    await pressButton('Next event');
    expect(screen.getByText('See your day at a glance')).toBeVisible();
  });
});
