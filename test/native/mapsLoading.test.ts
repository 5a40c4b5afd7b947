jest.mock('react-native-maps', () => {
  throw new Error('react-native-maps was loaded');
});
jest.mock('../../src/native/specs/NativeBuildSettings', () => ({
  isMapConfigured: () => true,
}));

test('createNativeMaps does not load react-native-maps', () => {
  expect(() =>
    require('../../src/native/maps').createNativeMaps(),
  ).not.toThrow();
});
