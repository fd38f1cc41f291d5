import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,cli,dev,test}/**/*.test.ts'],
    // These import React Native, so jest-expo runs them.
    exclude: ['src/platform/phone/**', 'test/phone/**', '**/node_modules/**'],
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
