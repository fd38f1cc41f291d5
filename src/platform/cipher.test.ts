import { describe, expect, it } from 'vitest';

import { nodeEngine } from '../../cli/node/engine';
import { createNodeFileSystem } from '../../cli/node/file-system';
import { webCipher } from '../../dev/browser/cipher';
import sample from '../../test/fixtures/sample-vault.json';
import { concatBytes, utf8 } from '../lib/bytes';
import { openBox, sealBox } from '../lib/format/box';
import { mergeIndexFiles, readIndexFiles, readMasterKey } from '../lib/vault/vault-directory';

const createKey = () => new Uint8Array(32).fill(7);

describe.each([
  ['the native adapter', nodeEngine.cipher],
  ['WebCrypto', webCipher],
])('the Cipher contract on %s', (_name, cipher) => {
  it('opens the index of the sample vault', async () => {
    const [engine, directory] = [
      { ...nodeEngine, cipher },
      createNodeFileSystem('test/fixtures/sample-vault'),
    ];
    const { index } = await mergeIndexFiles(
      engine,
      await readMasterKey(engine, directory, sample.password),
      await readIndexFiles(directory),
    );
    expect(index.entries).toHaveLength(sample.contents.length);
  });

  it('rejects other associated data', async () => {
    const box = await sealBox(cipher, createKey(), utf8('abc'), utf8('one'));
    expect(await openBox(cipher, createKey(), box, utf8('two'))).toBeNull();
  });

  it('rejects a truncated tag', async () => {
    const box = await sealBox(cipher, createKey(), new Uint8Array(0));
    expect(
      await cipher.createDecryptor(createKey(), box.subarray(0, 12)).finalize(box.subarray(12, 24)),
    ).toBeNull();
  });

  it('is unaffected if the key is zeroed after the encryptor is created', async () => {
    const [key, iv] = [createKey(), new Uint8Array(12)];
    const encryptor = cipher.createEncryptor(key, iv);
    key.fill(0);
    const box = concatBytes([iv, await encryptor.update(utf8('abc')), await encryptor.finalize()]);
    expect(await openBox(cipher, createKey(), box)).toEqual(utf8('abc'));
  });

  it('never repeats a random value', () => {
    const values = Array.from({ length: 1000 }, (_, index) =>
      cipher
        .getRandomBytes(12 + (index % 21))
        .subarray(-12)
        .join(),
    );
    expect(new Set(values).size).toBe(1000);
  });

  it('never returns a Buffer', async () => {
    const encryptor = cipher.createEncryptor(createKey(), cipher.getRandomBytes(12));
    const outputs = [
      await encryptor.update(utf8('abc')),
      await encryptor.finalize(),
      await cipher.computeSha256(utf8('abc')),
    ];
    expect(outputs.filter(Buffer.isBuffer)).toEqual([]);
  });
});
