import { concatBytes, MIB, utf8 } from '../bytes';
import { AppError } from '../errors';
import { IV_BYTES, openBox } from './box';
import type { Engine } from './engine';
import { toIndex } from './index-guard';
import type { MasterKey } from './master-key';
import type { Index } from '../tree/entry';

/** Readers refuse a longer index, so none is ever written. */
export const MAX_INDEX_BYTES = 128 * MIB;

/** Imports stop here, which leaves room for renames, deletes and merges. */
export const MAX_INDEX_BYTES_ON_IMPORT = 96 * MIB;

const ENTRIES_PER_SLICE = 1000;

/** Rejects with `vault-full` if the result would be longer than `limit`. */
export async function sealIndex(
  { cipher, clock }: Engine,
  key: MasterKey,
  index: Index,
  limit = MAX_INDEX_BYTES,
): Promise<Uint8Array> {
  const iv = cipher.getRandomBytes(IV_BYTES);
  const encryptor = cipher.createEncryptor(key.borrow(), iv);
  const parts = [iv];
  for (const slice of jsonSlices(index)) {
    parts.push(await encryptor.update(utf8(slice)));
    await clock.yieldIfBusy();
  }
  const sealed = concatBytes([...parts, await encryptor.finalize()]);
  if (sealed.length > limit) throw new AppError('vault-full');
  return sealed;
}

/** Gives null if the bytes are damaged, or were sealed under another key. */
export async function openIndex(
  { cipher, clock }: Engine,
  key: MasterKey,
  sealed: Uint8Array,
): Promise<Index | null> {
  const plaintext = await openBox(cipher, key.borrow(), sealed);
  if (!plaintext) return null;
  const json = cipher.decodeUtf8(plaintext);
  cipher.releaseBuffer(plaintext);
  await clock.yieldIfBusy();
  try {
    return toIndex(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The index's JSON in pieces, so that a large one doesn't hold the thread. */
function* jsonSlices({ entries, ...rest }: Index): Generator<string> {
  yield `${JSON.stringify(rest).slice(0, -1)},"entries":[`;
  for (let start = 0; start < entries.length; start += ENTRIES_PER_SLICE) {
    if (start > 0) yield ',';
    yield JSON.stringify(entries.slice(start, start + ENTRIES_PER_SLICE)).slice(1, -1);
  }
  yield ']}';
}
