import { AppError } from '../../src/lib/errors';
import { HEADER_FILE, INDEX_FILE } from '../../src/lib/vault/layout';
import { createVaultFolder } from '../../src/lib/vault/vault-folder';
import { LOCK_NAME, lockVault } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { flushToDisk, nodeFiles } from '../node/files';
import { readNewPassword } from '../password';
import { printable } from '../terminal';

export async function create(root: string): Promise<void> {
  const folder = nodeFiles(root);
  const checkEmpty = async (): Promise<void> => {
    if ((await folder.list('')).every(({ name }) => name === LOCK_NAME)) return;
    throw new AppError('name-taken', {
      message: `${root} is not empty. A vault needs a folder of its own.`,
    });
  };

  await checkEmpty();
  const password = await readNewPassword();
  await folder.makeFolder('');
  const release = await lockVault(root);
  try {
    // Again, since another run may have made a vault here while the password was typed.
    await checkEmpty();
    await createVaultFolder(nodeEngine, folder, password, Date.now());
    flushToDisk(root, [INDEX_FILE, HEADER_FILE], '');
  } finally {
    await release();
  }
  console.error(printable(`Created a vault in ${root}.`));
}
