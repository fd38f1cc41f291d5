import { AppError } from '../../src/lib/errors';
import { HEADER_FILE, INDEX_FILE } from '../../src/lib/vault/layout';
import { createVaultDirectory } from '../../src/lib/vault/vault-directory';
import { acquireLockFile, LOCK_FILE } from '../disk-vault';
import { nodeEngine } from '../node/engine';
import { createNodeFileSystem, flushToDisk } from '../node/file-system';
import { readNewPassword } from '../password';
import { replaceControlCharacters } from '../terminal';

export async function createVault(vaultPath: string): Promise<void> {
  const directory = createNodeFileSystem(vaultPath);
  const assertEmpty = async (): Promise<void> => {
    if ((await directory.listEntries('')).every(({ name }) => name === LOCK_FILE)) return;
    throw new AppError('name-taken', {
      message: `${vaultPath} is not empty. A vault needs a folder of its own.`,
    });
  };

  await assertEmpty();
  const password = await readNewPassword();
  await directory.createDirectory('');
  const releaseLock = await acquireLockFile(vaultPath);
  try {
    // Another process may have created a vault here during the password prompt.
    await assertEmpty();
    await createVaultDirectory(nodeEngine, directory, password, Date.now());
    flushToDisk(vaultPath, [INDEX_FILE, HEADER_FILE], '');
  } finally {
    await releaseLock();
  }
  console.error(replaceControlCharacters(`Created a vault in ${vaultPath}.`));
}
