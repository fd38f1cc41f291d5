import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expo-cli';

// Starts the stand-ins with the backend, and Metro. If either exits, the other is stopped.

const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });

const standInArgs = values.phone ? '--app-redirect-url tuckaway://oauth' : '';
const expoArgs = values.phone ? 'dev/phone --dev-client' : 'dev --web';

const { result } = concurrently(
  [
    { name: 'stand-ins', command: `tsx dev/stand-ins/main.ts ${standInArgs}` },
    {
      name: 'app',
      command: `expo start ${expoArgs} --localhost --port 8081`,
      env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
console.log('Tuckaway is starting at http://localhost:8081. Ctrl-C stops it.');

result.catch(() => {
  process.exitCode = 1;
});
