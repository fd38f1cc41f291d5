import { Tree } from '../../src/lib/tree/tree';

export function toTimestamp(milliseconds) {
  return new Date(milliseconds).toISOString();
}

export function buildFolder(id, overrides) {
  return {
    id,
    parentId: null,
    kind: 'folder',
    name: id,
    size: 0,
    mime: '',
    blobName: null,
    fileKey: null,
    modifiedAt: toTimestamp(1000),
    deleted: false,
    ...overrides,
  };
}

export function buildFile(id, overrides) {
  return buildFolder(id, {
    kind: 'file',
    size: 1,
    mime: 'text/plain',
    blobName: 'a'.repeat(21),
    fileKey: '',
    ...overrides,
  });
}

export function buildIndex(entries, overrides) {
  return { version: 1, entries, removed: [], ...overrides };
}

export function buildTree(...entries) {
  return new Tree(buildIndex(entries));
}

export function listIndexPaths(index) {
  return [...new Tree(index).paths().values()].sort();
}
