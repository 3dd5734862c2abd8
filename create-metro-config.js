const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads WebAssembly on web, and Drizzle's migrations import .sql files.
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts.push('sql');
  // A module is evaluated on its first use, instead of at the start or with its screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
