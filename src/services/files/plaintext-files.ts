import mime from 'mime';
import { v4 as uuid } from 'uuid';

import type { BlobReader, ReadOptions } from './blob-reader';
import { ignoreError } from '../../lib/errors';
import { joinPath, writeOrDeleteFile } from '../../lib/file-io';
import type { FileEntry } from '../../lib/tree/entry';
import { decryptFile } from '../../lib/vault/contents';
import { PLAINTEXT_ROOT } from '../paths';
import type { VaultContext } from '../vault/context';

export interface PlaintextFile {
  path: string;
  uri: string;
  /** Never rejects. A file that is not deleted here is deleted at the next lock or launch. */
  deleteFile: () => Promise<void>;
}

/** Temporary decrypted files in the cache, for viewers and the share sheet. */
export class PlaintextFiles {
  private readonly rootPath: string;

  constructor(
    private readonly context: VaultContext,
    private readonly blobReader: BlobReader,
  ) {
    this.rootPath = joinPath(PLAINTEXT_ROOT, context.vaultId);
  }

  /** `fileName` defaults to a neutral name. iOS players select a decoder by its extension. */
  async createFile(
    file: FileEntry,
    options: ReadOptions,
    fileName = getNeutralName(file),
  ): Promise<PlaintextFile> {
    const { platform } = this.context;
    const { fileSystem } = platform;
    // Paths are never reused, because native image caches are keyed by path.
    const directoryPath = joinPath(this.rootPath, uuid());
    const path = joinPath(directoryPath, fileName);
    const deleteFile = (): Promise<void> => fileSystem.deletePath(directoryPath).catch(ignoreError);
    try {
      return await this.blobReader.runWithBlob(file, options, async (directory, taskOptions) => {
        await fileSystem.createDirectory(directoryPath);
        await writeOrDeleteFile(fileSystem, path, (sink) =>
          decryptFile(platform, directory, file, sink, taskOptions),
        );
        return { path, uri: await fileSystem.getUri(path, file.mime), deleteFile };
      });
    } catch (error) {
      await deleteFile();
      throw error;
    }
  }

  deleteAllFiles(): Promise<void> {
    return this.context.platform.fileSystem.deletePath(this.rootPath);
  }
}

/** Prefers the file's own extension, since the canonical ones (mpga, qt) are unknown to players. */
function getNeutralName(file: FileEntry): string {
  const ownExtension = /\.([a-z\d]{1,8})$/i.exec(file.name)?.[1];
  const extension =
    ownExtension && mime.getType(ownExtension) ? ownExtension : mime.getExtension(file.mime);
  return `file.${extension ?? 'bin'}`;
}
