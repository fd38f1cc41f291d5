import { randomUUID } from 'node:crypto';

import { getPartialPath, joinPath, splitPath, writeOrDeleteFile } from '../../src/lib/file-io';
import { generateBlobName } from '../../src/lib/format/file-key';
import type { TaskOptions } from '../../src/lib/task';
import { dateOf, type FileEntry, type NewFile } from '../../src/lib/tree/entry';
import { decryptFile, encryptFile, verifyFile } from '../../src/lib/vault/contents';
import { nodeEngine } from '../node/engine';
import { createNodeFileSystem } from '../node/file-system';

/** The work on one file, as plain data that can be posted to a worker thread. */
export type FileOperation = { vaultPath: string } & (
  | {
      type: 'encrypt';
      sourcePath: string;
      name: string;
      modifiedAt: number | null;
      parentId: string | null;
    }
  | { type: 'extract'; file: FileEntry; outputPath: string; path: string }
  | { type: 'verify'; file: FileEntry }
);

/** Resolves to the new entry for an `encrypt` operation, and to null for the others. */
export async function runFileOperation(
  operation: FileOperation,
  options: TaskOptions,
): Promise<NewFile | null> {
  const vaultDirectory = createNodeFileSystem(operation.vaultPath);
  if (operation.type === 'encrypt') {
    const { sourcePath, name, modifiedAt, parentId } = operation;
    const file = {
      name,
      modifiedAt,
      mime: null,
      openFile: () => createNodeFileSystem('.').openFile(sourcePath),
    };
    return encryptFile(
      nodeEngine,
      vaultDirectory,
      { file, parentId },
      generateBlobName(nodeEngine.cipher),
      options,
    );
  }
  if (operation.type === 'extract') await extractFile(operation, options);
  else await verifyFile(nodeEngine, vaultDirectory, operation.file, options);
  return null;
}

/** The file gets its final name only after every tag has been verified. */
async function extractFile(
  { vaultPath, file, outputPath, path }: FileOperation & { type: 'extract' },
  options: TaskOptions,
): Promise<void> {
  const outputDirectory = createNodeFileSystem(outputPath);
  const partialPath = joinPath(
    splitPath(path).parentPath,
    getPartialPath(`.tuckaway-${randomUUID()}`),
  );
  await writeOrDeleteFile(
    outputDirectory,
    partialPath,
    (sink) => decryptFile(nodeEngine, createNodeFileSystem(vaultPath), file, sink, options),
    Date.parse(dateOf(file)),
  );
  try {
    await outputDirectory.moveFile(partialPath, path);
  } catch (error) {
    await outputDirectory.deletePath(partialPath);
    throw error;
  }
}
