const message = 'Hermes and React Native do not implement it.';

// Node and Chromium have these, so no test would notice. tsc accepts most of them,
// because a library's declarations bring in Node's.
const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMException',
  'FinalizationRegistry',
  'localStorage',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'window',
  'WritableStream',
];

const MISSING_PROPERTIES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  ...['abort', 'any', 'timeout'].map(property => ({
    object: 'AbortSignal',
    property,
  })),
  { object: 'signal', property: 'reason' },
  ...['groupBy', 'throwIfAborted', 'toSorted'].map(property => ({ property })),
];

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
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message })),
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
