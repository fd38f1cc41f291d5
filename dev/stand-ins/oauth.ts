import { createHash } from 'node:crypto';

import express, { Router } from 'express';
import * as z from 'zod';

import { STAND_IN_CLIENT_ID } from '../stand-in-config';
import { type Account, generateId } from './account';
import type { AccountRegistry } from './account-registry';
import { ErrorResponse } from './api-support';
import { renderSignInPage } from './sign-in-page';

export const STAND_IN_CLIENT_SECRET = 'not-a-real-secret';

interface OAuthOptions {
  providerName: string;
  redirectUri: string;
  /** The query parameter that must be `offline` for a refresh token to be issued. */
  offlineParam: 'access_type' | 'token_access_type';
}

const authorizationSchema = z.looseObject({
  client_id: z.literal(STAND_IN_CLIENT_ID),
  response_type: z.literal('code'),
  code_challenge_method: z.literal('S256'),
  code_challenge: z.string(),
  redirect_uri: z.string(),
  scope: z.string(),
  state: z.string(),
});

const loginSchema = z.object({ email: z.string().trim().toLowerCase().endsWith('.test') });

type Authorization = z.infer<typeof authorizationSchema>;
type TokenForm = Partial<Record<string, string>>;

/** The authorization and token endpoints of a provider, with PKCE verification. */
export function createOAuthRouter(
  registry: AccountRegistry,
  { providerName, redirectUri, offlineParam }: OAuthOptions,
): Router {
  const grantsByCode = new Map<string, { account: Account; authorization: Authorization }>();
  const invalidGrantError = new ErrorResponse(400, {
    error: 'invalid_grant',
    error_description: 'The grant is invalid or revoked.',
  });

  function parseAuthorization(query: unknown): Authorization {
    const { data } = authorizationSchema.safeParse(query);
    if (data?.redirect_uri !== redirectUri)
      throw new ErrorResponse(400, 'Invalid authorization request');
    return data;
  }

  function exchangeCode({ code = '', code_verifier = '', redirect_uri }: TokenForm): object {
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    if (grant?.authorization.code_challenge !== challenge || redirect_uri !== redirectUri)
      throw invalidGrantError;
    const { account, authorization } = grant;
    const refreshToken =
      authorization[offlineParam] === 'offline' ? issueToken(account.refreshTokens) : undefined;
    return {
      access_token: issueToken(account.accessTokens),
      refresh_token: refreshToken,
      scope: authorization.scope,
    };
  }

  function refreshAccessToken({ refresh_token = '' }: TokenForm): object {
    const account = registry
      .listAccounts()
      .find(({ refreshTokens }) => refreshTokens.has(refresh_token));
    if (!account) throw invalidGrantError;
    return { access_token: issueToken(account.accessTokens) };
  }

  const router = Router().use(express.urlencoded());

  router.get('/authorize', (request, response) => {
    parseAuthorization(request.query);
    response.send(renderSignInPage(providerName));
  });

  router.post('/authorize', (request, response) => {
    const authorization = parseAuthorization(request.query);
    const params = new URLSearchParams({ state: authorization.state });
    const { data: login } = loginSchema.safeParse(request.body);
    if (login) {
      const code = generateId();
      grantsByCode.set(code, { account: registry.getOrCreateAccount(login.email), authorization });
      params.set('code', code);
    } else {
      params.set('error', 'access_denied');
    }
    response.redirect(303, `${redirectUri}?${params.toString()}`);
  });

  router.post('/token', (request, response) => {
    const form = request.body as TokenForm;
    if (form.client_id !== STAND_IN_CLIENT_ID || form.client_secret !== STAND_IN_CLIENT_SECRET) {
      throw new ErrorResponse(401, { error: 'invalid_client' });
    }
    const tokens =
      form.grant_type === 'refresh_token' ? refreshAccessToken(form) : exchangeCode(form);
    response.json({ token_type: 'Bearer', expires_in: 3600, ...tokens });
  });

  return router;
}

function issueToken(validTokens: Set<string>): string {
  const token = `token-${generateId()}`;
  validTokens.add(token);
  return token;
}
