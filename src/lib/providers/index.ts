import { driveProvider } from './drive/provider';
import { dropboxProvider } from './dropbox/provider';
import type { Provider, ProviderId } from './provider';

export const PROVIDERS: Record<ProviderId, Provider> = {
  gdrive: driveProvider,
  dropbox: dropboxProvider,
};
