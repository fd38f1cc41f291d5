import type { Directory, FileSystem } from '../../platform/files';
import { AppError } from '../errors';
import { readFileBytes, writeFileBytes } from '../file-io';
import { DATA_DIRECTORY, HEADER_FILE, INDEX_FILE, isIndexCopy, parseBlobName } from './layout';
import type { Engine } from '../format/engine';
import { createHeader, MAX_HEADER_BYTES, parseHeader, unwrapKey } from '../format/header';
import type { MasterKey } from '../format/master-key';
import { MAX_INDEX_BYTES, openIndex, sealIndex } from '../format/sealed-index';
import { EMPTY_INDEX, type Index } from '../tree/entry';
import { merge } from '../tree/merge';

/** Writes an empty vault. The header is written last, so a directory that has one is complete. */
export async function createVaultDirectory(
  engine: Engine,
  directory: FileSystem,
  password: string,
  createdAt: number,
): Promise<MasterKey> {
  const { bytes, key } = await createHeader(engine.cipher, password, createdAt);
  await directory.createDirectory(DATA_DIRECTORY);
  await writeFileBytes(directory, INDEX_FILE, await sealIndex(engine, key, EMPTY_INDEX));
  await writeFileBytes(directory, HEADER_FILE, bytes);
  return key;
}

/** Returns the stored header bytes. Rejects with `not-a-vault` if they are missing or invalid. */
export async function readHeader(directory: Directory): Promise<Uint8Array> {
  const bytes = await readFileBytes(directory, HEADER_FILE, MAX_HEADER_BYTES);
  if (!bytes) throw new AppError('not-a-vault');
  parseHeader(bytes);
  return bytes;
}

export async function readMasterKey(
  { cipher }: Engine,
  directory: Directory,
  password: string,
): Promise<MasterKey> {
  return unwrapKey(cipher, parseHeader(await readHeader(directory)), password);
}

export interface IndexFile {
  name: string;
  /** Null if the file exceeds `MAX_INDEX_BYTES`, in which case it is not read. */
  sealed: Uint8Array | null;
}

export async function readIndexFiles(directory: Directory): Promise<IndexFile[]> {
  const copies = (await directory.listEntries('')).filter(isIndexCopy);
  return Promise.all(
    copies.map(async ({ name }) => ({
      name,
      sealed: await readFileBytes(directory, name, MAX_INDEX_BYTES),
    })),
  );
}

/** Merges the `files` that authenticate. `index` is null if none does. */
export async function mergeIndexFiles(
  engine: Engine,
  key: MasterKey,
  files: readonly IndexFile[],
): Promise<{ index: Index | null; damagedNames: string[] }> {
  let index: Index | null = null;
  const damagedNames: string[] = [];
  for (const { name, sealed } of files) {
    const copy = sealed && (await openIndex(engine, key, sealed));
    await engine.clock.yieldIfBusy();
    if (copy) index = index ? merge(index, copy) : merge(copy);
    else damagedNames.push(name);
  }
  return { index, damagedNames };
}

export async function listBlobNames(directory: Directory): Promise<string[]> {
  return (await directory.listEntries(DATA_DIRECTORY)).flatMap(
    ({ name }) => parseBlobName(name) ?? [],
  );
}
