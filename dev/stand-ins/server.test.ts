import { expect, it } from 'vitest';

import { FIXED_ACCESS_TOKEN } from './account-registry';
import { startStandIns } from './server';
import { createTemporaryDirectory } from '../../test/support/local-fixture';

const headers = {
  Authorization: `Bearer ${FIXED_ACCESS_TOKEN}`,
  'Content-Type': 'application/octet-stream',
  'Dropbox-API-Arg': '{"path":"/a"}',
};

it('keeps its files across a restart', async () => {
  const options = { port: 0, dataDirectory: createTemporaryDirectory() };
  const firstRun = await startStandIns(options);
  await fetch(`${firstRun.baseUrl}/dropbox/2/files/upload`, {
    method: 'POST',
    headers,
    body: 'abc',
  });
  await firstRun.stopServer();

  const secondRun = await startStandIns(options);
  const content = await (
    await fetch(`${secondRun.baseUrl}/dropbox/2/files/download`, { headers })
  ).text();
  await secondRun.stopServer();
  expect(content).toBe('abc');
});
