import type { ComponentType } from 'react';

import type { Cipher } from './cipher';
import type { CloudAddresses, Http, SignIn } from './cloud';
import type { Clock, Display, Lifecycle, Network, Secrets, Sql } from './device';
import type { Pickers, PreviewMaker, Sharing } from './exchange';
import type { Files } from './files';

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

/** Everything that differs between a phone, a browser and Node. An entry point hands one in. */
export interface Platform {
  cipher: Cipher;
  /** The app's private storage: `documents/` lasts, and the system may empty `cache/`. */
  files: Files;
  sql: Sql;
  secrets: Secrets;
  http: Http;
  cloud: CloudAddresses;
  signIn: SignIn;
  pickers: Pickers;
  sharing: Sharing;
  makePreview: PreviewMaker;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  display: Display;
  PdfView: ComponentType<PdfViewProps>;
}
