import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expo-cli';
import { DEFAULT_STAND_IN_HOST } from '../dev/stand-in-config';

// Starts the stand-ins with the backend, and Metro. If either exits, the other is stopped.

const { phone: isForPhone, host } = parseArgs({
  options: { phone: { type: 'boolean' }, host: { type: 'string', default: DEFAULT_STAND_IN_HOST } },
}).values;
if (!isIPv4(host)) throw new Error(`--host must be an IPv4 address, but is "${host}"`);

const standInArgs = isForPhone ? `--host ${host} --app-redirect-url tuckaway://oauth` : '';
const projectArgs = isForPhone ? 'dev/phone --dev-client' : 'dev --web';
const networkArg = host === DEFAULT_STAND_IN_HOST ? '--localhost' : '--lan';

const { result } = concurrently(
  [
    { name: 'stand-ins', command: `tsx dev/stand-ins/main.ts ${standInArgs}` },
    {
      name: 'app',
      command: `expo start ${projectArgs} ${networkArg} --port 8081`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_STAND_IN_HOST: host, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
console.log('Tuckaway is starting at http://localhost:8081. Ctrl-C stops it.');

result.catch(() => {
  process.exitCode = 1;
});
