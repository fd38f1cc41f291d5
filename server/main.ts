import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import { parseConfig } from './config';

function exitWithError(error: Error): never {
  console.error(`The server cannot start.\n${error.message}`);
  process.exit(1);
}

try {
  const config = parseConfig(process.env);
  const server = createApp(config).listen(config.port, (error) => {
    if (error) exitWithError(error);
    console.log(`Listening on port ${(server.address() as AddressInfo).port}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
} catch (error) {
  exitWithError(error as Error);
}
