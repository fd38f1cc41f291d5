import { Router } from 'express';
import * as z from 'zod';

import type { OAuthClient, ServerConfig } from './config';
import { HttpError } from './http-error';
import { requestTokens } from './token-endpoint';

const opaqueValue = z.string().min(1).max(2048);

const callbackSchema = z
  .object({ code: opaqueValue, state: opaqueValue, error: opaqueValue })
  .partial();
// RFC 7636 section 4.1 defines the verifier's alphabet and length.
const exchangeSchema = z.object({
  code: opaqueValue,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
const refreshSchema = z.object({ refreshToken: opaqueValue });

export function createOAuthRouter({ clients, publicUrl, appRedirectUrl }: ServerConfig): Router {
  const router = Router();

  const getClient = (providerId: string): OAuthClient => {
    const client = clients.get(providerId);
    if (!client) throw new HttpError(404, 'unknown_provider');
    return client;
  };

  // A Google client with a secret cannot redirect to a custom scheme, so this route does it.
  router.get('/:provider/callback', (request, response) => {
    getClient(request.params.provider);
    const target = new URL(appRedirectUrl);
    target.search = new URLSearchParams(callbackSchema.parse(request.query)).toString();
    response.redirect(target.href);
  });

  router.post('/:provider/exchange', async (request, response) => {
    const client = getClient(request.params.provider);
    const { code, codeVerifier } = exchangeSchema.parse(request.body);
    const tokens = await requestTokens(client, {
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: `${publicUrl}/oauth/${request.params.provider}/callback`,
    });
    response.json(tokens);
  });

  router.post('/:provider/refresh', async (request, response) => {
    const client = getClient(request.params.provider);
    const { refreshToken } = refreshSchema.parse(request.body);
    const { accessToken, expiresIn } = await requestTokens(client, {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    response.json({ accessToken, expiresIn });
  });

  return router;
}
