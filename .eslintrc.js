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
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['test/**', 'scripts/**', 'bench/**'],
      env: { jest: true, node: true, es2022: true },
    },
  ],
};
