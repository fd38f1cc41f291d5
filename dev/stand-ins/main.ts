import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_STAND_IN_PORT } from '../stand-in-config';
import { startStandIns } from './server';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { host: { type: 'string' }, 'app-redirect-url': { type: 'string' } },
  });
  const standIns = await startStandIns({
    host: values.host,
    port: DEFAULT_STAND_IN_PORT,
    dataDirectory: resolve('.dev-data'),
    appRedirectUrl: values['app-redirect-url'],
  });
  console.log(`The stand-ins and the backend are listening on ${standIns.baseUrl}`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void standIns.stopServer());
}

void main();
