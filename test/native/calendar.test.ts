import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import {
  getAgendaRange,
  groupEventsByDate,
} from '../../src/domain/schedule/agenda';
import { createNativeCalendar } from '../../src/native/calendar';
import { setTimeZone } from '../support/time';

jest.mock('react-native-calendar-events', () => ({
  fetchAllEvents: jest.fn(),
}));

const REVIEW = {
  id: '7',
  title: 'Team review',
  location: 'Room 4B',
  calendar: { title: 'Work', color: '#0EA5E9' },
  allDay: false,
  startDate: '2027-01-08T01:30:00.000Z',
  endDate: '2027-01-08T02:30:00.000Z',
};

const NEXT_REVIEW = {
  ...REVIEW,
  startDate: '2027-01-15T01:30:00.000Z',
  endDate: '2027-01-15T02:30:00.000Z',
};

function readEvents(libraryEvents) {
  CalendarEvents.fetchAllEvents.mockResolvedValue(libraryEvents);
  return createNativeCalendar().getEvents(getAgendaRange('2027-01'));
}

async function readEventDates(libraryEvents) {
  const events = await readEvents(libraryEvents);
  return [...groupEventsByDate(events, getAgendaRange('2027-01')).keys()];
}

afterEach(() => jest.restoreAllMocks());

test('passes the range as ISO strings', async () => {
  await readEvents([]);
  expect(CalendarEvents.fetchAllEvents).toHaveBeenLastCalledWith(
    '2026-12-31T15:00:00.000Z',
    '2027-02-28T15:00:00.000Z',
  );
});

test('converts a timed event', async () => {
  await expect(readEvents([REVIEW])).resolves.toMatchObject([
    {
      title: 'Team review',
      location: 'Room 4B',
      calendarName: 'Work',
      color: '#0EA5E9',
      isAllDay: false,
      startMs: Date.parse('2027-01-08T10:30+09:00'),
      endMs: Date.parse('2027-01-08T11:30+09:00'),
    },
  ]);
});

test('replaces the null fields of Android', async () => {
  const events = await readEvents([
    { ...REVIEW, title: null, location: null, calendar: null },
  ]);
  expect(events).toMatchObject([
    { title: '', location: '', calendarName: '', color: '#F43F5E' },
  ]);
});

test('gives each occurrence of a repeating event its own id', async () => {
  await expect(readEvents([REVIEW, NEXT_REVIEW])).resolves.toMatchObject([
    { id: '7/2027-01-08T01:30:00.000Z' },
    { id: '7/2027-01-15T01:30:00.000Z' },
  ]);
});

test.each([
  ['Asia/Tokyo', ['2027-01-08', '2027-01-15']],
  ['America/Los_Angeles', ['2027-01-07', '2027-01-14']],
])(
  'a repeating event is on its local dates in %s',
  async (timeZone, expected) => {
    setTimeZone(timeZone);
    await expect(readEventDates([NEXT_REVIEW, REVIEW])).resolves.toEqual(
      expected,
    );
  },
);

test.each([
  ['android', 'Asia/Tokyo', '2027-01-08T00:00Z', '2027-01-10T00:00Z'],
  ['android', 'America/Los_Angeles', '2027-01-08T00:00Z', '2027-01-10T00:00Z'],
  ['ios', 'Asia/Tokyo', '2027-01-07T15:00Z', '2027-01-09T14:59:59Z'],
  ['ios', 'America/Los_Angeles', '2027-01-08T08:00Z', '2027-01-10T07:59:59Z'],
])(
  'a two-day all-day event keeps its dates on %s in %s',
  async (platform, timeZone, startDate, endDate) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setTimeZone(timeZone);
    const dates = await readEventDates([
      { ...REVIEW, allDay: true, startDate, endDate },
    ]);
    expect(dates).toEqual(['2027-01-08', '2027-01-09']);
  },
);

test.each(['unauthorized to access calendar', 'fetchAllEvents error'])(
  'rejects with the library error "%s"',
  async message => {
    CalendarEvents.fetchAllEvents.mockRejectedValue(new Error(message));
    await expect(
      createNativeCalendar().getEvents(getAgendaRange('2027-01')),
    ).rejects.toThrow(message);
  },
);
