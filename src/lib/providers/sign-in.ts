import type { Platform } from '../../platform';
import type { CloudConfig } from '../../platform/cloud';
import { AppError } from '../errors';
import { BackendClient, type Tokens } from './backend-client';
import type { AccountProfile, Provider, ProviderId, ProviderPlatform } from './provider';

export function isProviderConfigured(cloudConfig: CloudConfig, providerId: ProviderId): boolean {
  return cloudConfig.backendUrl !== null && cloudConfig[providerId].clientId !== null;
}

/** Runs the OAuth flow and identifies the account. Returns null if the user cancels. */
export async function signInToProvider(
  platform: ProviderPlatform & Pick<Platform, 'requestAuthorization'>,
  providerId: ProviderId,
  provider: Provider,
): Promise<{ tokens: Tokens; profile: AccountProfile } | null> {
  const { authorizeUrl, clientId } = platform.cloudConfig[providerId];
  if (clientId === null) throw new AppError('cloud-not-configured');
  const backend = new BackendClient(platform, providerId);
  const grant = await platform.requestAuthorization({
    authorizeUrl,
    clientId,
    redirectUri: backend.getRedirectUri(),
    scopes: provider.scopes,
    extraParams: provider.authorizationParams,
  });
  if (!grant) return null;

  const { scope, ...tokens } = await backend.exchangeCode(grant);
  const grantedScopes = scope?.split(' ') ?? provider.scopes;
  if (!provider.scopes.every((requiredScope) => grantedScopes.includes(requiredScope))) {
    throw new AppError('sign-in-failed', {
      message: 'Tuckaway was not given access to your files. Try again and allow it.',
    });
  }

  const client = provider.createClient(platform, {
    getAccessToken: () => Promise.resolve(tokens.accessToken),
    refreshAccessToken: () => Promise.reject(new AppError('sign-in-failed')),
  });
  return { tokens, profile: await client.getProfile() };
}
