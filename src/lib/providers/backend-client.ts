import * as z from 'zod/mini';

import type { AuthorizationGrant } from '../../platform/cloud';
import { AppError } from '../errors';
import { runWithTimeout } from '../task';
import type { ProviderId, ProviderPlatform } from './provider';

const TIMEOUT_MS = 15_000;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

const exchangeSchema = z.extend(tokensSchema, { scope: z.optional(z.string()) });
const refreshSchema = z.object({ accessToken: z.string() });

/** The client of the OAuth backend for one provider. */
export class BackendClient {
  constructor(
    private readonly platform: ProviderPlatform,
    private readonly providerId: ProviderId,
  ) {}

  getRedirectUri(): string {
    return this.getRouteUrl('callback');
  }

  exchangeCode(grant: AuthorizationGrant): Promise<z.infer<typeof exchangeSchema>> {
    return this.postJson('exchange', grant, exchangeSchema);
  }

  async refreshAccessToken(refreshToken: string): Promise<string> {
    return (await this.postJson('refresh', { refreshToken }, refreshSchema)).accessToken;
  }

  private getRouteUrl(route: string): string {
    const { backendUrl } = this.platform.cloudConfig;
    if (backendUrl === null) throw new AppError('cloud-not-configured');
    return `${backendUrl}/oauth/${this.providerId}/${route}`;
  }

  /** Rejects with `sign-in-failed` if the grant is refused, or else with `backend-unavailable`. */
  private async postJson<Schema extends z.ZodMiniType>(
    route: string,
    body: object,
    schema: Schema,
  ): Promise<z.infer<Schema>> {
    const { clock, cipher, sendHttpRequest } = this.platform;
    try {
      const response = await runWithTimeout(clock, { timeoutMs: TIMEOUT_MS }, (signal) =>
        sendHttpRequest(this.getRouteUrl(route), {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
          signal,
        }),
      );
      if (response.status === 400 || response.status === 401) throw new AppError('sign-in-failed');
      return schema.parse(JSON.parse(cipher.decodeUtf8(response.body)));
    } catch (cause) {
      throw cause instanceof AppError ? cause : new AppError('backend-unavailable', { cause });
    }
  }
}
