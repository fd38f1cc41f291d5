import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { nodeEngine } from '../../../cli/node/engine';
import knownAnswers from '../../../test/fixtures/known-answers.json';
import { flipBit, generateBytes, hashBytes } from '../../../test/support/local-fixture';
import { arbitraryMutation, PROPERTY_OPTIONS } from '../../../test/support/mutations';
import { bytesSource, collectBytes, concatBytes, MIB } from '../bytes';
import { decryptBlob, encryptBlob, getBlobLength } from './blob';

const KEY = Uint8Array.from(Buffer.from(knownAnswers.blobs.fileKeyHex, 'hex'));
const CHUNK_BOX_BYTES = 4 * MIB + 28;

const encrypt = (source, engine = nodeEngine, options) =>
  collectBytes((sink) => encryptBlob(engine, KEY, source, sink, options));
const decrypt = (blob, fileSize) =>
  collectBytes((sink) => decryptBlob(nodeEngine, KEY, fileSize, bytesSource(blob), sink));

describe('encryptBlob', () => {
  it.each(knownAnswers.blobs.cases)(
    'reproduces the known answer for $size bytes',
    async ({ size, blobLength, blobSha256 }) => {
      const plaintext = new Uint8Array(
        Buffer.alloc(
          size,
          Uint8Array.from({ length: 251 }, (_, index) => index),
        ),
      );
      let boxCount = 0;
      const cipher = {
        ...nodeEngine.cipher,
        getRandomBytes: (length) => new Uint8Array(length).fill(++boxCount),
      };
      const blob = await encrypt(bytesSource(plaintext), { ...nodeEngine, cipher });
      expect([getBlobLength(size), hashBytes(blob)]).toEqual([blobLength, blobSha256]);
    },
  );

  it.each([9, 11])('rejects a 10-byte source that reports %i bytes', async (size) => {
    await expect(encrypt({ ...bytesSource(generateBytes(10)), size })).rejects.toMatchObject({
      kind: 'source-changed',
    });
  });

  it('reports the exact size and progress of a source larger than 4 GiB', async () => {
    const size = 2 ** 32 + 1;
    const source = {
      size,
      read: async (offset, length, buffer) =>
        buffer?.subarray(0, length) ?? new Uint8Array(Math.min(length, size - offset)),
    };
    const totals = { written: 0, reported: 0 };
    const write = async ({ length }) => void (totals.written += length);
    await encryptBlob(
      nodeEngine,
      KEY,
      source,
      { write },
      { onProgress: (bytesDone) => (totals.reported = bytesDone) },
    );
    expect(totals).toEqual({ written: 4 + size + 1025 * 28, reported: size });
  });

  it('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(
      encrypt(bytesSource(generateBytes(3 * MIB)), nodeEngine, options),
    ).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('rejects if the last write fails', async () => {
    const write = (bytes) =>
      bytes.length === 16 ? Promise.reject(new Error('EIO')) : Promise.resolve();
    await expect(
      encryptBlob(nodeEngine, KEY, bytesSource(generateBytes(3 * MIB)), { write }),
    ).rejects.toThrow('EIO');
  });
});

describe('decryptBlob', async () => {
  const chunkedSize = 64 * MIB + 1;
  const chunkedBlob = await encrypt(bytesSource(generateBytes(chunkedSize)));
  const getChunk = (index) =>
    chunkedBlob.subarray(4 + index * CHUNK_BOX_BYTES, 4 + (index + 1) * CHUNK_BOX_BYTES);

  it.each([0, 1, MIB, 64 * MIB - 1, 64 * MIB, 64 * MIB + 1])(
    'round-trips %i bytes',
    async (size) => {
      const plaintext = generateBytes(size);
      expect(hashBytes(await decrypt(await encrypt(bytesSource(plaintext)), size))).toBe(
        hashBytes(plaintext),
      );
    },
  );

  it.each([
    ['a flipped bit in the chunk size', () => flipBit(chunkedBlob, 2)],
    ['a flipped bit in an IV', () => flipBit(chunkedBlob, 5)],
    ['a flipped bit in the ciphertext', () => flipBit(chunkedBlob, 50 * MIB)],
    ['a flipped bit in the last tag', () => flipBit(chunkedBlob, -1)],
    [
      'two swapped chunks',
      () =>
        concatBytes([
          chunkedBlob.subarray(0, 4),
          getChunk(1),
          getChunk(0),
          chunkedBlob.subarray(4 + 2 * CHUNK_BOX_BYTES),
        ]),
    ],
    ['a dropped last chunk', () => chunkedBlob.subarray(0, 4 + 16 * CHUNK_BOX_BYTES)],
    ['an appended chunk', () => concatBytes([chunkedBlob, getChunk(0)])],
  ])('reports %s as damaged', async (_description, damageBlob) => {
    await expect(decrypt(damageBlob(), chunkedSize)).rejects.toMatchObject({ kind: 'damaged' });
  });

  it('reports any mutation of a single box as damaged', async () => {
    const blob = await encrypt(bytesSource(generateBytes(100)));
    const property = fc.asyncProperty(arbitraryMutation(blob), async (mutatedBlob) => {
      await expect(decrypt(mutatedBlob, 100)).rejects.toMatchObject({ kind: 'damaged' });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
