import { Router } from 'express';

import { FIXED_ACCESS_TOKEN } from './account-registry';

/** The stand-in for the OAuth backend. The first path segment is the `BackendMode`. */
export function createStandInBackend(): Router {
  const router = Router();

  router.post('/fixed/oauth/:provider/exchange', (_request, response) => {
    response.json({ accessToken: FIXED_ACCESS_TOKEN, refreshToken: 'fixed-refresh-token' });
  });
  router.post('/fixed/oauth/:provider/refresh', (_request, response) => {
    response.json({ accessToken: FIXED_ACCESS_TOKEN });
  });
  router.use('/401', (_request, response) => {
    response.status(401).json({ error: 'invalid_grant' });
  });
  router.use('/503', (_request, response) => {
    response.status(503).json({ error: 'provider_unavailable' });
  });
  // Never responds, so the app's own timeout ends the request.
  router.use('/slow', () => undefined);

  return router;
}
