import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import cors from 'cors';
import express from 'express';

import { createApp } from '../../server/app';
import { PROVIDER_IDS, type ProviderId } from '../../src/lib/providers/provider';
import { DEFAULT_STAND_IN_HOST, getBackendUrl, STAND_IN_CLIENT_ID } from '../stand-in-config';
import { AccountRegistry } from './account-registry';
import { sendErrorResponse } from './api-support';
import { createStandInBackend } from './backend';
import { createControlRouter } from './control';
import { createDriveRouter } from './drive/router';
import { createDropboxRouter } from './dropbox/router';
import { createOAuthRouter, STAND_IN_CLIENT_SECRET } from './oauth';

interface StandInOptions {
  /** Defaults to loopback. */
  host?: string;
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

/** Serves both providers, the real backend and the stand-in backend on one port. */
export async function startStandIns({
  host = DEFAULT_STAND_IN_HOST,
  port,
  dataDirectory,
  appRedirectUrl,
}: StandInOptions): Promise<StandIns> {
  const gdrive = new AccountRegistry(join(dataDirectory, 'gdrive'));
  const dropbox = new AccountRegistry(join(dataDirectory, 'dropbox'));
  const app = express().set('etag', false);
  const server = app.listen(port, host);
  await once(server, 'listening');
  const baseUrl = `http://${host}:${(server.address() as AddressInfo).port}`;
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
  const credentials = { clientId: STAND_IN_CLIENT_ID, clientSecret: STAND_IN_CLIENT_SECRET };
  return createApp({
    port: 0,
    publicUrl: getBackendUrl(baseUrl, 'real'),
    appRedirectUrl,
    trustedProxyCount: 0,
    maxRequestsPerMinute: 10_000,
    clients: new Map(
      PROVIDER_IDS.map((id) => [id, { ...credentials, tokenUrl: `${baseUrl}/${id}/oauth/token` }]),
    ),
  });
}
