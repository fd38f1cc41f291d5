export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: Uint8Array | string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  /** On Android a body that was cut short arrives as if it were complete. */
  body: Uint8Array;
}

/** One request, with no cookies, cache or deadline. It rejects only when no answer came. */
export type Http = (url: string, request: HttpRequest) => Promise<HttpResponse>;

interface ProviderAddresses {
  /** Null in a build that was made without one. */
  clientId: string | null;
  authorizeUrl: string;
  /** An origin, such as `https://www.googleapis.com`. */
  apiUrl: string;
}

export interface CloudAddresses {
  /** The OAuth backend, without a trailing slash. Null in a build that was made without one. */
  backendUrl: string | null;
  gdrive: ProviderAddresses;
  dropbox: ProviderAddresses & { contentUrl: string };
}

export interface SignInRequest {
  authorizeUrl: string;
  clientId: string;
  /** The backend's callback, which forwards to the app. */
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
}

export interface SignInGrant {
  code: string;
  codeVerifier: string;
}

/**
 * Runs the code flow with PKCE in the system's browser. Gives null when the user backs out or
 * declines, and rejects with `sign-in-failed` on any other answer, a wrong `state` included.
 */
export type SignIn = (request: SignInRequest) => Promise<SignInGrant | null>;
