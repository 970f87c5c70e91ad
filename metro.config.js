const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const babelConfig = require('./babel.config');

// Metro's dev server calls this when it serves a bundle, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};

  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { reject, resolve }));
  return resolvers;
};

const BLOCKED_DIRECTORIES = ['android', 'build', 'coverage', 'e2e', 'ios', 'server', 'test-results'];

const escapeRegExp = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

// Anchored to the project root, because packages have directories with the same names.
const createDirectoryPattern = (directory) =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([/\\\\]|$)`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's transform cache key includes neither Babel's configuration nor the variables that it inlines.
  cacheVersion: JSON.stringify([babelConfig, process.env.API_BASE_URL, process.env.SENTRY_DSN]),
  resolver: {
    blockList: [defaultConfig.resolver.blockList, BLOCKED_DIRECTORIES.map(createDirectoryPattern)].flat(),
  },
});
