import { expect, it } from 'vitest';

import { getPreviewBlobName, sealPreview } from './preview';
import { nodeEngine } from '../../../cli/node/engine';
import { preview } from '../../../test/fixtures/known-answers.json';

const file = { fileKey: Buffer.from(preview.fileKeyHex, 'hex').toString('base64') };

it('derives the known preview blob name', async () => {
  expect(await getPreviewBlobName(nodeEngine.cipher, file)).toBe(preview.blobName);
});

it('reproduces the known preview blob', async () => {
  const cipher = {
    ...nodeEngine.cipher,
    getRandomBytes: (length) => new Uint8Array(length).fill(1),
  };
  const blob = await sealPreview(cipher, file, Buffer.from(preview.plaintextHex, 'hex'));
  expect(Buffer.from(blob).toString('hex')).toBe(preview.blobHex);
});
