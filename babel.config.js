module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['API_BASE_URL', 'SENTRY_DSN'] }],
    'react-native-worklets/plugin',
  ],
  // Rewrites imports from react-native-paper, so that a release bundle has only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
