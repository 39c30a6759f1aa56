const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so a cached module is stale once the value changes.
  cacheVersion: `api:${process.env.API_BASE_URL ?? ''}`,
});
