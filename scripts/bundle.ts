import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import prettyBytes from 'pretty-bytes';

import { EXPORT_ARGS, runExpo } from './expo-cli';

// Builds the Android and iOS Hermes bundles, and fails if either holds code that must not ship.

const OUTPUT_DIRECTORY = 'dist/phone';
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench|cli|server|scripts)\/|\.test\.tsx?$/;

runExpo('.', [
  ...EXPORT_ARGS,
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of ['android', 'ios']) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')) ?? '',
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map has no /src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${prettyBytes(statSync(bundlePath).size)} of bytecode from ${sources.length} modules`,
  );
}
