import express, { type ErrorRequestHandler, type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import * as z from 'zod';

import type { ServerConfig } from './config';
import { HttpError } from './http-error';
import { createOAuthRouter } from './oauth-routes';

const bodyParserErrorSchema = z.object({ status: z.number().min(400).max(499) });

/** The stateless OAuth backend. It holds the client secrets, and never receives vault data. */
export function createApp(config: ServerConfig): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  app.use(
    rateLimit({
      windowMs: 60_000,
      limit: config.maxRequestsPerMinute,
      message: { error: 'too_many_requests' },
      // The validation warnings can include the client's IP address.
      validate: false,
    }),
  );
  app.use('/oauth', express.json({ limit: '8kb' }), createOAuthRouter(config));
  app.use(() => {
    throw new HttpError(404, 'not_found');
  });
  app.use(handleError);
  return app;
}

/** Replaces Express's default handler, which logs error messages that can quote the request body. */
const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { status, code } = toHttpError(error);
  if (status >= 500) console.error(`Request failed: status=${status} code=${code}`);
  response.status(status).json({ error: code });
};

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) return new HttpError(400, 'invalid_request');
  const { data } = bodyParserErrorSchema.safeParse(error);
  return data
    ? new HttpError(data.status, 'invalid_request')
    : new HttpError(500, 'internal_error');
}
