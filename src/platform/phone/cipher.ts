import QuickCrypto from 'react-native-quick-crypto';

import { createNativeCipher } from '../native-cipher';

function convertToString(bytes: Uint8Array, encoding: 'utf8' | 'base64'): string {
  return QuickCrypto.bufferToString(
    bytes.buffer as ArrayBuffer,
    encoding,
    bytes.byteOffset,
    bytes.byteOffset + bytes.length,
  );
}

export const phoneCipher = createNativeCipher(QuickCrypto, {
  decodeUtf8: (bytes) => convertToString(bytes, 'utf8'),
  encodeBase64: (bytes) => convertToString(bytes, 'base64'),
  // Hermes cannot deallocate a buffer on demand, so its contents are zeroed instead.
  releaseBuffer: (bytes) => bytes.fill(0),
});
