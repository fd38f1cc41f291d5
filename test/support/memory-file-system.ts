import { concatBytes } from '../../src/lib/bytes';
import { AppError } from '../../src/lib/errors';
import { splitPath } from '../../src/lib/file-io';
import type { FileSystem, FileWriter } from '../../src/platform/files';

interface MemoryFile {
  chunks: Uint8Array[];
  size: number;
}

/** An in-memory volume with a capacity limit. It outlives the app process that mounts it. */
export class MemoryVolume {
  capacityBytes = Infinity;
  private filesByPath = new Map<string, MemoryFile>();
  private directoryPaths = new Set(['']);

  listFilePaths(prefix = ''): string[] {
    return [...this.filesByPath.keys()].filter((path) => path.startsWith(prefix)).sort();
  }

  getUsedBytes(): number {
    return [...this.filesByPath.values()].reduce((sum, { size }) => sum + size, 0);
  }

  readFile(path: string): Uint8Array {
    const file = this.requireFile(path);
    if (file.chunks.length !== 1) file.chunks = [concatBytes(file.chunks)];
    return file.chunks[0] ?? new Uint8Array(0);
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.createDirectory(splitPath(path).parentPath);
    this.filesByPath.set(path, { chunks: [bytes], size: bytes.length });
  }

  deletePath(path: string): void {
    const isAffected = (other: string): boolean => other === path || other.startsWith(`${path}/`);
    for (const other of this.listFilePaths(path).filter(isAffected)) this.filesByPath.delete(other);
    for (const other of [...this.directoryPaths].filter(isAffected))
      this.directoryPaths.delete(other);
  }

  cloneVolume(): MemoryVolume {
    const clone = new MemoryVolume();
    clone.directoryPaths = new Set(this.directoryPaths);
    for (const path of this.listFilePaths()) clone.writeFile(path, this.readFile(path));
    return clone;
  }

  /** `beforeWrite` is awaited before each mutation, so a test can fail or suspend it. */
  mountFileSystem(beforeWrite: () => Promise<void> = () => Promise.resolve()): FileSystem {
    const openWriter = async (path: string, existingFile?: MemoryFile): Promise<FileWriter> => {
      await beforeWrite();
      const file = this.placeFile(path, existingFile ?? { chunks: [], size: 0 });
      return {
        write: async (bytes) => {
          if (Buffer.isBuffer(bytes)) throw new TypeError('Expo native modules reject a Buffer');
          await beforeWrite();
          if (
            this.capacityBytes < Infinity &&
            this.getUsedBytes() + bytes.length > this.capacityBytes
          )
            throw new AppError('device-full');
          file.chunks.push(bytes.slice());
          file.size += bytes.length;
        },
        close: () => Promise.resolve(),
      };
    };

    return {
      listEntries: async (path) =>
        [...this.directoryPaths, ...this.filesByPath.keys()]
          .filter((other) => other !== '' && splitPath(other).parentPath === path)
          .map((other) => ({
            name: splitPath(other).name,
            kind: this.filesByPath.has(other) ? 'file' : 'directory',
          })),
      getStats: async (path) => {
        const file = this.filesByPath.get(path);
        if (file) return { kind: 'file', size: file.size, modifiedAt: null };
        return this.directoryPaths.has(path)
          ? { kind: 'directory', size: 0, modifiedAt: null }
          : null;
      },
      openFile: async (path) => {
        const bytes = this.readFile(path);
        return {
          size: bytes.length,
          read: async (offset, length) => bytes.slice(offset, offset + length),
          close: () => Promise.resolve(),
        };
      },
      createFile: (path) => openWriter(path),
      openForAppend: (path) => openWriter(path, this.filesByPath.get(path)),
      createDirectory: (path) => beforeWrite().then(() => this.createDirectory(path)),
      deletePath: (path) => beforeWrite().then(() => this.deletePath(path)),
      // As on a phone, the target is deleted in a separate step before the rename.
      moveFile: async (sourcePath, targetPath) => {
        await beforeWrite();
        const file = this.requireFile(sourcePath);
        this.filesByPath.delete(targetPath);
        await beforeWrite();
        this.placeFile(targetPath, file);
        this.filesByPath.delete(sourcePath);
      },
      getUri: async (path) => `memory:${path}`,
    };
  }

  private createDirectory(path: string): void {
    if (this.directoryPaths.has(path)) return;
    this.createDirectory(splitPath(path).parentPath);
    this.directoryPaths.add(path);
  }

  private placeFile(path: string, file: MemoryFile): MemoryFile {
    if (!this.directoryPaths.has(splitPath(path).parentPath)) throw new AppError('not-found');
    this.filesByPath.set(path, file);
    return file;
  }

  private requireFile(path: string): MemoryFile {
    const file = this.filesByPath.get(path);
    if (!file) throw new AppError('not-found');
    return file;
  }
}
