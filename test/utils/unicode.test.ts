import { replaceLoneSurrogates } from '../../src/utils/unicode';

test('replaceLoneSurrogates keeps a whole emoji and replaces half of one', () => {
  expect(replaceLoneSurrogates('😀\ud83d')).toBe('😀\ufffd');
});
