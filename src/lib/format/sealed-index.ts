import { concatBytes, MIB, utf8 } from '../bytes';
import { AppError } from '../errors';
import { IV_BYTES, openBox } from './box';
import type { Engine } from './engine';
import { toIndex } from './index-guard';
import type { MasterKey } from './master-key';
import type { Entry, Index } from '../tree/entry';

/** Readers reject a larger index, so writers must never produce one. */
export const MAX_INDEX_BYTES = 128 * MIB;

/** The lower limit for imports leaves headroom for renames, deletes and merges. */
export const MAX_INDEX_BYTES_ON_IMPORT = 96 * MIB;

const ENTRIES_PER_SLICE = 1000;

/** Entries are immutable, so an edit serializes only the slices in which an entry was replaced. */
const slicesByFirstEntry = new WeakMap<Entry, { entries: readonly Entry[]; json: Uint8Array }>();

/** Rejects with `vault-full` if the result would exceed `maxBytes`. */
export async function sealIndex(
  { cipher, clock }: Engine,
  key: MasterKey,
  index: Index,
  maxBytes = MAX_INDEX_BYTES,
): Promise<Uint8Array> {
  const iv = cipher.getRandomBytes(IV_BYTES);
  const encryptor = cipher.createEncryptor(key.borrow(), iv);
  const parts = [iv];
  for (const json of serializeIndex(index)) {
    parts.push(await encryptor.update(json));
    await clock.yieldIfBusy();
  }
  const sealed = concatBytes([...parts, await encryptor.finalize()]);
  if (sealed.length > maxBytes) throw new AppError('vault-full');
  return sealed;
}

/** Returns null if `sealed` fails authentication or does not hold a valid index. */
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

/** Yields the UTF-8 JSON of the index in slices, so a large index does not block the thread. */
function* serializeIndex({ entries, ...otherFields }: Index): Generator<Uint8Array> {
  yield utf8(`${JSON.stringify(otherFields).slice(0, -1)},"entries":[`);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_SLICE) {
    if (start > 0) yield utf8(',');
    yield serializeSlice(entries.slice(start, start + ENTRIES_PER_SLICE));
  }
  yield utf8(']}');
}

/** Returns the JSON array elements of `entries`, without the enclosing brackets. */
function serializeSlice(entries: readonly Entry[]): Uint8Array {
  const [firstEntry] = entries;
  const cached = firstEntry && slicesByFirstEntry.get(firstEntry);
  if (
    cached?.entries.length === entries.length &&
    entries.every((entry, index) => entry === cached.entries[index])
  )
    return cached.json;
  const json = utf8(JSON.stringify(entries).slice(1, -1));
  if (firstEntry) slicesByFirstEntry.set(firstEntry, { entries, json });
  return json;
}
