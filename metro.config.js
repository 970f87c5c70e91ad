const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const BLOCKED_DIRECTORIES = ['android', 'build', 'coverage', 'e2e', 'ios', 'server', 'test-results'];

const escapeRegExp = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

// Anchored to the project root, because packages have directories with the same names.
const createDirectoryPattern = (directory) =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([/\\\\]|$)`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, and Metro's transform cache key does not include the environment.
  cacheVersion: JSON.stringify([process.env.API_BASE_URL, process.env.SENTRY_DSN]),
  resolver: {
    blockList: [defaultConfig.resolver.blockList, BLOCKED_DIRECTORIES.map(createDirectoryPattern)].flat(),
  },
});
