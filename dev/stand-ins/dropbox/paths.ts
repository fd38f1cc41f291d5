import { type Account, ROOT_ID, type StoredNode } from '../account';
import { ErrorResponse } from '../api-support';
import { EndpointError, nestTags } from './errors';

export function toMetadata(account: Account, node: StoredNode): object {
  const path = account.getPath(node);
  const common = {
    id: `id:${node.id}`,
    name: node.name,
    path_display: path,
    path_lower: path.toLowerCase(),
  };
  if (!node.content) return { '.tag': 'folder', ...common };
  const { key, size, dropboxHash } = node.content;
  const modified = new Date(node.createdAt).toISOString().replace(/\.\d+Z$/, 'Z');
  return {
    '.tag': 'file',
    ...common,
    rev: key,
    size,
    content_hash: dropboxHash,
    client_modified: modified,
    server_modified: modified,
    is_downloadable: true,
  };
}

/** Resolves `path` as far as it exists. `missingNames` are the segments below `node`. */
export function walkPath(
  account: Account,
  path: string,
): { node: StoredNode | undefined; missingNames: string[] } {
  if (!/^($|\/|id:)/.test(path) || /[/\s]$/.test(path)) {
    throw new ErrorResponse(400, 'Error in call to API function: path did not match the pattern');
  }
  const [origin = '', ...names] = path.normalize('NFC').split('/');
  let node = account.getNode(origin.replace(/^id:/, '') || ROOT_ID);
  for (const [index, name] of names.entries()) {
    const child =
      node &&
      account
        .listChildren(node.id)
        .find((sibling) => sibling.name.toLowerCase() === name.toLowerCase());
    if (!child) return { node, missingNames: names.slice(index) };
    node = child;
  }
  return { node, missingNames: [] };
}

export function requireNode(account: Account, path: string, errorTag = 'path'): StoredNode {
  const { node, missingNames } = walkPath(account, path);
  if (!node || missingNames.length > 0) throw new EndpointError(nestTags(errorTag, 'not_found'));
  return node;
}

/** Creates the chain of folders `names` below `parent`, and returns the last. */
export function createFolders(account: Account, parent: StoredNode, names: string[]): StoredNode {
  return names.reduce((folder, name) => account.createNode(folder.id, name, null), parent);
}
