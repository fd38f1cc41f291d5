import { build } from 'esbuild';

/** Bundles a Node program with its libraries into one file that runs anywhere. */
export async function buildSingleFile(entry: string, outfile: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Node starts sooner when its own modules are required than when they are imported.
    format: 'cjs',
    banner: {
      js: "import { createRequire } from 'node:module';\nconst require = createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
