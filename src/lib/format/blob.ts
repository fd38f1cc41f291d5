import type { Opener, Sealer } from '../../platform/cipher';
import type { ByteSink, ByteSource } from '../../platform/files';
import { MIB } from '../bytes';
import { AppError, type ErrorKind } from '../errors';
import { stopIfCancelled, type Task } from '../task';
import { BOX_OVERHEAD, IV_BYTES, TAG_BYTES } from './box';
import type { Engine } from './engine';
import { WriteBehind } from './write-behind';

// A file of up to 64 MiB is one sealed box. A larger one is its chunk size and then a box for each
// chunk, bound to the chunk's number so that storage cannot reorder them.

const MAX_SINGLE_BOX = 64 * MIB;
const CHUNK_BYTES = 4 * MIB;
const PREFIX_BYTES = 4;

/** How much goes through the cipher at once, whatever the size of the box. */
const SLICE_BYTES = MIB;

export function blobLength(size: number): number {
  if (size <= MAX_SINGLE_BOX) return size + BOX_OVERHEAD;
  return PREFIX_BYTES + size + Math.ceil(size / CHUNK_BYTES) * BOX_OVERHEAD;
}

/** Rejects with `source-changed` unless `plain` holds exactly as many bytes as it says. */
export function sealBlob(
  engine: Engine,
  key: Uint8Array,
  plain: ByteSource,
  sink: ByteSink,
  task: Task = {},
): Promise<void> {
  const { output, pass } = pipe(engine, plain, sink, task, 'source-changed');
  return output.around(async () => {
    if (plain.size > MAX_SINGLE_BOX) await output.write(bigEndian(CHUNK_BYTES, PREFIX_BYTES));
    for (const { length, associatedData } of boxes(plain.size)) {
      const iv = engine.cipher.randomBytes(IV_BYTES);
      const sealer = engine.cipher.sealer(key, iv, associatedData);
      await output.write(iv);
      await pass(length, sealer);
      await output.write(await sealer.finish());
    }
    if ((await plain.read(plain.size, 1)).length > 0) throw new AppError('source-changed');
  });
}

/**
 * Decrypts the blob of a file of `size` bytes, or rejects with `damaged`. What `sink` receives is
 * unproven until this resolves, and must not be shown or handed on before then.
 */
export async function openBlob(
  engine: Engine,
  key: Uint8Array,
  size: number,
  blob: ByteSource,
  sink: ByteSink,
  task: Task = {},
): Promise<void> {
  if (blob.size !== blobLength(size)) throw new AppError('damaged');
  const { output, take, pass } = pipe(engine, blob, sink, task, 'damaged');
  await output.around(async () => {
    if (size > MAX_SINGLE_BOX) {
      const prefix = await take(PREFIX_BYTES);
      const chunkSize = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
      if (chunkSize !== CHUNK_BYTES) throw new AppError('damaged');
    }
    for (const { length, associatedData } of boxes(size)) {
      const opener = engine.cipher.opener(key, await take(IV_BYTES), associatedData);
      await pass(length, opener);
      const rest = await opener.finish(await take(TAG_BYTES));
      if (!rest) throw new AppError('damaged');
      stopIfCancelled(task.signal);
      await output.write(rest);
    }
  });
}

function* boxes(size: number): Generator<{ length: number; associatedData?: Uint8Array }> {
  if (size <= MAX_SINGLE_BOX) {
    yield { length: size };
    return;
  }
  for (let number = 0; number * CHUNK_BYTES < size; number++) {
    const length = Math.min(CHUNK_BYTES, size - number * CHUNK_BYTES);
    yield { length, associatedData: bigEndian(number, 8) };
  }
}

function bigEndian(value: number, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  new DataView(bytes.buffer).setUint32(length - 4, value);
  return bytes;
}

interface Pipe {
  output: WriteBehind;
  /** Gives exactly the source's next `length` bytes. */
  take: (length: number, scratch?: Uint8Array) => Promise<Uint8Array>;
  /** Sends the source's next `length` bytes through a cipher to the output. */
  pass: (length: number, through: Sealer | Opener) => Promise<void>;
}

function pipe(
  { cipher, clock }: Engine,
  source: ByteSource,
  sink: ByteSink,
  { signal, onProgress }: Task,
  ifShort: ErrorKind,
): Pipe {
  const output = new WriteBehind(cipher, sink, 2 * SLICE_BYTES);
  let offset = 0;
  let passed = 0;

  const take: Pipe['take'] = async (length, scratch) => {
    const bytes = await source.read(offset, length, scratch);
    if (bytes.length !== length) throw new AppError(ifShort);
    offset += length;
    return bytes;
  };

  const pass: Pipe['pass'] = async (length, through) => {
    const scratch = new Uint8Array(Math.min(length, SLICE_BYTES));
    for (const end = passed + length; passed < end;) {
      await clock.breathe();
      const slice = await take(Math.min(end - passed, SLICE_BYTES), scratch);
      const result = await through.update(slice);
      stopIfCancelled(signal);
      await output.write(result);
      passed += slice.length;
      onProgress?.(passed);
    }
    cipher.discard(scratch);
  };

  return { output, take, pass };
}
