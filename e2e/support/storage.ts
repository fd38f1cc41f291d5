import type { Page } from '@playwright/test';

/** Reads the device's files below `prefix`: `app/` is private, and `shared/` is phone storage. */
export async function readDeviceFiles(page: Page, prefix = ''): Promise<Map<string, Buffer>> {
  const entries = await page.evaluate(async (pathPrefix) => {
    const files: [string, string][] = [];
    const directories: [string, FileSystemDirectoryHandle][] = [
      ['', await navigator.storage.getDirectory()],
    ];
    for (const [directoryPath, directory] of directories) {
      for await (const handle of directory.values()) {
        const path = directoryPath + handle.name;
        if (handle.kind === 'directory') directories.push([`${path}/`, handle]);
        else if (path.startsWith(pathPrefix)) {
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          files.push([path, Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')]);
        }
      }
    }
    return files;
  }, prefix);
  return new Map(entries.map(([path, content]) => [path, Buffer.from(content, 'latin1')]));
}

/** Returns null if a file disappears during the scan, so that `expect.poll` tries again. */
export function listDevicePaths(page: Page, prefix: string): Promise<string[] | null> {
  return readDeviceFiles(page, prefix).then(
    (files) => [...files.keys()].sort(),
    () => null,
  );
}

/** Overwrites the first bytes of every blob in the app's storage. */
export async function corruptAllBlobs(page: Page): Promise<void> {
  const blobPaths = [...(await readDeviceFiles(page, 'app/documents/')).keys()].filter((path) =>
    path.endsWith('.bin'),
  );
  await page.evaluate(async (paths) => {
    for (const segments of paths.map((path) => path.split('/'))) {
      let directory = await navigator.storage.getDirectory();
      for (const name of segments.slice(0, -1))
        directory = await directory.getDirectoryHandle(name);
      const stream = await (
        await directory.getFileHandle(segments.at(-1) ?? '')
      ).createWritable({ keepExistingData: true });
      await stream.write('corrupted');
      await stream.close();
    }
  }, blobPaths);
}
