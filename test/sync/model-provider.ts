import { AppError } from '../../src/lib/errors';
import { splitPath } from '../../src/lib/file-io';

/** The state of one vault folder at a provider, with Drive's or Dropbox's write semantics. */
export class ModelProvider {
  files = [];
  /** Every file that was ever written, in order. */
  writeLog = [];
  deleteCount = 0;
  isTrashed = false;
  /** Returns true if a put of `path` must fail with `provider-full`. */
  isFullFor = () => false;
  /** Returns true if a listing does not yet reflect the creation or deletion of `file`. */
  isListingStaleFor = () => false;

  constructor(providerId, random) {
    this.allowsDuplicateNames = providerId === 'gdrive';
    this.random = random;
  }

  findFiles(pathPrefix) {
    return this.files.filter(({ path }) => path.startsWith(pathPrefix));
  }

  listFolder(folderPath) {
    if (this.isTrashed) throw new AppError('not-found');
    return this.writeLog
      .filter((file) => splitPath(file.path).parentPath === folderPath)
      .filter((file) => this.files.includes(file) !== this.isListingStaleFor(file))
      .map(toItem);
  }

  readFile({ path, id, size, revision }) {
    const matches = this.files.filter((file) => (id ? file.id === id : file.path === path));
    if (matches.length === 0) throw new AppError('not-found');
    if (revision && matches[0].revision !== revision) throw new AppError('conflict');
    const file = matches.find(({ bytes }) => size === undefined || bytes.length === size);
    if (!file) throw new AppError('damaged');
    return file.bytes;
  }

  putFile(path, bytes, expectedRevision, device) {
    if (this.isFullFor(path)) throw new AppError('provider-full');
    const existing = this.allowsDuplicateNames
      ? undefined
      : this.files.find((file) => file.path === path);
    if (existing && Buffer.compare(existing.bytes, bytes) === 0) return toItem(existing);
    if (existing && existing.revision !== expectedRevision) throw new AppError('conflict');
    if (existing) this.removeFile(existing);
    return toItem(this.addFile(path, bytes, device, existing?.id));
  }

  deleteFile({ path, id, revision }) {
    const isMatch = (file) =>
      file.path === path &&
      (this.allowsDuplicateNames ? !id || file.id === id : !revision || file.revision === revision);
    for (const file of this.files.filter(isMatch)) this.removeFile(file);
  }

  /** Replaces all index copies with `bytes`, as a rollback or corruption at the provider does. */
  overwriteIndex(bytes) {
    const copies = this.findFiles('index');
    for (const copy of copies) this.removeFile(copy);
    this.addFile('index.enc', bytes, null, this.allowsDuplicateNames ? undefined : copies[0]?.id);
  }

  addFile(path, bytes, device, id = this.random.nextId()) {
    const existingPaths = new Set(this.files.map((file) => file.path));
    const file = {
      id,
      path,
      bytes,
      device,
      existingPaths,
      revision: this.random.nextId(),
      changeIndex: this.getChangeCount(),
    };
    this.files.push(file);
    this.writeLog.push(file);
    return file;
  }

  removeFile(file) {
    this.files = this.files.filter((other) => other !== file);
    file.changeIndex = this.getChangeCount();
    this.deleteCount++;
  }

  getChangeCount() {
    return this.writeLog.length + this.deleteCount;
  }
}

function toItem({ id, path, bytes, revision }) {
  return { id, path, revision, name: splitPath(path).name, kind: 'file', size: bytes.length };
}
