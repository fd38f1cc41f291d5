import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import * as ExpoSecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { Lifecycle, Network, NetworkType, SecureStore } from '../device';

// Tokens must be readable while the screen is locked, and must not migrate to another device.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const phoneSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function toNetworkType({ isConnected, type }: NetworkState): NetworkType {
  if (isConnected === false) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const phoneNetwork: Network = {
  getType: async () => toNetworkType(await getNetworkStateAsync()),
  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)));
    return () => subscription.remove();
  },
};

export const phoneLifecycle: Lifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
