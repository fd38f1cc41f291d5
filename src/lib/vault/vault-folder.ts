import type { Files, Folder } from '../../platform/files';
import { AppError } from '../errors';
import { readUpTo, writeBytes } from '../file-io';
import type { Engine } from '../format/engine';
import { createHeader, MAX_HEADER_BYTES, parseHeader, unwrapKey } from '../format/header';
import type { MasterKey } from '../format/master-key';
import { MAX_INDEX_BYTES, openIndex, sealIndex } from '../format/sealed-index';
import { EMPTY_INDEX, type Index } from '../tree/entry';
import { merge } from '../tree/merge';
import { blobNameOf, DATA_FOLDER, HEADER_FILE, INDEX_FILE, isIndexCopy } from './layout';

/** Writes an empty vault. The header comes last, so that a folder with one is complete. */
export async function createVaultFolder(
  engine: Engine,
  folder: Files,
  password: string,
  now: number,
): Promise<MasterKey> {
  const { bytes, key } = await createHeader(engine.cipher, password, now);
  await folder.makeFolder(DATA_FOLDER);
  await writeBytes(folder, INDEX_FILE, await sealIndex(engine, key, EMPTY_INDEX));
  await writeBytes(folder, HEADER_FILE, bytes);
  return key;
}

/** The header as it is stored. Rejects with `not-a-vault` unless it is one that we can use. */
export async function readHeader(folder: Folder): Promise<Uint8Array> {
  const bytes = await readUpTo(folder, HEADER_FILE, MAX_HEADER_BYTES);
  if (!bytes) throw new AppError('not-a-vault');
  parseHeader(bytes);
  return bytes;
}

export async function readKey(
  { cipher }: Engine,
  folder: Folder,
  password: string,
): Promise<MasterKey> {
  return unwrapKey(cipher, parseHeader(await readHeader(folder)), password);
}

export interface IndexFile {
  name: string;
  /** Null for a file that is too large to be an index, which is not read. */
  sealed: Uint8Array | null;
}

export async function readIndexFiles(folder: Folder): Promise<IndexFile[]> {
  const copies = (await folder.list('')).filter(isIndexCopy);
  return Promise.all(
    copies.map(async ({ name }) => ({
      name,
      sealed: await readUpTo(folder, name, MAX_INDEX_BYTES),
    })),
  );
}

/** Merges the copies that open, and names the others. The index is null if none opens. */
export async function mergeIndexFiles(
  engine: Engine,
  key: MasterKey,
  files: readonly IndexFile[],
): Promise<{ index: Index | null; damaged: string[] }> {
  let index: Index | null = null;
  const damaged: string[] = [];
  for (const { name, sealed } of files) {
    const copy = sealed && (await openIndex(engine, key, sealed));
    await engine.clock.breathe();
    if (copy) index = index ? merge(index, copy) : merge(copy);
    else damaged.push(name);
  }
  return { index, damaged };
}

export async function listBlobs(folder: Folder): Promise<string[]> {
  return (await folder.list(DATA_FOLDER)).flatMap(({ name }) => blobNameOf(name) ?? []);
}
