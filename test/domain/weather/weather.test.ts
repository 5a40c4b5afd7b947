import {
  formatTemperature,
  getWeatherCondition,
  isCacheFresh,
  isCacheUsable,
  isInJapan,
  isNight,
} from '../../../src/domain/weather';
import locations from '../../fixtures/japan-locations.json';

const CACHE = {
  fetchedAt: Date.parse('2027-01-08T09:00'),
  tempC: 6.4,
  code: 3,
  lat: 35.68,
  lon: 139.77,
};

describe('isInJapan', () => {
  test.each(locations)(
    'is $expected for $name',
    ({ latitude, longitude, expected }) => {
      expect(isInJapan(latitude, longitude)).toBe(expected);
    },
  );

  test('is false inside the outline but south of latitude 20', () => {
    expect(isInJapan(19, 125)).toBe(false);
  });
});

test.each([
  ['2027-01-08T08:59:59', false],
  ['2027-01-08T09:00:00', true],
  ['2027-01-08T12:00:00', true],
  ['2027-01-08T12:00:01', false],
])('isCacheUsable for a 09:00 cache at %s is %s', (now, expected) => {
  expect(isCacheUsable(CACHE, Date.parse(now))).toBe(expected);
});

test.each([
  ['29 minutes later', 35.68, 139.77, '2027-01-08T09:29', true],
  ['30 minutes later', 35.68, 139.77, '2027-01-08T09:30', false],
  ['after the clock is set back', 35.68, 139.77, '2027-01-08T08:00', false],
  ['in the same city', 35.69, 139.7, '2027-01-08T09:10', true],
  ['in another city', 35.44, 139.64, '2027-01-08T09:10', false],
])('isCacheFresh %s', (_case, latitude, longitude, now, expected) => {
  expect(isCacheFresh(CACHE, { latitude, longitude }, Date.parse(now))).toBe(
    expected,
  );
});

test.each([
  [0, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [48, 'fog'],
  [51, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'showers'],
  [85, 'snow'],
  [99, 'thunder'],
  [10, 'unknown'],
])('getWeatherCondition maps code %i to %s', (code, expected) => {
  expect(getWeatherCondition(code)).toBe(expected);
});

test.each([
  ['2027-01-08T05:59', true],
  ['2027-01-08T06:00', false],
  ['2027-01-08T18:00', true],
])('isNight at %s is %s', (time, expected) => {
  expect(isNight(Date.parse(time))).toBe(expected);
});

test.each([
  [6.4, '6°C'],
  [-0.3, '0°C'],
  [-12.6, '−13°C'],
])('formatTemperature shows %d as %s', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});
