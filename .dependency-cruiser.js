// Ordered from top to bottom. A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'sync',
  'storage',
  'api',
  'services',
  'domain',
  'types|constants|i18n|utils',
];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee',
  '@react-native-async-storage',
  '@react-native-camera-roll',
  '@react-native-clipboard',
  '@react-native-community',
  '@react-native-documents',
  '@react-native-ml-kit',
  '@sayem314',
  'react-native-(blob-util|calendar-events|device-info|haptic-feedback)',
  'react-native-(image-picker|localize|maps|pdf|permissions|screen-brightness)',
  'react-native-(sound|vision-camera[^/]*|webview)',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: 'imports-point-down',
  from: { path: `^src/(${layer})/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-development-code',
    from: {},
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'adapters-only-from-entry',
    from: { pathNot: '^(index\\.js|src/native/)' },
    to: {
      path: [
        '^src/native/',
        ...NATIVE_ONLY_PACKAGES.map(name => `^node_modules/${name}/`),
      ],
    },
  },
  {
    name: 'domain-is-pure',
    from: { path: '^src/domain/' },
    to: { path: '^node_modules/@?react' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.js', '.json'],
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
