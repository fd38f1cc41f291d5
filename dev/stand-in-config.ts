import type { CloudConfig } from '../src/platform/cloud';

export const DEFAULT_STAND_IN_HOST = '127.0.0.1';
export const DEFAULT_STAND_IN_PORT = 8090;

/** Offered on the sign-in pages. Any other address that ends in `.test` creates an account. */
export const TEST_LOGINS = ['personal@example.test', 'work@example.test'] as const;

export const STAND_IN_CLIENT_ID = 'tuckaway-dev';

/** `real` is the Express backend. The other modes select a behavior of the stand-in backend. */
export const BACKEND_MODES = ['real', 'fixed', '401', '503', 'slow'] as const;

export type BackendMode = (typeof BACKEND_MODES)[number];

export function getStandInUrl(): string {
  const host = String(process.env.EXPO_PUBLIC_STAND_IN_HOST ?? DEFAULT_STAND_IN_HOST);
  return `http://${host}:${process.env.EXPO_PUBLIC_STAND_IN_PORT ?? DEFAULT_STAND_IN_PORT}`;
}

export function getBackendUrl(baseUrl: string, mode: BackendMode): string {
  return mode === 'real' ? `${baseUrl}/backend` : `${baseUrl}/stand-in-backend/${mode}`;
}

export function getStandInCloudConfig(baseUrl: string): CloudConfig {
  const clientId = STAND_IN_CLIENT_ID;
  return {
    backendUrl: getBackendUrl(baseUrl, 'real'),
    gdrive: {
      clientId,
      authorizeUrl: `${baseUrl}/gdrive/oauth/authorize`,
      apiUrl: `${baseUrl}/gdrive`,
    },
    dropbox: {
      clientId,
      authorizeUrl: `${baseUrl}/dropbox/oauth/authorize`,
      apiUrl: `${baseUrl}/dropbox`,
      contentUrl: `${baseUrl}/dropbox`,
    },
  };
}
