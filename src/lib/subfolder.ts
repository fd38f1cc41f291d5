import type { Files, Folder } from '../platform/files';

const under = (root: string, path: string): string => (path === '' ? root : `${root}/${path}`);

/** A folder within `parent`, addressed by paths of its own. */
export function subfolder(parent: Folder, root: string): Folder {
  return {
    list: (path) => parent.list(under(root, path)),
    stat: (path) => parent.stat(under(root, path)),
    open: (path) => parent.open(under(root, path)),
    create: (path, modifiedAt) => parent.create(under(root, path), modifiedAt),
    makeFolder: (path) => parent.makeFolder(under(root, path)),
    remove: (path) => parent.remove(under(root, path)),
    uri: (path, mime) => parent.uri(under(root, path), mime),
  };
}

export function ownSubfolder(parent: Files, root: string): Files {
  return {
    ...subfolder(parent, root),
    move: (from, to) => parent.move(under(root, from), under(root, to)),
    append: (path) => parent.append(under(root, path)),
  };
}
