const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**', 'dev/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      // Node and Chromium have these, so no test would notice.
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'TextDecoder',
            'structuredClone',
            'Buffer',
            'document',
            'window',
            'localStorage',
          ].map(name => ({ name, message: MISSING_IN_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          })),
          ...['toSorted', 'groupBy'].map(property => ({
            property,
            message: MISSING_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['test/**', 'scripts/**', 'bench/**'],
      env: { jest: true, node: true, es2022: true },
    },
  ],
};
