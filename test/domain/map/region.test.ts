import { fitRegion } from '../../../src/domain/map/region';

test('fitRegion shows central Tokyo when there are no points', () => {
  expect(fitRegion([])).toMatchObject({ lat: 35.6812, lon: 139.7671 });
});

test('fitRegion shows one point at street level', () => {
  expect(fitRegion([{ lat: 10, lon: 20 }])).toEqual({
    lat: 10,
    lon: 20,
    latSpan: 0.01,
    lonSpan: 0.01,
  });
});

test('fitRegion pads the bounds of several points', () => {
  const points = [
    { lat: 10, lon: 28 },
    { lat: 14, lon: 20 },
  ];
  expect(fitRegion(points)).toEqual({
    lat: 12,
    lon: 24,
    latSpan: 6,
    lonSpan: 12,
  });
});

test('fitRegion crosses the antimeridian when that range is shorter', () => {
  const points = [
    { lat: 35, lon: 140 },
    { lat: 34, lon: -118 },
  ];
  expect(fitRegion(points)).toMatchObject({ lon: -169, lonSpan: 153 });
});

test('fitRegion does not extend past the poles', () => {
  const points = [
    { lat: 90, lon: 0 },
    { lat: -90, lon: 0 },
  ];
  expect(fitRegion(points).latSpan).toBeCloseTo(170.01);
});

test('fitRegion spans less than 360 degrees of longitude', () => {
  const points = [-135, -45, 45, 135].map(lon => ({ lat: 0, lon }));
  expect(fitRegion(points).lonSpan).toBe(350);
});
