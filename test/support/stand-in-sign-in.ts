import { createHash, randomBytes } from 'node:crypto';

import type { RequestAuthorization } from '../../src/platform/cloud';

/** Submits the stand-in's sign-in form as `email`, and follows the redirect through the backend. */
export function createStandInAuthorizer(getEmail: () => string): RequestAuthorization {
  return async ({ authorizeUrl, clientId, redirectUri, scopes, extraParams }) => {
    const codeVerifier = randomBytes(48).toString('base64url');
    const query = new URLSearchParams({
      ...extraParams,
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: scopes.join(' '),
      state: 'test-state',
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    });
    const response = await fetch(`${authorizeUrl}?${query.toString()}`, {
      method: 'POST',
      body: new URLSearchParams({ email: getEmail() }),
    });
    const code = new URL(response.url).searchParams.get('code');
    return code === null ? null : { code, codeVerifier };
  };
}
