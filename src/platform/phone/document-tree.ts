import { Directory as ExpoDirectory, File, FileMode } from 'expo-file-system';

import { getOrMake } from '../../lib/collections';
import { AppError } from '../../lib/errors';
import { splitPath } from '../../lib/file-io';
import type { PickedDirectory } from '../pickers';
import { openWriter, translateWriteErrors } from './file-handles';
import { openExternalFile } from './temporary-copies';

/** With any other type, the provider appends that type's extension to the name. */
const NEUTRAL_MIME_TYPE = 'application/octet-stream';

type DocumentNode = File | ExpoDirectory;

/** Only this provider's document ids end in the display name. The ids of others are opaque. */
function hasNameInUri({ uri }: DocumentNode): boolean {
  return uri.startsWith('content://com.android.externalstorage.documents/');
}

function listChildrenByName(directory: ExpoDirectory): Map<string, DocumentNode> {
  const children = directory.list();
  const names = hasNameInUri(directory)
    ? children.map(({ name }) => name)
    : (directory.info().files ?? []);
  if (names.length !== children.length) throw new AppError('source-changed');
  // Some providers allow duplicate names, which paths cannot tell apart.
  if (new Set(names).size < names.length) {
    throw new AppError('invalid-input', {
      message: 'This folder holds two items with the same name. Rename one and try again.',
    });
  }
  return new Map(children.map((child, index) => [names[index] ?? '', child]));
}

/** A directory from Android's Storage Access Framework, whose URIs cannot be built from paths. */
export function createDocumentTree(root: ExpoDirectory): PickedDirectory {
  const listingsByDirectory = new Map<ExpoDirectory, Map<string, DocumentNode>>();
  const getChildren = (directory: ExpoDirectory): Map<string, DocumentNode> =>
    getOrMake(listingsByDirectory, directory, listChildrenByName);

  function findNode(path: string): DocumentNode | undefined {
    let node: DocumentNode | undefined = root;
    for (const name of path.split('/').filter(Boolean)) {
      node = node instanceof ExpoDirectory ? getChildren(node).get(name) : undefined;
    }
    return node;
  }

  function requireFile(path: string): File {
    const node = findNode(path);
    if (!(node instanceof File)) throw new AppError('not-found');
    return node;
  }

  function ensureDirectory(path: string): ExpoDirectory {
    let directory = root;
    for (const name of path.split('/').filter(Boolean)) {
      const child: DocumentNode = getOrMake(getChildren(directory), name, () =>
        directory.createDirectory(name),
      );
      if (child instanceof File) throw new AppError('name-taken');
      directory = child;
    }
    return directory;
  }

  return {
    // The id of a top-level directory has a volume prefix, as in "primary:Documents".
    name: hasNameInUri(root) ? root.name.replace(/^[^:]*:/, '') : 'Imported',
    async listEntries(path) {
      const node = findNode(path);
      if (!(node instanceof ExpoDirectory)) return [];
      return Array.from(getChildren(node), ([name, child]) => ({
        name,
        kind: child instanceof File ? 'file' : 'directory',
      }));
    },
    async getStats(path) {
      const node = findNode(path);
      if (node instanceof File)
        return { kind: 'file', size: node.size, modifiedAt: node.lastModified };
      return node ? { kind: 'directory', size: 0, modifiedAt: null } : null;
    },
    openFile: async (path) => openExternalFile(requireFile(path)),
    createFile: (path) =>
      translateWriteErrors(() => {
        if (findNode(path)) return openWriter(requireFile(path), FileMode.Truncate);
        const { parentPath, name } = splitPath(path);
        const parent = ensureDirectory(parentPath);
        const file = parent.createFile(name, NEUTRAL_MIME_TYPE);
        getChildren(parent).set(name, file);
        return openWriter(file, FileMode.WriteOnly);
      }),
    createDirectory: (path) => translateWriteErrors(() => void ensureDirectory(path)),
    async deletePath(path) {
      const node = findNode(path);
      if (!node) return;
      node.delete();
      const { parentPath, name } = splitPath(path);
      getChildren(ensureDirectory(parentPath)).delete(name);
    },
    getUri: async (path) => requireFile(path).uri,
  };
}
