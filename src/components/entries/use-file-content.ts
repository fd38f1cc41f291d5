import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { type AsyncValue, useAsyncValue } from '../../hooks/use-async-value';
import { useServices } from '../../hooks/use-services';
import { hasErrorKind } from '../../lib/errors';
import type { ReadOptions, ReadStage } from '../../services/files/blob-reader';

export interface FileContent<T> extends AsyncValue<T> {
  /** A store, so that progress re-renders only the component that displays it. */
  progress: StoreApi<{ bytesDone: number; stage: ReadStage }>;
  allowCellular: () => void;
}

/** Runs `readContent`, which must be memoized, and retries it when a missing connection returns. */
export function useFileContent<T>(
  readContent: (options: ReadOptions) => Promise<T>,
): FileContent<T> {
  const { connectivity } = useServices();
  const [allowsCellular, setAllowsCellular] = useState(false);
  const [progress] = useState<FileContent<T>['progress']>(() =>
    createStore(() => ({ bytesDone: 0, stage: 'decrypting' })),
  );

  const content = useAsyncValue(
    useCallback(
      (signal) =>
        readContent({
          signal,
          allowsCellular,
          onProgress: (bytesDone, stage) => progress.setState({ bytesDone, stage }),
        }),
      [readContent, allowsCellular, progress],
    ),
  );

  const { error, reloadValue } = content;
  useEffect(() => {
    if (hasErrorKind(error, 'file-offline', 'needs-wifi'))
      return connectivity.store.subscribe(reloadValue);
  }, [connectivity, error, reloadValue]);

  return { ...content, progress, allowCellular: () => setAllowsCellular(true) };
}
