import { getSystemErrorMap } from 'node:util';

import prettyBytes from 'pretty-bytes';

import type { BatchFailure, BatchOptions } from '../src/lib/vault/batch';

/** Prevents `text` from injecting terminal escape sequences or line breaks. */
export function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, '\ufffd');
}

export function reportError(error: unknown, name?: string): void {
  const { errno, path, message } = error as NodeJS.ErrnoException;
  const [, reason = message] = getSystemErrorMap().get(errno ?? 0) ?? [];
  console.error(
    replaceControlCharacters(['tuckaway', name ?? path, reason].filter(Boolean).join(': ')),
  );
  process.exitCode = 1;
}

export function reportFailures(failures: readonly BatchFailure[]): void {
  for (const { name, error } of failures) reportError(error, name);
}

/** Runs `operation` with a signal that SIGINT aborts, and a progress bar if stderr is a TTY. */
export async function runWithProgressBar<T>(
  operation: (options: BatchOptions) => Promise<T>,
): Promise<T> {
  const interrupt = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(name, () => interrupt.abort());
  if (!process.stderr.isTTY)
    return operation({ signal: interrupt.signal, onProgress: () => undefined });

  const { default: progress } = await import('cli-progress');
  const bar = new progress.SingleBar(
    { format: '{bar} {percentage}%  {detail}', barsize: 30, clearOnComplete: true },
    progress.Presets.shades_classic,
  );
  bar.start(1, 0, { detail: '' });
  try {
    return await operation({
      signal: interrupt.signal,
      onProgress({ filesDone, filesTotal, bytesDone, bytesTotal }) {
        const detail = `${filesDone}/${filesTotal} files, ${prettyBytes(bytesTotal)}`;
        bar.update(bytesDone / Math.max(bytesTotal, 1), { detail });
      },
    });
  } finally {
    bar.stop();
  }
}
