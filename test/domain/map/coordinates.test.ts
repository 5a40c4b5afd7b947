import {
  formatCoordinates,
  normalizeCoordinates,
  parseCoordinates,
} from '../../../src/domain/map/coordinates';

test.each([
  ['35.6812, 139.7671', 35.6812, 139.7671],
  [' 35.6812\t139.7671\n', 35.6812, 139.7671],
  ['(35.681236123,139.767125456)', 35.68124, 139.76713],
  ['３５．６８１２、１３９．７６７１', 35.6812, 139.7671],
  ['33.45° S, 70.66° W', -33.45, -70.66],
  ['48.85n 2.35e', 48.85, 2.35],
  ['−33.45, ー70.66', -33.45, -70.66],
])('parseCoordinates reads %j', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each(['', 'Tokyo', '35.6812', '139.7, 35.6', '35, 181', '48,85 2,35'])(
  'parseCoordinates rejects %j',
  text => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

test('normalizeCoordinates wraps a longitude past the antimeridian', () => {
  expect(normalizeCoordinates({ lat: 1, lon: 190 })).toEqual({
    lat: 1,
    lon: -170,
  });
});

test('formatCoordinates writes a tiny value without an exponent', () => {
  expect(formatCoordinates({ lat: 1e-7, lon: 2 })).toBe('0.00000, 2.00000');
});
