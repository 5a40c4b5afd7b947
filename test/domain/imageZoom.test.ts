import {
  clampTransform,
  FIT_TRANSFORM,
  zoomTransform,
} from '../../src/domain/imageZoom';

const LAYOUT = {
  viewSize: { width: 400, height: 800 },
  imageSize: { width: 2000, height: 1000 },
};

test('zoomTransform keeps the focused point in position', () => {
  expect(zoomTransform(FIT_TRANSFORM, LAYOUT, 2, { x: 300, y: 400 })).toEqual({
    x: -100,
    y: 0,
    scale: 2,
  });
});

test.each([
  [0.2, 1],
  [50, 8],
])('zoomTransform limits scale %d to %d', (scale, expectedScale) => {
  expect(zoomTransform(FIT_TRANSFORM, LAYOUT, scale).scale).toBe(expectedScale);
});

test('clampTransform stops the image at its edge', () => {
  expect(clampTransform({ x: 900, y: 0, scale: 2 }, LAYOUT).x).toBe(200);
});

test('clampTransform centres the axis on which the image fits', () => {
  expect(clampTransform({ x: 0, y: 90, scale: 2 }, LAYOUT).y).toBe(0);
});
