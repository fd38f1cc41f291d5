import express, { Router } from 'express';

import type { Account, AccountFaults } from './account';
import type { AccountRegistry } from './account-registry';
import type { ProviderId } from '../../src/lib/providers/provider';

export interface AccountSummary {
  providerId: string;
  email: string;
  faults: AccountFaults;
  files: { path: string; size: number }[];
}

/** The sign-in frame of the dev page ends here, and posts its URL to the page that embeds it. */
const OAUTH_RETURN_PAGE = `<!doctype html><title>Signed in</title><script>parent.postMessage(location.href, '*')</script>`;

/** The API behind the dev panel and the browser tests. */
export function createControlRouter(registries: Record<ProviderId, AccountRegistry>): Router {
  const router = Router().use(express.json());

  const getAccount = ({ providerId, email }: { providerId: string; email: string }): Account =>
    registries[providerId as ProviderId].getOrCreateAccount(email);

  router.get('/oauth-return', (_request, response) => {
    response.send(OAUTH_RETURN_PAGE);
  });

  router.get('/accounts', (_request, response) => {
    response.json(
      Object.entries(registries).flatMap(([providerId, registry]) =>
        registry.listAccounts().map((account) => summarizeAccount(providerId, account)),
      ),
    );
  });

  router.post('/accounts/:providerId/:email/faults', (request, response) => {
    Object.assign(getAccount(request.params).faults, request.body);
    response.status(204).end();
  });

  router.post('/accounts/:providerId/:email/revoke', (request, response) => {
    getAccount(request.params).revokeTokens();
    response.status(204).end();
  });

  router.post('/accounts/:providerId/:email/expire', (request, response) => {
    getAccount(request.params).accessTokens.clear();
    response.status(204).end();
  });

  return router;
}

function summarizeAccount(providerId: string, account: Account): AccountSummary {
  const files = account
    .listNodes()
    .flatMap((node) =>
      node.content ? { path: account.getPath(node), size: node.content.size } : [],
    );
  return { providerId, email: account.email, faults: account.faults, files };
}
