import type { ByteSink, ByteSource } from '../platform/files';

export const MIB = 1024 * 1024;

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export function bytesSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

/** Gathers in memory what `produce` writes. Only for things whose size has been checked. */
export async function collectBytes(
  produce: (sink: ByteSink) => Promise<unknown>,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await produce({
    write(bytes) {
      parts.push(bytes.slice());
      return Promise.resolve();
    },
  });
  return concatBytes(parts);
}

const encoder = new TextEncoder();

export function utf8(text: string): Uint8Array {
  return encoder.encode(text);
}
