import * as z from 'zod';

export interface OAuthClient {
  clientId: string;
  clientSecret: string;
  tokenUrl: string;
}

export interface ServerConfig {
  port: number;
  /** The server's own base URL without a trailing slash, as registered with the providers. */
  publicUrl: string;
  /** The only URL that the callback route redirects to. */
  appRedirectUrl: string;
  trustedProxyCount: number;
  maxRequestsPerMinute: number;
  /** Keyed by the `:provider` route parameter. */
  clients: Map<string, OAuthClient>;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const secureUrl = z
  .url({ abort: true, error: 'must be an absolute URL' })
  .refine(
    (url) => url.startsWith('https://') || LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
    'must use https unless its host is loopback',
  );

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: secureUrl,
  APP_REDIRECT_URL: z.url().default('tuckaway://oauth'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(60),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_TOKEN_URL: secureUrl.default('https://oauth2.googleapis.com/token'),
  DROPBOX_CLIENT_ID: z.string().optional(),
  DROPBOX_CLIENT_SECRET: z.string().optional(),
  DROPBOX_TOKEN_URL: secureUrl.default('https://api.dropboxapi.com/oauth2/token'),
});

const VARIABLE_PREFIXES = { gdrive: 'GOOGLE', dropbox: 'DROPBOX' } as const;

/** Throws an error that names each invalid variable of `environment`, and never its value. */
export function parseConfig(environment: Partial<Record<string, string>>): ServerConfig {
  // Values from an env file can have a trailing CR or space, and an empty value means unset.
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const result = environmentSchema.safeParse(
    Object.fromEntries(trimmedEntries.filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new Error(
      result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  const variables = result.data;

  const clients = new Map<string, OAuthClient>();
  for (const [providerId, prefix] of Object.entries(VARIABLE_PREFIXES)) {
    const clientId = variables[`${prefix}_CLIENT_ID`];
    const clientSecret = variables[`${prefix}_CLIENT_SECRET`];
    if (clientId && clientSecret) {
      clients.set(providerId, {
        clientId,
        clientSecret,
        tokenUrl: variables[`${prefix}_TOKEN_URL`],
      });
    } else if (clientId ?? clientSecret) {
      throw new Error(`${prefix}_CLIENT_ID and ${prefix}_CLIENT_SECRET must be set together`);
    }
  }
  if (clients.size === 0) throw new Error('GOOGLE_CLIENT_ID or DROPBOX_CLIENT_ID must be set');

  return {
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    appRedirectUrl: variables.APP_REDIRECT_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    clients,
  };
}
