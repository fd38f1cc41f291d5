import type { CloudConfig } from '../cloud';

/** Expo inlines each `EXPO_PUBLIC_` variable at build time, so it must be named in full. */
export function readCloudConfig(): CloudConfig {
  return {
    backendUrl: parseVariable(process.env.EXPO_PUBLIC_BACKEND_URL)?.replace(/\/+$/, '') ?? null,
    gdrive: {
      clientId: parseVariable(process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID),
      authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      apiUrl: 'https://www.googleapis.com',
    },
    dropbox: {
      clientId: parseVariable(process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID),
      authorizeUrl: 'https://www.dropbox.com/oauth2/authorize',
      apiUrl: 'https://api.dropboxapi.com',
      contentUrl: 'https://content.dropboxapi.com',
    },
  };
}

function parseVariable(value: unknown): string | null {
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : null;
}
