import { AppError, catchNotFound } from '../../src/lib/errors';
import { splitPath } from '../../src/lib/file-io';
import type { DirectoryEntry, FileReader, FileSystem, FileWriter } from '../../src/platform/files';

/** `move` is Chromium's addition to the File System API. */
type MovableFileHandle = FileSystemFileHandle & {
  move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function translateErrors<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    const { name } = cause as DOMException;
    if (name === 'NotFoundError' || name === 'TypeMismatchError')
      throw new AppError('not-found', { cause });
    throw name === 'QuotaExceededError' ? new AppError('device-full', { cause }) : cause;
  }
}

export function createHandleFileSystem(
  getRoot: () => Promise<FileSystemDirectoryHandle>,
): FileSystem {
  const getDirectory = (path: string, create = false): Promise<FileSystemDirectoryHandle> =>
    translateErrors(async () => {
      let directory = await getRoot();
      for (const name of path.split('/').filter(Boolean))
        directory = await directory.getDirectoryHandle(name, { create });
      return directory;
    });

  const getFileHandle = (path: string, create = false): Promise<FileSystemFileHandle> =>
    translateErrors(async () =>
      (await getDirectory(splitPath(path).parentPath)).getFileHandle(splitPath(path).name, {
        create,
      }),
    );

  const getFile = (path: string): Promise<File> =>
    translateErrors(async () => (await getFileHandle(path)).getFile());

  return {
    async listEntries(path) {
      const directory = await getDirectory(path).catch(catchNotFound(null));
      const entries: DirectoryEntry[] = [];
      for await (const { name, kind } of directory?.values() ?? []) entries.push({ name, kind });
      return entries;
    },
    async getStats(path) {
      const file = path === '' ? null : await getFile(path).catch(catchNotFound(null));
      if (file) return { kind: 'file', size: file.size, modifiedAt: file.lastModified };
      return getDirectory(path).then(
        () => ({ kind: 'directory', size: 0, modifiedAt: null }),
        catchNotFound(null),
      );
    },
    openFile: async (path) => createBlobReader(await getFile(path)),
    createFile: async (path) => openWriter(await getFileHandle(path, true), false),
    openForAppend: async (path) => openWriter(await getFileHandle(path, true), true),
    async createDirectory(path) {
      await getDirectory(path, true);
    },
    async moveFile(sourcePath, targetPath) {
      const { parentPath, name } = splitPath(targetPath);
      await ((await getFileHandle(sourcePath)) as MovableFileHandle).move(
        await getDirectory(parentPath),
        name,
      );
    },
    deletePath(path) {
      const { parentPath, name } = splitPath(path);
      return translateErrors(async () =>
        (await getDirectory(parentPath)).removeEntry(name, { recursive: true }),
      ).catch(catchNotFound(undefined));
    },
    getUri: async (path, mime) =>
      URL.createObjectURL(new Blob([await getFile(path)], { type: mime })),
  };
}

export function createBlobReader(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(
        await translateErrors(() => blob.slice(offset, offset + length).arrayBuffer()),
      ),
    close: () => Promise.resolve(),
  };
}

async function openWriter(handle: FileSystemFileHandle, isAppending: boolean): Promise<FileWriter> {
  const stream = await handle.createWritable({ keepExistingData: isAppending });
  if (isAppending) await stream.seek((await handle.getFile()).size);
  const writer = stream.getWriter();
  return {
    write: (bytes) => translateErrors(() => writer.write(bytes)),
    close: () => translateErrors(() => writer.ready.then(() => writer.close())),
  };
}

function createPrivateFileSystem(name: string): FileSystem {
  const root = navigator.storage
    .getDirectory()
    .then((directory) => directory.getDirectoryHandle(name, { create: true }));
  return createHandleFileSystem(() => root);
}

/** The app's own storage, in the origin's private file system. */
export const appStorage = createPrivateFileSystem('app');

/** Stands in for the phone's shared storage, which the directory picker browses. */
export const sharedStorage = createPrivateFileSystem('shared');
