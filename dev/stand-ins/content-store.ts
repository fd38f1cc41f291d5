import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

const DROPBOX_BLOCK_BYTES = 4 * 1024 * 1024;

export interface Content {
  /** Names the file on disk, and serves as the Dropbox revision. */
  key: string;
  size: number;
  md5: string;
  dropboxHash: string;
}

export type PartialContent = Pick<Content, 'key' | 'size'>;

/** File contents on disk, so that a stand-in holds no more than one request in memory. */
export class ContentStore {
  constructor(readonly directoryPath: string) {
    fs.mkdirSync(directoryPath, { recursive: true });
  }

  startContent(): PartialContent {
    const partial = { key: randomBytes(10).toString('hex'), size: 0 };
    fs.writeFileSync(this.getPath(partial), '');
    return partial;
  }

  appendBytes(partial: PartialContent, bytes: Uint8Array): void {
    fs.appendFileSync(this.getPath(partial), bytes);
    partial.size += bytes.length;
  }

  finishContent({ key, size }: PartialContent): Content {
    const md5 = createHash('md5');
    const dropboxHash = createHash('sha256');
    const buffer = Buffer.allocUnsafe(Math.min(size, DROPBOX_BLOCK_BYTES));
    const fd = fs.openSync(this.getPath({ key }), 'r');
    for (let offset = 0; offset < size; offset += DROPBOX_BLOCK_BYTES) {
      const block = buffer.subarray(0, fs.readSync(fd, buffer));
      md5.update(block);
      dropboxHash.update(createHash('sha256').update(block).digest());
    }
    fs.closeSync(fd);
    return { key, size, md5: md5.digest('hex'), dropboxHash: dropboxHash.digest('hex') };
  }

  createContent(bytes: Uint8Array): Content {
    const partial = this.startContent();
    this.appendBytes(partial, bytes);
    return this.finishContent(partial);
  }

  deleteContent(content: PartialContent): void {
    fs.rmSync(this.getPath(content), { force: true });
  }

  getPath({ key }: Pick<Content, 'key'>): string {
    return join(this.directoryPath, key);
  }
}
