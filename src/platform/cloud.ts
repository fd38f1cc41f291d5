export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: Uint8Array | string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  /** Android resolves a truncated body as complete, so callers must validate its length. */
  body: Uint8Array;
}

/** Sends one request without cookies, caching or a timeout. Rejects only on a network failure. */
export type SendHttpRequest = (url: string, request: HttpRequest) => Promise<HttpResponse>;

interface ProviderConfig {
  /** Null if the build has no OAuth client id for this provider. */
  clientId: string | null;
  authorizeUrl: string;
  /** Base URL without a trailing slash, such as `https://www.googleapis.com`. */
  apiUrl: string;
}

export interface CloudConfig {
  /** Base URL of the OAuth backend without a trailing slash. Null if the build has none. */
  backendUrl: string | null;
  gdrive: ProviderConfig;
  dropbox: ProviderConfig & { contentUrl: string };
}

interface AuthorizationRequest {
  authorizeUrl: string;
  clientId: string;
  /** The backend's callback route, which redirects to the app. */
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

/**
 * Runs the OAuth authorization code flow with PKCE in the system browser. Returns null if the user
 * cancels or denies access. Rejects with `sign-in-failed` on any other error or a `state` mismatch.
 */
export type RequestAuthorization = (
  request: AuthorizationRequest,
) => Promise<AuthorizationGrant | null>;
