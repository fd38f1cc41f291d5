import { compareText } from '../../src/lib/text';
import { dateOf } from '../../src/lib/tree/entry';
import { openVault } from '../disk-vault';
import { replaceControlCharacters } from '../terminal';

export async function listEntries(vaultPath: string, { json }: { json?: boolean }): Promise<void> {
  const { tree } = await openVault(vaultPath);
  const rows = [...tree.paths()]
    .map(([entry, path]) => ({
      path,
      kind: entry.kind,
      size: entry.size,
      mime: entry.mime,
      date: dateOf(entry),
      blobName: entry.blobName,
    }))
    .sort((a, b) => compareText(a.path, b.path));
  const lines = json
    ? [JSON.stringify(rows, null, 2)]
    : rows.map(({ path, kind }) => replaceControlCharacters(kind === 'folder' ? `${path}/` : path));
  if (lines.length > 0) console.log(lines.join('\n'));
}
