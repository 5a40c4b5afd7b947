import {
  findNextEvent,
  getNextEventChangeMs,
} from '../../../src/domain/schedule/nextEvent';
import { buildEvent } from '../../fixtures/schedule';

const EVENTS = [
  buildEvent('Trip', '2027-01-08', '2027-01-11', { isAllDay: true }),
  buildEvent('Review', '2027-01-08T10:30', '2027-01-08T11:30'),
  buildEvent('Class', '2027-01-09T14:00', '2027-01-09T15:00'),
];

describe('findNextEvent', () => {
  test.each([
    [
      'prefers a timed event to an all-day event of its day',
      '2027-01-08T09:00',
      'Review',
    ],
    ['skips an event that has started', '2027-01-08T10:30', 'Trip'],
    ['skips an all-day event after its first day', '2027-01-09T00:00', 'Class'],
  ])('%s', (_case, now, expectedTitle) => {
    expect(findNextEvent(EVENTS, Date.parse(now)).title).toBe(expectedTitle);
  });

  test('returns undefined after the last event has started', () => {
    expect(
      findNextEvent(EVENTS, Date.parse('2027-01-09T14:00')),
    ).toBeUndefined();
  });
});

test.each([
  ['2027-01-08T09:00', '2027-01-08T10:30'],
  ['2027-01-06T09:00', '2027-01-07T00:00'],
  ['2027-01-20T09:00', '2027-01-21T00:00'],
])('getNextEventChangeMs at %s is %s', (now, expected) => {
  expect(getNextEventChangeMs(EVENTS, Date.parse(now))).toBe(
    Date.parse(expected),
  );
});
