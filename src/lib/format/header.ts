import { base64 } from '@scure/base';
import { v4 as uuid } from 'uuid';
import * as z from 'zod/mini';

import type { Cipher } from '../../platform/cipher';
import { concatBytes, utf8 } from '../bytes';
import { AppError } from '../errors';
import { countCharacters } from '../text';
import { IV_BYTES, KEY_BYTES, openBox, sealBox, TAG_BYTES } from './box';
import { MasterKey } from './master-key';

export const MAX_HEADER_BYTES = 64 * 1024;
const MIN_PASSWORD_LENGTH = 10;
export const PASSWORD_TOO_SHORT = `Minimum ${MIN_PASSWORD_LENGTH} characters.`;
export const PASSWORDS_DIFFER = 'The two passwords must match.';

const ITERATIONS = 310_000;
const MAX_ITERATIONS = 10_000_000;
const SALT_BYTES = 16;

const base64Of = (length: number): z.ZodMiniString =>
  z.string().check(z.refine((text) => base64.decode(text).length === length));

const headerSchema = z.object({
  format: z.literal(1),
  vaultId: z.string().check(z.minLength(1)),
  kdf: z.object({
    alg: z.literal('pbkdf2-sha256'),
    iterations: z.int().check(z.gte(1), z.lte(MAX_ITERATIONS)),
    salt: base64Of(SALT_BYTES),
  }),
  wrappedMasterKey: base64Of(KEY_BYTES + TAG_BYTES),
  wrapIv: base64Of(IV_BYTES),
  createdAt: z.string(),
});

export type Header = z.infer<typeof headerSchema>;

export function isLongEnough(password: string): boolean {
  return countCharacters(password) >= MIN_PASSWORD_LENGTH;
}

export function acceptPassword(password: string): string {
  if (isLongEnough(password)) return password;
  throw new AppError('invalid-input', {
    message: `The password is too short. ${PASSWORD_TOO_SHORT}`,
  });
}

/** Checks every stored parameter, so that no key is derived from a header that we can't use. */
export function parseHeader(bytes: Uint8Array): Header {
  if (bytes.length > MAX_HEADER_BYTES) throw new AppError('not-a-vault');
  try {
    return headerSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new AppError('not-a-vault', { cause });
  }
}

export async function createHeader(
  cipher: Cipher,
  password: string,
  now: number,
): Promise<{ bytes: Uint8Array; key: MasterKey }> {
  acceptPassword(password);
  const salt = base64.encode(cipher.getRandomBytes(SALT_BYTES));
  const kdf: Header['kdf'] = { alg: 'pbkdf2-sha256', iterations: ITERATIONS, salt };
  const key = cipher.getRandomBytes(KEY_BYTES);
  const box = await withPasswordKey(cipher, password, kdf, (kek) => sealBox(cipher, kek, key));
  const header: Header = {
    format: 1,
    vaultId: uuid(),
    kdf,
    wrappedMasterKey: base64.encode(box.subarray(IV_BYTES)),
    wrapIv: base64.encode(box.subarray(0, IV_BYTES)),
    createdAt: new Date(now).toISOString(),
  };
  return { bytes: utf8(`${JSON.stringify(header, null, 2)}\n`), key: new MasterKey(key) };
}

export async function unwrapKey(
  cipher: Cipher,
  header: Header,
  password: string,
): Promise<MasterKey> {
  const box = concatBytes([base64.decode(header.wrapIv), base64.decode(header.wrappedMasterKey)]);
  const key = await withPasswordKey(cipher, password, header.kdf, (kek) =>
    openBox(cipher, kek, box),
  );
  if (!key) throw new AppError('wrong-password');
  return new MasterKey(key);
}

async function withPasswordKey<T>(
  cipher: Cipher,
  password: string,
  kdf: Header['kdf'],
  work: (kek: Uint8Array) => Promise<T>,
): Promise<T> {
  // Keyboards differ in how they compose accents, and the vault must open from all of them.
  const secret = utf8(password.normalize('NFC'));
  const kek = await cipher.deriveKey(secret, base64.decode(kdf.salt), kdf.iterations);
  try {
    return await work(kek);
  } finally {
    secret.fill(0);
    kek.fill(0);
  }
}
