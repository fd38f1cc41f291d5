import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { AppError } from '../../src/lib/errors';
import { joinPath } from '../../src/lib/file-io';
import { throwIfAborted } from '../../src/lib/task';

/** The reference `VaultStore`: a directory on the local file system, with conditional writes. */
export class DirectoryStore {
  allowsDuplicateNames = false;
  putConcurrency = 4;

  constructor(rootPath) {
    this.rootPath = rootPath;
  }

  async list(folderPath) {
    if (!fs.existsSync(this.rootPath)) throw new AppError('not-found');
    if (!this.findItem(folderPath)) return [];
    return fs
      .readdirSync(join(this.rootPath, folderPath))
      .map((name) => this.findItem(joinPath(folderPath, name)));
  }

  async get(file, sink, { start = 0, end, signal, onProgress } = {}) {
    throwIfAborted(signal);
    const item = this.findItem(file.path);
    if (!item) throw new AppError('not-found');
    if (file.revision && file.revision !== item.revision) throw new AppError('conflict');
    if (file.size !== undefined && file.size !== item.size) throw new AppError('damaged');
    const bytes = new Uint8Array(fs.readFileSync(join(this.rootPath, file.path))).subarray(
      start,
      end,
    );
    await sink.write(bytes);
    onProgress?.(start + bytes.length);
  }

  async put(path, source, { expectedRevision, signal, onProgress } = {}) {
    throwIfAborted(signal);
    onProgress?.(0);
    const bytes = await source.read(0, source.size);
    const existing = this.findItem(path);
    if (existing && ![expectedRevision, computeRevision(bytes)].includes(existing.revision))
      throw new AppError('conflict');
    fs.mkdirSync(dirname(join(this.rootPath, path)), { recursive: true });
    fs.writeFileSync(join(this.rootPath, path), bytes);
    onProgress?.(source.size);
    return this.findItem(path);
  }

  async delete(files) {
    for (const { path, revision } of files) {
      if (!revision || this.findItem(path)?.revision === revision)
        fs.rmSync(join(this.rootPath, path), { force: true });
    }
  }

  async makeFolder(name) {
    if (fs.readdirSync(this.rootPath).some((other) => other.toLowerCase() === name.toLowerCase()))
      throw new AppError('name-taken');
    fs.mkdirSync(join(this.rootPath, name));
    return this.findItem(name);
  }

  findItem(path) {
    const absolutePath = join(this.rootPath, path);
    const stats = fs.statSync(absolutePath, { throwIfNoEntry: false });
    if (!stats) return null;
    const item = { id: absolutePath, name: basename(path), path };
    if (stats.isDirectory()) return { ...item, kind: 'folder', size: 0, revision: '' };
    return {
      ...item,
      kind: 'file',
      size: stats.size,
      revision: computeRevision(fs.readFileSync(absolutePath)),
    };
  }
}

function computeRevision(bytes) {
  return createHash('md5').update(bytes).digest('hex');
}
