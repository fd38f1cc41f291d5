import { useCallback, useState } from 'react';

import { type FileContent, useFileContent } from '../../components/entries/use-file-content';
import { addAbortListener } from '../../lib/task';
import type { FileEntry } from '../../lib/tree/entry';
import type { Vault } from '../../services/vault';

export interface FileProps {
  vault: Vault;
  file: FileEntry;
}

/** Decrypts the file to a temporary file, which is deleted when the calling component unmounts. */
export function usePlaintextUri({ vault, file }: FileProps): FileContent<string> {
  // A sync replaces the entry object but never its content, so the first object is kept.
  const [initialFile] = useState(file);
  return useFileContent(
    useCallback(
      async (options) => {
        const { uri, deleteFile } = await vault.plaintextFiles.createFile(initialFile, options);
        // The microtask runs after all unmount effects, so a player has released the file by then.
        addAbortListener(options.signal, () => queueMicrotask(() => void deleteFile()));
        return uri;
      },
      [vault, initialFile],
    ),
  );
}
