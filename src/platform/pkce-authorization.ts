import { AuthRequest } from 'expo-auth-session';

import type { RequestAuthorization } from './cloud';
import { AppError } from '../lib/errors';

/**
 * `openBrowser` resolves to the URL that the backend redirected to, or null if the user closed it.
 * `AuthRequest.promptAsync` cannot be used, because it waits for `redirectUri` itself.
 */
export function createPkceAuthorizer(
  openBrowser: (url: string) => Promise<string | null>,
): RequestAuthorization {
  return async ({ authorizeUrl, ...config }) => {
    const request = new AuthRequest(config);
    const returnUrl = await openBrowser(
      await request.makeAuthUrlAsync({ authorizationEndpoint: authorizeUrl }),
    );
    if (returnUrl === null) return null;

    const result = request.parseReturnUrl(returnUrl);
    if (result.type === 'error' && result.error?.code === 'access_denied') return null;
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier)
      throw new AppError('sign-in-failed');
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  };
}
