import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isMedia } from '../lib/tree/category';
import { type Entry, isFile } from '../lib/tree/entry';
import type { Vault } from '../services/vault';

/** Loads the preview of `entry` while the calling component is mounted. */
export function usePreviewUri({ previews, record }: Vault, entry: Entry): string | null {
  const [loaded, setLoaded] = useState(() => ({
    entryId: entry.id,
    uri: previews.getCachedUri(entry.id),
  }));
  const uri = loaded.entryId === entry.id ? loaded.uri : null;
  const needsPreview = uri === null && isMedia(entry);
  // A preview that was unavailable is requested again after each sync.
  const lastSyncAt = useStore(record.store, (ref) => (needsPreview ? ref.lastSyncAt : null));

  useEffect(() => {
    if (!needsPreview || !isFile(entry)) return;
    const controller = new AbortController();
    void previews.loadPreviewUri(entry, controller.signal).then((loadedUri) => {
      if (loadedUri && !controller.signal.aborted) setLoaded({ entryId: entry.id, uri: loadedUri });
    });
    return () => controller.abort();
  }, [previews, entry, needsPreview, lastSyncAt]);
  return uri;
}
