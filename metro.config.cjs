const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
// The address is written into the code, so a build for another one must not reuse the cache.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
