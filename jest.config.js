const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@notifee',
  '@sayem314',
  'jschardet',
  'nanoid',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'yocto-queue',
];

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    // Metro loads this source file. In the CommonJS build Babel does not recognize its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/support/environment.js',
    testMatch: [`<rootDir>/test/${testPattern}`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', '**/*.test.{ts,tsx}'),
    createProject('android', 'native/launch/launch.test.tsx'),
  ],
  // The first test of a file also transforms the screens that it opens.
  testTimeout: 120_000,
};
