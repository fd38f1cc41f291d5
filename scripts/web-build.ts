import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express from 'express';

import { EXPORT_ARGS, runExpo } from './expo-cli';
import { startStandIns } from '../dev/stand-ins/server';

// These ports differ from those of `npm run dev`, so both can run at the same time.
export const WEB_BUILD_PORT = 8181;
export const WEB_BUILD_STAND_IN_PORT = 8190;

/** Serves a production build of the dev entry with empty stand-ins. Returns the stop function. */
export async function serveWebBuild(): Promise<() => Promise<void>> {
  runExpo('dev', [...EXPORT_ARGS, '--platform', 'web'], {
    EXPO_PUBLIC_STAND_IN_PORT: String(WEB_BUILD_STAND_IN_PORT),
  });
  const dataDirectory = mkdtempSync(join(tmpdir(), 'tuckaway-web-build-'));
  const standIns = await startStandIns({ port: WEB_BUILD_STAND_IN_PORT, dataDirectory });
  const server = express().use(express.static('dev/dist')).listen(WEB_BUILD_PORT, '127.0.0.1');
  await once(server, 'listening');

  return async () => {
    server.close().closeAllConnections();
    await standIns.stopServer();
    rmSync(dataDirectory, { recursive: true });
  };
}
