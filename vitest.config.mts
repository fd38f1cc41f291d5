import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,cli,dev,test}/**/*.test.ts'],
    // These render React Native components, so jest-expo runs them.
    exclude: ['test/phone/**', '**/node_modules/**'],
    maxWorkers: '100%',
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
