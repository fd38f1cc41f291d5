import type * as z from 'zod/mini';

import type { HttpResponse } from '../../platform/cloud';
import { AppError } from '../errors';
import { raceWithSignal, runWithTimeout, sleep, throwIfAborted } from '../task';
import type { AccessTokenSource, ProviderPlatform } from './provider';

const MAX_ATTEMPTS = 5;
const INITIAL_BACKOFF_MS = 500;
const MAX_RETRY_AFTER_MS = 10 * 60_000;

// Timeouts double with each attempt, so a part eventually completes on a very slow connection.
const METADATA_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface ApiRequest {
  url: string;
  method: string;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  /** True if the request or its response carries file content. */
  isTransfer?: boolean;
}

export type SendRequest = (request: ApiRequest) => Promise<HttpResponse>;

/** A failure that `runWithRetries` retries. The request may still have taken effect. */
export class RetryableError extends AppError {}

/** Pauses all requests of the account, for the `Retry-After` of `response` if it has one. */
export class RateLimitError extends RetryableError {
  readonly retryAfterMs: number;

  constructor(response?: HttpResponse) {
    super('provider-busy');
    const seconds = Number(response?.headers.get('Retry-After'));
    this.retryAfterMs = seconds > 0 ? Math.min(seconds * 1000, MAX_RETRY_AFTER_MS) : 0;
  }
}

/** Authorization, timeouts and retries for the requests of one provider account. */
export class ApiClient {
  /** The monotonic time before which no request may be sent. */
  private pausedUntil = 0;

  constructor(
    private readonly platform: ProviderPlatform,
    private readonly tokens: AccessTokenSource,
  ) {}

  /** Runs `attempt` again, with exponential backoff, each time it throws a `RetryableError`. */
  async runWithRetries<T>(
    signal: AbortSignal | undefined,
    attempt: (sendRequest: SendRequest, attemptIndex: number) => Promise<T>,
  ): Promise<T> {
    const { clock } = this.platform;
    for (let attemptIndex = 0; ; attemptIndex++) {
      try {
        return await attempt(
          (request) => this.sendAuthorizedRequest(request, attemptIndex, signal),
          attemptIndex,
        );
      } catch (error) {
        if (!(error instanceof RetryableError)) throw error;
        const backoffMs = INITIAL_BACKOFF_MS * 2 ** attemptIndex * (1 + Math.random() / 2);
        if (error instanceof RateLimitError) {
          const resumeAt = clock.getMonotonicTime() + (error.retryAfterMs || backoffMs);
          this.pausedUntil = Math.max(this.pausedUntil, resumeAt);
        }
        if (attemptIndex + 1 === MAX_ATTEMPTS) throw new AppError(error.kind, { cause: error });
        await sleep(clock, backoffMs, signal);
      }
    }
  }

  /** A body that does not match `schema` was truncated or came from a proxy, so it is retryable. */
  parseJson<Schema extends z.ZodMiniType>(response: HttpResponse, schema: Schema): z.infer<Schema> {
    try {
      return schema.parse(JSON.parse(this.decodeBody(response)));
    } catch (cause) {
      throw new RetryableError('provider-busy', { cause });
    }
  }

  decodeBody(response: HttpResponse): string {
    return this.platform.cipher.decodeUtf8(response.body);
  }

  private async sendAuthorizedRequest(
    request: ApiRequest,
    attemptIndex: number,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    await this.waitWhilePaused(signal);
    const timeoutMs =
      (request.isTransfer ? TRANSFER_TIMEOUT_MS : METADATA_TIMEOUT_MS) * 2 ** attemptIndex;
    const accessToken = await this.tokens.getAccessToken();
    let response = await this.sendWithToken(request, accessToken, timeoutMs, signal);
    if (response.status === 401) {
      const refreshedToken = await raceWithSignal(
        this.tokens.refreshAccessToken(accessToken),
        signal,
      );
      response = await this.sendWithToken(request, refreshedToken, timeoutMs, signal);
    }
    if (response.status === 401) throw new AppError('relink');
    if (response.status === 429 || response.status === 503) throw new RateLimitError(response);
    if (response.status === 408 || response.status >= 500)
      throw new RetryableError('provider-busy');
    return response;
  }

  private async sendWithToken(
    { url, method, headers, body }: ApiRequest,
    accessToken: string,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    const { clock, sendHttpRequest } = this.platform;
    throwIfAborted(signal);
    try {
      return await runWithTimeout(clock, { timeoutMs, signal }, (requestSignal) =>
        sendHttpRequest(url, {
          method,
          headers: { ...headers, Authorization: `Bearer ${accessToken}` },
          body,
          signal: requestSignal,
        }),
      );
    } catch (cause) {
      throwIfAborted(signal);
      throw new RetryableError('offline', { cause });
    }
  }

  private async waitWhilePaused(signal?: AbortSignal): Promise<void> {
    const { clock } = this.platform;
    while (clock.getMonotonicTime() < this.pausedUntil) {
      await sleep(clock, this.pausedUntil - clock.getMonotonicTime(), signal);
    }
  }
}
