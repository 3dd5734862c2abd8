const config = require('./create-metro-config')(__dirname);

// Metro caches the inlined address, so an export would otherwise keep that of an earlier one.
config.cacheVersion += process.env.EXPO_PUBLIC_RELEASE_URL ?? '';

module.exports = config;
