import type { Platform } from '../../src/platform';
import { createExpoSqlExecutor } from '../../src/platform/expo-sql';
import { createPkceAuthorizer } from '../../src/platform/pkce-authorization';
import { getStandInCloudConfig, getStandInUrl } from '../stand-in-config';
import { BrowserPdfView } from './BrowserPdfView';
import { webCipher } from './cipher';
import {
  browserClock,
  browserDisplay,
  browserLifecycle,
  browserNetwork,
  browserSecureStore,
  sendBrowserRequest,
} from './device';
import { appStorage } from './file-system';
import { browserPickers, browserSharing } from './pickers';
import { createBrowserPreview } from './preview';
import { openSignInSheet } from './system-sheets';

export function createBrowserPlatform(): Platform {
  return {
    cipher: webCipher,
    fileSystem: appStorage,
    executeSql: createExpoSqlExecutor(),
    secureStore: browserSecureStore,
    sendHttpRequest: sendBrowserRequest,
    cloudConfig: getStandInCloudConfig(getStandInUrl()),
    requestAuthorization: createPkceAuthorizer(openSignInSheet),
    pickers: browserPickers,
    sharing: browserSharing,
    createPreview: createBrowserPreview,
    network: browserNetwork,
    lifecycle: browserLifecycle,
    clock: browserClock,
    display: browserDisplay,
    PdfView: BrowserPdfView,
  };
}
