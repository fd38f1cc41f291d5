import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { nodeEngine } from '../../../cli/node/engine';
import knownAnswers from '../../../test/fixtures/known-answers.json';
import { arbitraryMutation, PROPERTY_OPTIONS } from '../../../test/support/mutations';
import { fastCipher } from '../../../test/support/test-device';
import { utf8 } from '../bytes';
import { createHeader, parseHeader, unwrapKey } from './header';

const PASSWORD = ' pässword 1 ';
const { bytes, key } = await createHeader(fastCipher, PASSWORD, 0);
const header = parseHeader(bytes);

describe('key derivation', () => {
  it('reproduces the known answer', async () => {
    const { password, saltHex, iterations, keyHex } = knownAnswers.keyDerivation;
    const derivedKey = await nodeEngine.cipher.deriveKey(
      utf8(password),
      Buffer.from(saltHex, 'hex'),
      iterations,
    );
    expect(Buffer.from(derivedKey).toString('hex')).toBe(keyHex);
  });

  it('uses 310,000 iterations for a new vault', () => {
    expect(header.kdf).toMatchObject({ alg: 'pbkdf2-sha256', iterations: 310_000 });
  });

  it('accepts the password in decomposed form', async () => {
    expect((await unwrapKey(fastCipher, header, PASSWORD.normalize('NFD'))).borrow()).toEqual(
      key.borrow(),
    );
  });

  it('does not trim the password', async () => {
    await expect(unwrapKey(fastCipher, header, PASSWORD.trim())).rejects.toMatchObject({
      kind: 'wrong-password',
    });
  });

  it('counts the password length in code points', async () => {
    await expect(createHeader(fastCipher, '😀'.repeat(9), 0)).rejects.toMatchObject({
      kind: 'invalid-input',
    });
  });
});

describe('parseHeader', () => {
  it.each([
    ['another format', { format: 2 }],
    ['too many iterations', { kdf: { ...header.kdf, iterations: 10_000_001 } }],
    ['a short salt', { kdf: { ...header.kdf, salt: 'AAAA' } }],
    ['more than 64 KiB', { padding: 'x'.repeat(65_536) }],
  ])('rejects %s', (_description, changes) => {
    expect(() => parseHeader(utf8(JSON.stringify({ ...header, ...changes })))).toThrow(
      'Not a vault or unsupported format.',
    );
  });

  it('accepts a header that an editor saved with a BOM and CRLF', () => {
    expect(
      parseHeader(utf8(`\ufeff${JSON.stringify(header, null, 2).replaceAll('\n', '\r\n')}`)),
    ).toEqual(header);
  });

  it('yields the correct key or a specific error for any mutation', async () => {
    const unwrapMutated = async (mutated) =>
      (await unwrapKey(fastCipher, parseHeader(mutated), PASSWORD)).borrow();
    const property = fc.asyncProperty(arbitraryMutation(bytes), async (mutated) => {
      expect([key.borrow(), 'not-a-vault', 'wrong-password']).toContainEqual(
        await unwrapMutated(mutated).catch(({ kind }) => kind),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
