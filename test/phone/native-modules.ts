import 'react-native-gesture-handler/jestSetup';

import { afterAll, jest } from '@jest/globals';

import { deleteFakeStorage, resetFakeStorage } from '../support/fake-expo-file-system';

// Only modules with native code are replaced. The phone adapters above them run unchanged.

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-video', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('../support/fake-expo-file-system'));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], clearSharedPayloads: jest.fn() }));

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ isConnected: true, type: 'WIFI' }),
}));

jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  bufferToString: (buffer, encoding, start, end) =>
    Buffer.from(buffer).toString(encoding, start, end),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await jest.requireActual('sql.js/dist/sql-wasm-inline.js')();
    const sqlite = new Database();
    return {
      prepareAsync: async (statement) => ({
        executeForRawResultAsync: async (params) => ({
          getAllAsync: async () => sqlite.exec(statement, params)[0]?.values ?? [],
        }),
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));

globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);

resetFakeStorage();
afterAll(deleteFakeStorage);
