import * as z from 'zod';

import type { OAuthClient } from './config';
import { HttpError } from './http-error';

/** Shorter than the app's 15-second timeout, so the app receives a 503 instead of timing out. */
const TIMEOUT_MS = 12_000;

const successSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.number().optional(),
  scope: z.string().optional(),
});

const rejectedGrantSchema = z.object({ error: z.literal('invalid_grant') });

interface TokenResponse {
  accessToken: string;
  refreshToken?: string;
  expiresIn?: number;
  scope?: string;
}

/** Rejects with status 401 if the provider refuses `grant`, and with 503 on any other failure. */
export async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
): Promise<TokenResponse> {
  const body = await postGrant(client, grant).catch(() => null);
  if (rejectedGrantSchema.safeParse(body).success) throw new HttpError(401, 'invalid_grant');
  const { data } = successSchema.safeParse(body);
  if (!data) throw new HttpError(503, 'provider_unavailable');
  return {
    accessToken: data.access_token,
    refreshToken: data.refresh_token,
    expiresIn: data.expires_in,
    scope: data.scope,
  };
}

async function postGrant(
  { clientId, clientSecret, tokenUrl }: OAuthClient,
  grant: Record<string, string>,
): Promise<unknown> {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ ...grant, client_id: clientId, client_secret: clientSecret }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return response.json();
}
