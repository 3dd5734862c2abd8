const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads WebAssembly on web, and Drizzle's migrations import .sql files.
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts.push('sql');
  return config;
};
