import QuickCrypto from 'react-native-quick-crypto';

import { createNativeCipher, type CryptoModule } from '../native-cipher';

function convertToString(bytes: Uint8Array, encoding: 'utf8' | 'base64'): string {
  return QuickCrypto.bufferToString(
    bytes.buffer as ArrayBuffer,
    encoding,
    bytes.byteOffset,
    bytes.byteOffset + bytes.length,
  );
}

// quick-crypto declares `Buffer` parameters, but converts any ArrayBuffer view.
export const phoneCipher = createNativeCipher(QuickCrypto as unknown as CryptoModule, {
  decodeUtf8: (bytes) => convertToString(bytes, 'utf8'),
  encodeBase64: (bytes) => convertToString(bytes, 'base64'),
  // Hermes cannot deallocate a buffer on demand, so its contents are zeroed instead.
  releaseBuffer: (bytes) => bytes.fill(0),
});
