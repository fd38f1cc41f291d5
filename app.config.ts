import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.tuckaway';
const MAX_SHARED_FILES = 500;

const config: ExpoConfig = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  version,
  scheme: 'tuckaway',
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build loads Metro and the stand-ins over HTTP from the local network.
        NSAllowsLocalNetworking: process.env.TUCKAWAY_DEV_BUILD === '1',
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#f5b800' },
    // The Expo template and library manifests add these. The app uses none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Tuckaway reads only the photos and videos that you choose, to encrypt them into a vault.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
        ios: {
          enabled: true,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_FILES,
            supportsImageWithMaxCount: MAX_SHARED_FILES,
            supportsMovieWithMaxCount: MAX_SHARED_FILES,
          },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 96,
        backgroundColor: '#faf8f5',
        dark: { backgroundColor: '#1e1e22' },
      },
    ],
    'react-native-quick-crypto',
  ],
};

export default config;
