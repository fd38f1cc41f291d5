import type { ByteSink, ByteSource } from '../../platform/files';
import { MIB } from '../bytes';
import { AppError } from '../errors';
import type { TaskOptions } from '../task';
import { BOX_OVERHEAD, IV_BYTES, TAG_BYTES } from './box';
import { CipherPipeline } from './cipher-pipeline';
import type { Engine } from './engine';

// A file of up to 64 MiB is one sealed box. A larger file is a chunk size prefix followed by one
// box per chunk, with the chunk index as associated data so that storage cannot reorder them.

const MAX_SINGLE_BOX_BYTES = 64 * MIB;
const CHUNK_BYTES = 4 * MIB;
const PREFIX_BYTES = 4;
const CHUNK_INDEX_BYTES = 8;

export function getBlobLength(fileSize: number): number {
  if (fileSize <= MAX_SINGLE_BOX_BYTES) return fileSize + BOX_OVERHEAD;
  return PREFIX_BYTES + fileSize + Math.ceil(fileSize / CHUNK_BYTES) * BOX_OVERHEAD;
}

/** Rejects with `source-changed` unless `plaintext` yields exactly `plaintext.size` bytes. */
export async function encryptBlob(
  engine: Engine,
  key: Uint8Array,
  plaintext: ByteSource,
  sink: ByteSink,
  options: TaskOptions = {},
): Promise<void> {
  const pipeline = new CipherPipeline(engine, plaintext, sink, options, 'source-changed');
  try {
    if (plaintext.size > MAX_SINGLE_BOX_BYTES)
      await pipeline.writeBytes(encodeBigEndian(CHUNK_BYTES, PREFIX_BYTES));
    for (const { length, associatedData } of iterateBoxes(plaintext.size)) {
      const iv = engine.cipher.getRandomBytes(IV_BYTES);
      const encryptor = engine.cipher.createEncryptor(key, iv, associatedData);
      await pipeline.writeBytes(iv);
      await pipeline.transformBytes(length, encryptor);
      await pipeline.writeBytes(await encryptor.finalize());
    }
    const trailingBytes = await plaintext.read(plaintext.size, 1);
    if (trailingBytes.length > 0) throw new AppError('source-changed');
  } finally {
    await pipeline.close();
  }
}

/**
 * Decrypts the blob of a file of `fileSize` bytes, or rejects with `damaged`. The bytes written to
 * `sink` are unauthenticated until this resolves, and must not be displayed or shared before then.
 */
export async function decryptBlob(
  engine: Engine,
  key: Uint8Array,
  fileSize: number,
  blob: ByteSource,
  sink: ByteSink,
  options: TaskOptions = {},
): Promise<void> {
  if (blob.size !== getBlobLength(fileSize)) throw new AppError('damaged');
  const pipeline = new CipherPipeline(engine, blob, sink, options, 'damaged');
  try {
    if (fileSize > MAX_SINGLE_BOX_BYTES) {
      const prefix = await pipeline.readBytes(PREFIX_BYTES);
      const chunkSize = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
      if (chunkSize !== CHUNK_BYTES) throw new AppError('damaged');
    }
    for (const { length, associatedData } of iterateBoxes(fileSize)) {
      const iv = await pipeline.readBytes(IV_BYTES);
      const decryptor = engine.cipher.createDecryptor(key, iv, associatedData);
      await pipeline.transformBytes(length, decryptor);
      const remainder = await decryptor.finalize(await pipeline.readBytes(TAG_BYTES));
      if (!remainder) throw new AppError('damaged');
      await pipeline.writeBytes(remainder);
    }
  } finally {
    await pipeline.close();
  }
}

function* iterateBoxes(
  fileSize: number,
): Generator<{ length: number; associatedData?: Uint8Array }> {
  if (fileSize <= MAX_SINGLE_BOX_BYTES) {
    yield { length: fileSize };
    return;
  }
  for (let chunkIndex = 0; chunkIndex * CHUNK_BYTES < fileSize; chunkIndex++) {
    const length = Math.min(CHUNK_BYTES, fileSize - chunkIndex * CHUNK_BYTES);
    yield { length, associatedData: encodeBigEndian(chunkIndex, CHUNK_INDEX_BYTES) };
  }
}

function encodeBigEndian(value: number, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  new DataView(bytes.buffer).setUint32(byteCount - 4, value);
  return bytes;
}
