import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/checkDatabase.js',
    hookTimeout: 60_000,
    testTimeout: 60_000,
  },
});
