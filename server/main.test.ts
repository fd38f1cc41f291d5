import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { buildSingleFile } from '../scripts/single-file';
import { createTemporaryDirectory } from '../test/support/local-fixture';

const VALID_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'https://auth.example.test\r',
  DROPBOX_CLIENT_ID: 'id',
  DROPBOX_CLIENT_SECRET: 'secret',
};

async function buildServer() {
  const serverPath = join(createTemporaryDirectory(), 'server.mjs');
  await buildSingleFile('server/main.ts', serverPath);
  return serverPath;
}

it('runs as a single file outside the checkout', async () => {
  const child = spawn(process.execPath, [await buildServer()], { env: VALID_ENVIRONMENT });
  onTestFinished(() => child.kill());
  const [port] = /\d+/.exec(String(await once(child.stdout, 'data')));
  expect(await (await fetch(`http://127.0.0.1:${port}/health`)).json()).toEqual({ status: 'ok' });
});

it.each([
  [{ PUBLIC_URL: '' }, 'PUBLIC_URL: must be an absolute URL'],
  [
    { PUBLIC_URL: 'http://auth.example.test' },
    'PUBLIC_URL: must use https unless its host is loopback',
  ],
  [
    { DROPBOX_CLIENT_SECRET: '' },
    'DROPBOX_CLIENT_ID and DROPBOX_CLIENT_SECRET must be set together',
  ],
])('refuses to start with %j', async (overrides, expectedMessage) => {
  const result = spawnSync(process.execPath, [await buildServer()], {
    env: { ...VALID_ENVIRONMENT, ...overrides },
    encoding: 'utf8',
  });
  expect(result).toMatchObject({
    status: 1,
    stderr: `The server cannot start.\n${expectedMessage}\n`,
  });
});
