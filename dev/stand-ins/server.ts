import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import cors from 'cors';
import express from 'express';

import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';
import type { ProviderId } from '../../src/lib/providers/provider';
import { getBackendUrl, STAND_IN_CLIENT_ID } from '../stand-in-config';
import { AccountRegistry } from './account-registry';
import { sendErrorResponse } from './api-support';
import { createStandInBackend } from './backend';
import { createControlRouter } from './control';
import { createDriveRouter } from './drive/router';
import { createDropboxRouter } from './dropbox/router';
import { createOAuthRouter, STAND_IN_CLIENT_SECRET } from './oauth';

interface StandInOptions {
  /** 0 selects a free port. */
  port: number;
  dataDirectory: string;
  /** Defaults to the return page of the dev page's sign-in frame. */
  appRedirectUrl?: string;
}

export interface StandIns {
  baseUrl: string;
  server: Server;
  registries: Record<ProviderId, AccountRegistry>;
  stopServer(): Promise<void>;
}

const LOOPBACK_ORIGIN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1)(:\d+)?$/;

/** Serves both providers, the real backend and the stand-in backend on one loopback port. */
export async function startStandIns({
  port,
  dataDirectory,
  appRedirectUrl,
}: StandInOptions): Promise<StandIns> {
  const gdrive = new AccountRegistry(join(dataDirectory, 'gdrive'));
  const dropbox = new AccountRegistry(join(dataDirectory, 'dropbox'));
  const app = express().set('etag', false);
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const backendUrl = getBackendUrl(baseUrl, 'real');

  app.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: '*', maxAge: 7200 }));
  app.use((request, response, next) => {
    if (request.method !== 'GET') {
      response.once('finish', () =>
        (request.originalUrl.startsWith('/gdrive') ? gdrive : dropbox).scheduleSave(),
      );
    }
    next();
  });

  app.use(
    '/gdrive/oauth',
    createOAuthRouter(gdrive, {
      providerName: 'Drive',
      offlineParam: 'access_type',
      redirectUri: `${backendUrl}/oauth/gdrive/callback`,
    }),
  );
  app.use(
    '/dropbox/oauth',
    createOAuthRouter(dropbox, {
      providerName: 'Dropbox',
      offlineParam: 'token_access_type',
      redirectUri: `${backendUrl}/oauth/dropbox/callback`,
    }),
  );
  app.use('/gdrive', createDriveRouter(gdrive));
  app.use('/dropbox', createDropboxRouter(dropbox));
  app.use(
    '/backend',
    createRealBackend(baseUrl, appRedirectUrl ?? `${baseUrl}/control/oauth-return`),
  );
  app.use('/stand-in-backend', createStandInBackend());
  app.use('/control', createControlRouter({ gdrive, dropbox }));
  app.use(sendErrorResponse);

  return {
    baseUrl,
    server,
    registries: { gdrive, dropbox },
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
      gdrive.saveSnapshot();
      dropbox.saveSnapshot();
    },
  };
}

function createRealBackend(baseUrl: string, appRedirectUrl: string): express.Express {
  return createApp(
    parseConfig({
      PUBLIC_URL: getBackendUrl(baseUrl, 'real'),
      APP_REDIRECT_URL: appRedirectUrl,
      MAX_REQUESTS_PER_MINUTE: '10000',
      GOOGLE_CLIENT_ID: STAND_IN_CLIENT_ID,
      GOOGLE_CLIENT_SECRET: STAND_IN_CLIENT_SECRET,
      GOOGLE_TOKEN_URL: `${baseUrl}/gdrive/oauth/token`,
      DROPBOX_CLIENT_ID: STAND_IN_CLIENT_ID,
      DROPBOX_CLIENT_SECRET: STAND_IN_CLIENT_SECRET,
      DROPBOX_TOKEN_URL: `${baseUrl}/dropbox/oauth/token`,
    }),
  );
}
