import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/support/global-setup.js',
    hookTimeout: 60_000,
    include: ['test/**/*.test.js'],
    testTimeout: 60_000,
  },
});
