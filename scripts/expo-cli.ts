import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

/** Stops the Expo CLI from using the network for version checks, telemetry or downloads. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** By default Metro uses a single worker on two cores. */
export const EXPORT_ARGS = ['export', '--max-workers', String(availableParallelism())];

/** Runs the Expo CLI in `projectDirectory`, and returns its standard output. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}
