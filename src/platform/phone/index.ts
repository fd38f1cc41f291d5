import 'react-native-get-random-values';

import type { Platform } from '..';
import type { CloudConfig } from '../cloud';
import { createExpoSqlExecutor } from '../expo-sql';
import { sendFetchRequest } from '../fetch-http';
import { createPkceAuthorizer } from '../pkce-authorization';
import { createSystemClock } from '../system-clock';
import { PhonePdfView } from './PhonePdfView';
import { openAuthBrowser } from './auth-browser';
import { phoneCipher } from './cipher';
import { phoneLifecycle, phoneNetwork, phoneSecureStore } from './device';
import { createPhoneDisplay } from './display';
import { appFileSystem } from './file-system';
import { phonePickers } from './pickers';
import { createPhonePreview } from './preview';
import { createPhoneSharing } from './sharing';

export function createPhonePlatform(cloudConfig: CloudConfig): Platform {
  return {
    cipher: phoneCipher,
    fileSystem: appFileSystem,
    executeSql: createExpoSqlExecutor(),
    secureStore: phoneSecureStore,
    sendHttpRequest: sendFetchRequest,
    cloudConfig,
    requestAuthorization: createPkceAuthorizer(openAuthBrowser),
    pickers: phonePickers,
    sharing: createPhoneSharing(),
    createPreview: createPhonePreview,
    network: phoneNetwork,
    lifecycle: phoneLifecycle,
    // `setImmediate` is a microtask in React Native. An idle callback is a real task, and no timer.
    clock: createSystemClock(() => new Promise((resolve) => requestIdleCallback(resolve))),
    display: createPhoneDisplay(),
    PdfView: PhonePdfView,
  };
}
