import {
  clampViewport,
  getInitialViewport,
  getPagePoint,
  zoomViewport,
} from '../../../src/domain/drawing/viewport';

const PORTRAIT = { width: 316, height: 600 };
const FITTED = { x: 8, y: 60, scale: 0.5 };
const FOCUS = { x: 108, y: 260 };

test('getInitialViewport centres the whole page in portrait', () => {
  expect(getInitialViewport(PORTRAIT)).toEqual(FITTED);
});

test('getInitialViewport fits the width and shows the top in landscape', () => {
  expect(getInitialViewport({ width: 616, height: 300 })).toEqual({
    x: 8,
    y: 8,
    scale: 1,
  });
});

test('getInitialViewport shows the whole page in a nearly square view', () => {
  expect(getInitialViewport({ width: 320, height: 304 }).scale).toBe(0.3);
});

test('zoomViewport keeps the page point under the focus', () => {
  expect(getPagePoint(zoomViewport(FITTED, PORTRAIT, FOCUS, 2), FOCUS)).toEqual(
    [200, 400],
  );
});

test.each([
  [0.1, 0.5],
  [100, 2],
])('zoomViewport limits factor %d to scale %d', (factor, expectedScale) => {
  expect(zoomViewport(FITTED, PORTRAIT, FOCUS, factor).scale).toBe(
    expectedScale,
  );
});

test('clampViewport stops a zoomed page at its edges', () => {
  expect(clampViewport({ x: 500, y: -5000, scale: 1 }, PORTRAIT)).toEqual({
    x: 8,
    y: -368,
    scale: 1,
  });
});
