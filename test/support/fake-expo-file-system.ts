import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, extname, join } from 'node:path';

// A fake of expo-file-system over node:fs. It enforces the restrictions in the library's Kotlin and
// Swift source, and treats content://<authority>/<path> as Android's Storage Access Framework does.

const ROOT_PATH = fs.mkdtempSync(join(tmpdir(), 'tuckaway-phone-'));

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

const NODE_FLAGS = { r: 'r', w: 'r+', wa: 'a', wt: 'w' };

const openHandles = new Set();

/** Models Android's garbage collector, which can close the descriptor of any content:// handle. */
export function closeAllHandles() {
  for (const handle of openHandles) handle.close();
}

export function resetFakeStorage() {
  deleteFakeStorage();
  for (const path of ['app/Documents', 'app/Caches', 'app/tmp', 'shared'])
    fs.mkdirSync(join(ROOT_PATH, path), { recursive: true });
  Paths.availableDiskSpace = Infinity;
}

export function deleteFakeStorage() {
  fs.rmSync(ROOT_PATH, { recursive: true, force: true });
}

export function toDiskPath(uri) {
  if (/[[\]| ]/.test(uri)) throw new Error(`Illegal character in uri=${uri}`);
  return join(ROOT_PATH, decodeURIComponent(new URL(uri).pathname));
}

class FileHandle {
  offset = 0;

  constructor(path, mode) {
    this.fd = fs.openSync(path, NODE_FLAGS[mode]);
    this.size = fs.fstatSync(this.fd).size;
    openHandles.add(this);
  }

  readBytes(length) {
    const bytes = new Uint8Array(length);
    return bytes.slice(0, fs.readSync(this.getOpenDescriptor(), bytes, 0, length, this.offset));
  }

  writeBytes(bytes) {
    if (bytes.constructor.name !== 'Uint8Array')
      throw new TypeError(`Unsupported type ${bytes.constructor.name}`);
    if (bytes.length > Paths.availableDiskSpace)
      throw new Error('Die Datei konnte nicht gesichert werden.');
    fs.writeSync(this.getOpenDescriptor(), bytes);
  }

  close() {
    if (openHandles.delete(this)) fs.closeSync(this.fd);
  }

  getOpenDescriptor() {
    if (!openHandles.has(this)) throw new Error('Bad file descriptor');
    return this.fd;
  }
}

class FileSystemPath {
  constructor(base, ...segments) {
    this.uri = [(base.uri ?? base).replace(/\/$/, ''), ...segments].join('/');
    this.diskPath = toDiskPath(this.uri);
    this.name = this.uri.startsWith('content://opaque') ? 'document:1234' : basename(this.diskPath);
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+$/, ''));
  }

  getStats() {
    return fs.statSync(this.diskPath, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.diskPath, { recursive: true });
  }
}

export class File extends FileSystemPath {
  extension = extname(this.name);
  lastModified = null;

  get exists() {
    return this.getStats()?.isFile() ?? false;
  }

  get size() {
    return this.getStats()?.size ?? 0;
  }

  create() {
    fs.writeFileSync(this.diskPath, '', { flag: 'wx' });
  }

  open(mode) {
    if (!this.exists || this.uri.startsWith('content://pipe'))
      throw new Error(`Cannot open a handle for uri=${this.uri}`);
    return new FileHandle(this.diskPath, mode);
  }

  async copy(target) {
    fs.copyFileSync(this.diskPath, target.diskPath);
  }

  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`Destination exists: uri=${target.uri}`);
    fs.renameSync(this.diskPath, target.diskPath);
  }
}

export class Directory extends FileSystemPath {
  static pickDirectoryAsync() {
    return Promise.reject(
      Object.assign(new Error('The file picker was cancelled by the user'), {
        code: 'ERR_PICKER_CANCELLED',
      }),
    );
  }

  get exists() {
    return this.getStats()?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    if (!this.exists) fs.mkdirSync(this.diskPath, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.diskPath, { withFileTypes: true })
      .map(
        (entry) => new (entry.isFile() ? File : Directory)(this, encodeURIComponent(entry.name)),
      );
  }

  info() {
    return { files: fs.readdirSync(this.diskPath) };
  }

  createFile(name, mimeType) {
    const file = new File(
      this,
      encodeURIComponent(mimeType === 'application/octet-stream' ? name : `${name}.txt`),
    );
    file.create();
    return file;
  }

  createDirectory(name) {
    const directory = new Directory(this, encodeURIComponent(name));
    directory.create();
    return directory;
  }
}

export const Paths = {
  document: new Directory('file:///app/Documents/'),
  cache: new Directory('file:///app/Caches/'),
  availableDiskSpace: Infinity,
};
