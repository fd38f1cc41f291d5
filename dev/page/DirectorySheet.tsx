import { type ReactElement, useCallback, useState } from 'react';

import { useAsyncValue } from '../../src/hooks/use-async-value';
import { joinPath, splitPath } from '../../src/lib/file-io';
import { scopeDirectory } from '../../src/lib/subdirectory';
import type { DirectoryEntry } from '../../src/platform/files';
import type { PickedDirectory } from '../../src/platform/pickers';
import { createHandleFileSystem, sharedStorage } from '../browser/file-system';
import { downloadFile, openFileDialog, saveBrowserFile } from '../browser/pickers';

declare function showDirectoryPicker(options: {
  mode: 'readwrite';
}): Promise<FileSystemDirectoryHandle>;

/** Stands in for the system's directory picker. */
export function DirectorySheet({
  onClose,
}: {
  onClose: (directory: PickedDirectory | null) => void;
}): ReactElement {
  const [path, setPath] = useState('');
  const { value: entries = [] } = useAsyncValue(
    useCallback(() => sharedStorage.listEntries(path), [path]),
  );

  function openEntry({ name, kind }: DirectoryEntry): void {
    if (kind === 'directory') setPath(joinPath(path, name));
    else void downloadFile(sharedStorage, joinPath(path, name));
  }

  async function copyFromComputer(): Promise<void> {
    const files = await openFileDialog({ webkitdirectory: true });
    for (const file of files)
      await saveBrowserFile(file, sharedStorage, joinPath(path, file.webkitRelativePath));
    setPath(joinPath(path, files[0]?.webkitRelativePath.split('/')[0] ?? ''));
  }

  async function pickOnComputer(): Promise<void> {
    const handle = await showDirectoryPicker({ mode: 'readwrite' }).catch(() => null);
    if (handle)
      onClose({ ...createHandleFileSystem(() => Promise.resolve(handle)), name: handle.name });
  }

  return (
    <div className="dev-sheet" role="dialog" aria-label="System folder picker">
      <h2>Phone storage /{path}</h2>
      <ul>
        {path !== '' && (
          <li>
            <button onClick={() => setPath(splitPath(path).parentPath)}>Up one folder</button>
          </li>
        )}
        {entries.map((entry) => (
          <li key={entry.name}>
            <button onClick={() => openEntry(entry)}>
              {entry.kind === 'directory' ? `${entry.name}/` : entry.name}
            </button>
          </li>
        ))}
      </ul>
      <button
        onClick={() =>
          onClose({
            ...scopeDirectory(sharedStorage, path),
            name: splitPath(path).name || 'Phone storage',
          })
        }
      >
        Use this folder
      </button>
      <button onClick={() => void copyFromComputer()}>Copy a folder here from this computer</button>
      <button onClick={() => void pickOnComputer()}>Use a folder on this computer</button>
      <button onClick={() => onClose(null)}>Close picker</button>
    </div>
  );
}
