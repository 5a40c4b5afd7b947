import { getDeskFontSizes } from '../../../src/domain/desk/fontSizes';

test.each([
  ['fills the width with seconds', 450, 400, true, 123],
  ['grows without seconds', 450, 400, false, 152],
  ['is limited by the height', 450, 160, false, 103],
])('the clock %s', (_case, width, height, showSeconds, expected) => {
  expect(getDeskFontSizes({ width, height }, showSeconds).minutes).toBe(
    expected,
  );
});

test.each([
  ['scales with the clock on a tablet', 700, 44],
  ['stays legible on a small phone', 240, 20],
])('the date %s', (_case, width, expected) => {
  expect(getDeskFontSizes({ width, height: 600 }, true).date).toBe(expected);
});
