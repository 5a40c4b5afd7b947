import {
  getAgendaRange,
  getEventDay,
  getEventProgress,
  groupEventsByDate,
  listAgendaDays,
} from '../../../src/domain/schedule/agenda';
import { buildEvent } from '../../fixtures/schedule';
import { setTimeZone } from '../../support/time';

function groupFromMonth(month, events) {
  return groupEventsByDate(events, getAgendaRange(month));
}

describe('groupEventsByDate', () => {
  test.each([
    [
      'ends at midnight',
      '2027-01-08T22:00',
      '2027-01-09T00:00',
      ['2027-01-08'],
    ],
    ['has no duration', '2027-01-08T00:00', '2027-01-08T00:00', ['2027-01-08']],
    [
      'crosses midnight',
      '2027-01-31T22:00',
      '2027-02-01T06:00',
      ['2027-01-31', '2027-02-01'],
    ],
    [
      'starts before the range',
      '2026-12-28T09:00',
      '2027-01-01T09:00',
      ['2027-01-01'],
    ],
    [
      'ends after the range',
      '2027-02-28T09:00',
      '2030-01-01T09:00',
      ['2027-02-28'],
    ],
    ['is outside the range', '2027-03-01T00:00', '2027-03-01T01:00', []],
  ])('assigns the days of an event that %s', (_case, start, end, expected) => {
    const eventsByDate = groupFromMonth('2027-01', [
      buildEvent('A', start, end),
    ]);
    expect([...eventsByDate.keys()]).toEqual(expected);
  });

  test.each([
    ['Asia/Tokyo', '2027-01-09'],
    ['America/Los_Angeles', '2027-01-08'],
  ])('uses the local date in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    const event = buildEvent('Call', '2027-01-09T01:00Z', '2027-01-09T02:00Z');
    expect([...groupFromMonth('2027-01', [event]).keys()]).toEqual([expected]);
  });

  test('keeps the last hour of a 25-hour day on that day', () => {
    setTimeZone('America/Los_Angeles');
    const event = buildEvent('Film', '2027-11-07T23:10', '2027-11-07T23:50');
    expect([...groupFromMonth('2027-11', [event]).keys()]).toEqual([
      '2027-11-07',
    ]);
  });

  test('sorts a day by start time, after its all-day events', () => {
    const eventsByDate = groupFromMonth('2027-01', [
      buildEvent('Lunch', '2027-01-08T12:00', '2027-01-08T13:00'),
      buildEvent('Night bus', '2027-01-07T22:00', '2027-01-08T06:00'),
      buildEvent('Birthday', '2027-01-08', '2027-01-09', { isAllDay: true }),
    ]);
    expect(eventsByDate.get('2027-01-08')).toMatchObject([
      { title: 'Birthday' },
      { title: 'Night bus' },
      { title: 'Lunch' },
    ]);
  });
});

test('listAgendaDays lists the first date and the later days with events', () => {
  const eventsByDate = groupFromMonth('2027-01', [
    buildEvent('Earlier', '2027-01-05T09:00', '2027-01-05T10:00'),
    buildEvent('Later', '2027-01-12T09:00', '2027-01-12T10:00'),
  ]);
  expect(listAgendaDays(eventsByDate, '2027-01-08')).toMatchObject([
    { date: '2027-01-08', events: [] },
    { date: '2027-01-12', events: [{ title: 'Later' }] },
  ]);
});

test('getEventDay does not count the exclusive end as a day', () => {
  const event = buildEvent('Trip', '2027-01-08', '2027-01-11');
  expect(getEventDay(event, '2027-01-09')).toEqual({
    dayNumber: 2,
    dayCount: 3,
  });
});

test.each([
  ['2027-01-08T09:59', 'upcoming'],
  ['2027-01-08T10:00', 'ongoing'],
  ['2027-01-08T11:00', 'ended'],
])('getEventProgress at %s is %s', (now, expected) => {
  const event = buildEvent('Review', '2027-01-08T10:00', '2027-01-08T11:00');
  expect(getEventProgress(event, Date.parse(now))).toBe(expected);
});
