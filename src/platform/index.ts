import type { ComponentType } from 'react';

import type { Cipher } from './cipher';
import type { CloudConfig, RequestAuthorization, SendHttpRequest } from './cloud';
import type { Clock, Display, ExecuteSql, Lifecycle, Network, SecureStore } from './device';
import type { FileSystem } from './files';
import type { CreatePreview, Pickers, Sharing } from './pickers';

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

/** Everything that differs between a phone, a browser and Node. Each entry point injects one. */
export interface Platform {
  cipher: Cipher;
  /** The app's private storage: `documents/` is persistent, and the system may evict `cache/`. */
  fileSystem: FileSystem;
  executeSql: ExecuteSql;
  secureStore: SecureStore;
  sendHttpRequest: SendHttpRequest;
  cloudConfig: CloudConfig;
  requestAuthorization: RequestAuthorization;
  pickers: Pickers;
  sharing: Sharing;
  createPreview: CreatePreview;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  display: Display;
  PdfView: ComponentType<PdfViewProps>;
}
