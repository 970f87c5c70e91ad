const { availableParallelism } = require('node:os');

// Date tests are written in this zone. Workers inherit it.
process.env.TZ = 'Europe/London';

module.exports = {
  maxWorkers: Math.min(availableParallelism(), 4),
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['<rootDir>/dev/testing/jest-setup.js'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@notifee|@dr.pogodin|@sentry|@reduxjs|immer|react-redux|standard-navigation|yaml/))',
  ],
};
