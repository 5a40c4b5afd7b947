const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// jschardet has no react-native export condition, and its default build imports node:zlib.
function resolveRequest(context, moduleName, platform) {
  const overrides =
    moduleName === 'jschardet' ? { unstable_conditionNames: ['browser'] } : {};
  return context.resolveRequest(
    { ...context, ...overrides },
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});
