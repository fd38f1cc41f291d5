import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, it, vi } from 'vitest';

import { buildSingleFile } from '../scripts/single-file';
import { nodeEngine } from './node/engine';
import { createNodeFileSystem } from './node/file-system';
import { backUpVault } from '../src/services/vault/backup';
import { restoreVault } from '../src/services/vaults/restore-vault';
import sample from '../test/fixtures/sample-vault.json';
import {
  createTemporaryDirectory,
  flipBit,
  generateBytes,
  hashBytes,
  launchLocalDevice,
} from '../test/support/local-fixture';
import {
  createLocalVault,
  createPickedFile,
  importFiles,
  PASSWORD,
  readText,
} from '../test/support/vault-helpers';

const SAMPLE_PATH = resolve('test/fixtures/sample-vault');
let toolPath;

beforeAll(async () => {
  const buildDirectory = fs.mkdtempSync(join(tmpdir(), 'tuckaway-cli-'));
  toolPath = join(buildDirectory, 'tuckaway.mjs');
  await buildSingleFile('cli/main.ts', toolPath);
  return () => fs.rmSync(buildDirectory, { recursive: true });
});

/** A temporary working directory in which the built tool runs. */
class Workspace {
  rootPath = createTemporaryDirectory();

  getPath(path) {
    return join(this.rootPath, path);
  }

  writeFile(path, content = `content of ${path}`) {
    fs.mkdirSync(join(this.getPath(path), '..'), { recursive: true });
    fs.writeFileSync(this.getPath(path), content);
  }

  listPaths(path) {
    return fs.readdirSync(this.getPath(path), { recursive: true }).sort();
  }

  startTool(args, input = `${PASSWORD}\n`) {
    const child = spawn(process.execPath, [toolPath, ...args], { cwd: this.rootPath });
    child.stdin.on('error', () => undefined).end(input);
    return child;
  }

  async runTool(args, input) {
    const child = this.startTool(args, input);
    const [stdout, stderr, [exitCode]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { stdout, stderr, exitCode };
  }
}

async function createWorkspaceWithVault(fileNames = []) {
  const workspace = new Workspace();
  await workspace.runTool(['create', 'vault']);
  for (const name of fileNames) workspace.writeFile(name);
  if (fileNames.length > 0) await workspace.runTool(['add', 'vault', ...fileNames]);
  return workspace;
}

describe('the format 1 sample vault, written by another implementation', () => {
  it('extracts to the expected paths and hashes', async () => {
    const workspace = new Workspace();
    await workspace.runTool(['extract', SAMPLE_PATH, 'out'], sample.password);
    expect(workspace.listPaths('out')).toEqual(sample.contents.map(({ path }) => path));
    for (const { path, sha256 } of sample.contents.filter(({ kind }) => kind === 'file')) {
      expect(hashBytes(fs.readFileSync(workspace.getPath(`out/${path}`)))).toBe(sha256);
    }
  });

  it.each([
    ['CRLF', `${sample.password}\r\n`],
    ['a BOM', `\ufeff${sample.password}\n`],
    ['decomposed accents', sample.password.normalize('NFD')],
  ])('opens with a password saved with %s', async (_variant, input) => {
    expect(await new Workspace().runTool(['check', SAMPLE_PATH], input)).toMatchObject({
      exitCode: 0,
    });
  });
});

describe('a failure', () => {
  it.each([
    [['list', SAMPLE_PATH], 'Wrong password'],
    [['list', '.'], 'Not a vault or unsupported format.'],
    [['create', SAMPLE_PATH], `${SAMPLE_PATH} is not empty. A vault needs a folder of its own.`],
    [['create', 'vault'], 'The password is too short. Minimum 10 characters.'],
  ])('of %j exits with 1 and one plain message', async (args, message) => {
    expect(await new Workspace().runTool(args, 'short\n')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `tuckaway: ${message}\n`,
    });
  });
});

describe('add', () => {
  it('names a missing source and adds the others', async () => {
    const workspace = await createWorkspaceWithVault();
    workspace.writeFile('Tax/a');
    expect(await workspace.runTool(['add', 'vault', 'missing', 'Tax'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('missing'),
    });
    expect((await workspace.runTool(['list', 'vault'])).stdout).toBe('Tax/\nTax/a\n');
  });

  it('loses nothing if several processes run at once', async () => {
    const workspace = await createWorkspaceWithVault();
    for (const name of ['a', 'b', 'c']) workspace.writeFile(name);
    await Promise.all(['a', 'b', 'c'].map((name) => workspace.runTool(['add', 'vault', name])));
    expect((await workspace.runTool(['list', 'vault'])).stdout).toBe('a\nb\nc\n');
  });

  it('leaves the vault valid if it is killed', async () => {
    const workspace = await createWorkspaceWithVault(['a']);
    for (let index = 0; index < 500; index++) workspace.writeFile(`many/${index}`);
    const child = workspace.startTool(['add', 'vault', 'many']);
    const closed = once(child, 'close');
    await vi.waitUntil(() => workspace.listPaths('vault/data').length > 2, {
      interval: 1,
      timeout: 60_000,
    });
    child.kill('SIGKILL');
    await closed;
    expect(await workspace.runTool(['check', 'vault'])).toMatchObject({ exitCode: 0 });
  });
});

describe('extract', () => {
  it('restores modification times', async () => {
    const workspace = await createWorkspaceWithVault();
    const date = new Date('2019-05-01T12:00:00Z');
    workspace.writeFile('a');
    fs.utimesSync(workspace.getPath('a'), date, date);
    await workspace.runTool(['add', 'vault', 'a']);
    await workspace.runTool(['extract', 'vault', 'out']);
    expect(fs.statSync(workspace.getPath('out/a')).mtime).toEqual(date);
  });

  it('names a damaged file and leaves none of its plaintext', async () => {
    const workspace = await createWorkspaceWithVault(['bad', 'good']);
    const [{ blobName }] = JSON.parse(
      (await workspace.runTool(['list', 'vault', '--json'])).stdout,
    );
    const blobPath = `vault/data/${blobName}.bin`;
    workspace.writeFile(blobPath, flipBit(fs.readFileSync(workspace.getPath(blobPath)), -1));
    expect(await workspace.runTool(['extract', 'vault', 'out'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('bad: This file is damaged'),
    });
    expect(workspace.listPaths('out')).toEqual(['good']);
  });

  it('merges every index copy and writes nothing to the vault', async () => {
    const workspace = await createWorkspaceWithVault();
    const emptyIndex = fs.readFileSync(workspace.getPath('vault/index.enc'));
    workspace.writeFile('a');
    await workspace.runTool(['add', 'vault', 'a']);
    fs.renameSync(workspace.getPath('vault/index.enc'), workspace.getPath('vault/index(1).enc'));
    workspace.writeFile('vault/index.enc', emptyIndex);
    const expectedVaultPaths = workspace.listPaths('vault');
    await workspace.runTool(['extract', 'vault', 'out']);
    expect([workspace.listPaths('out'), workspace.listPaths('vault')]).toEqual([
      ['a'],
      expectedVaultPaths,
    ]);
  });

  it('refuses to write plaintext inside the vault', async () => {
    const workspace = await createWorkspaceWithVault(['a']);
    expect(await workspace.runTool(['extract', 'vault', 'vault/out'])).toMatchObject({
      exitCode: 1,
    });
    expect(fs.existsSync(workspace.getPath('vault/out'))).toBe(false);
  });
});

describe('a batch that is large enough for worker threads', () => {
  const fileNames = Array.from({ length: 40 }, (_, index) => `file ${index + 10}`);

  it('round-trips every file', async () => {
    const workspace = await createWorkspaceWithVault(fileNames);
    await workspace.runTool(['extract', 'vault', 'out']);
    expect(
      fileNames.map((name) => fs.readFileSync(workspace.getPath(`out/${name}`), 'utf8')),
    ).toEqual(fileNames.map((name) => `content of ${name}`));
  });

  it('names a file whose blob is missing', async () => {
    const workspace = await createWorkspaceWithVault(fileNames);
    const [{ blobName }] = JSON.parse(
      (await workspace.runTool(['list', 'vault', '--json'])).stdout,
    );
    fs.rmSync(workspace.getPath(`vault/data/${blobName}.bin`));
    expect(await workspace.runTool(['check', 'vault'])).toMatchObject({
      exitCode: 1,
      stderr:
        'tuckaway: file 10: This file is missing from storage.\nChecked 40 files: 1 damaged or missing.\n',
    });
  });
});

describe('interoperability with the app', () => {
  it('extracts a backup that the app made, byte for byte', async () => {
    const workspace = new Workspace();
    const vault = await createLocalVault(await launchLocalDevice({ cipher: nodeEngine.cipher }));
    const content = generateBytes(3_000_000);
    await importFiles(vault, [createPickedFile('Grüße.jpg', content)]);
    await backUpVault(vault, createNodeFileSystem(workspace.rootPath));
    await workspace.runTool(['extract', workspace.listPaths('')[0], 'out']);
    expect(hashBytes(fs.readFileSync(workspace.getPath('out/Grüße.jpg')))).toBe(hashBytes(content));
  });

  it('creates a vault that the app opens', async () => {
    const workspace = await createWorkspaceWithVault(['a']);
    const { services } = await launchLocalDevice({ cipher: nodeEngine.cipher });
    const vault = await restoreVault(services, {
      ...createNodeFileSystem(workspace.getPath('vault')),
      name: 'vault',
    });
    await vault.lockManager.unlockWithPassword(PASSWORD);
    expect(await readText(vault, 'a')).toBe('content of a');
  });
});
