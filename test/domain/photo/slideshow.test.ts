import { createPlaylist } from '../../../src/domain/photo/playlist';
import {
  getPlaylistIndex,
  getSlideLayers,
} from '../../../src/domain/photo/slides';

function getPlaylistIds(ids, options) {
  const photos = [...ids].map(id => ({ id }));
  return createPlaylist(photos, options).map(photo => photo.id);
}

describe('createPlaylist', () => {
  const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

  test('keeps the order by default', () => {
    expect(getPlaylistIds('abc', {})).toEqual(['a', 'b', 'c']);
  });

  test('rotates the loop to firstPhotoId', () => {
    expect(getPlaylistIds('abc', { firstPhotoId: 'b' })).toEqual([
      'b',
      'c',
      'a',
    ]);
  });

  test('changes the order when shuffled', () => {
    expect(getPlaylistIds(ALPHABET, { isShuffled: true }).join('')).not.toBe(
      ALPHABET,
    );
  });

  test('has each photo once when shuffled', () => {
    expect(getPlaylistIds(ALPHABET, { isShuffled: true }).sort().join('')).toBe(
      ALPHABET,
    );
  });

  test('starts with firstPhotoId when shuffled', () => {
    expect(
      getPlaylistIds(ALPHABET, { isShuffled: true, firstPhotoId: 'q' })[0],
    ).toBe('q');
  });
});

test.each([
  [2, 2],
  [3, 0],
  [-1, 2],
  [-3, 0],
])(
  'getPlaylistIndex maps position %i of 3 photos to %i',
  (position, expectedIndex) => {
    expect(getPlaylistIndex(position, 3)).toBe(expectedIndex);
  },
);

describe('getSlideLayers', () => {
  test('preloads the next slide', () => {
    expect(getSlideLayers({ shown: 4, target: 4 }, 9)).toEqual([
      { position: 4, phase: 'shown' },
      { position: 5, phase: 'preloading' },
    ]);
  });

  test('fades the target in over the shown slide', () => {
    expect(getSlideLayers({ shown: 4, target: 3 }, 9)).toEqual([
      { position: 4, phase: 'shown' },
      { position: 3, phase: 'fadingIn' },
    ]);
  });

  test('has one layer for a single photo', () => {
    expect(getSlideLayers({ shown: 0, target: 0 }, 1)).toEqual([
      { position: 0, phase: 'shown' },
    ]);
  });
});
