import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,cli,dev,test,scripts}/**/*.test.ts'],
    // These need React Native, so jest-expo runs them.
    exclude: ['src/platform/phone/**', 'test/phone/**', '**/node_modules/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
