const ES_MODULE_PACKAGES = [
  '@?react-native.*',
  '@?expo.*',
  'jest-expo',
  '@react-navigation',
  '@gorhom',
  '@scure',
  'mime',
  'p-limit',
  'p-map',
  'pretty-bytes',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  maxWorkers: 2,
  // With a cold cache, the first test includes transforming every module of the app.
  testTimeout: 300_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/native-modules.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/(babel-|codegen)',
    ],
  })),
};
