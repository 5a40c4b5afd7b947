import { buildMapsUrl } from '../../../src/domain/map/mapsUrl';

const MAP_NOTE = { lat: -33.45, lon: 70.5, title: 'A&B (駅) #1' };

test.each([
  [
    'ios',
    'https://maps.apple.com/?ll=-33.45000,70.50000&q=A%26B%20%28%E9%A7%85%29%20%231',
  ],
  [
    'android',
    'geo:-33.45000,70.50000?q=-33.45000,70.50000(A%26B%20%28%E9%A7%85%29%20%231)',
  ],
])('buildMapsUrl encodes the title for %s', (platform, expectedUrl) => {
  expect(buildMapsUrl(MAP_NOTE, platform)).toBe(expectedUrl);
});

test('buildMapsUrl replaces a lone surrogate in the title', () => {
  expect(buildMapsUrl({ ...MAP_NOTE, title: '\ud83d' }, 'ios')).toBe(
    'https://maps.apple.com/?ll=-33.45000,70.50000&q=%EF%BF%BD',
  );
});
