import { Dropbox, DropboxAuth } from 'dropbox';
import { expect, it } from 'vitest';

import { CloudFixture } from '../../../test/support/cloud-fixture';
import { STAND_IN_CLIENT_ID } from '../../stand-in-config';
import { STAND_IN_CLIENT_SECRET } from '../oauth';

// Dropbox's own SDK runs against the stand-in, so the app and the stand-in cannot share a mistake.

function createClient() {
  const cloud = new CloudFixture('dropbox');
  cloud.account.refreshTokens.add(cloud.email);
  // Every request goes to the stand-in, whichever host the SDK names.
  const fetchFromStandIn = async (url, options) => {
    const { pathname, searchParams } = new URL(url);
    if (pathname === '/oauth2/token')
      return fetch(`${cloud.baseUrl}/dropbox/oauth/token`, { method: 'POST', body: searchParams });
    const response = await fetch(`${cloud.baseUrl}/dropbox${pathname}`, options);
    return Object.assign(response, {
      buffer: async () => Buffer.from(await response.arrayBuffer()),
    });
  };
  const auth = new DropboxAuth({
    fetch: fetchFromStandIn,
    clientId: STAND_IN_CLIENT_ID,
    clientSecret: STAND_IN_CLIENT_SECRET,
    refreshToken: cloud.email,
  });
  return { cloud, dropbox: new Dropbox({ auth, fetch: fetchFromStandIn }) };
}

it('refreshes its token and identifies the account', async () => {
  const { cloud, dropbox } = createClient();
  expect((await dropbox.usersGetCurrentAccount()).result.email).toBe(cloud.email);
});

it('uploads and downloads by a path relative to a folder id', async () => {
  const { dropbox } = createClient();
  const { id } = (await dropbox.filesCreateFolderV2({ path: '/東京' })).result.metadata;
  await dropbox.filesUpload({ path: `${id}/data/a`, contents: 'abc' });
  expect(String((await dropbox.filesDownload({ path: '/東京/DATA/a' })).result.fileBinary)).toBe(
    'abc',
  );
});

it('rejects an update of an outdated revision', async () => {
  const { dropbox } = createClient();
  const mode = {
    '.tag': 'update',
    update: (await dropbox.filesUpload({ path: '/a', contents: '1' })).result.rev,
  };
  await dropbox.filesUpload({ path: '/a', contents: '2', mode });
  await expect(dropbox.filesUpload({ path: '/a', contents: '3', mode })).rejects.toMatchObject({
    status: 409,
    error: { error: { reason: { '.tag': 'conflict' } } },
  });
});

it('commits an upload session in a batch', async () => {
  const { dropbox } = createClient();
  const { session_id } = (await dropbox.filesUploadSessionStart({ contents: 'ab' })).result;
  await dropbox.filesUploadSessionAppendV2({
    cursor: { session_id, offset: 2 },
    close: true,
    contents: 'c',
  });
  await dropbox.filesUploadSessionFinishBatchV2({
    entries: [{ cursor: { session_id, offset: 3 }, commit: { path: '/a' } }],
  });
  // This is SHA-256 applied twice to "abc".
  const content_hash = '4f8b42c22dd3729b519ba6f68d2da7cc5b2d606d05daed5ad5128cc03e6c6358';
  expect((await dropbox.filesGetMetadata({ path: '/a' })).result).toMatchObject({
    '.tag': 'file',
    size: 3,
    content_hash,
  });
});

it('reports the correct offset of a session', async () => {
  const { dropbox } = createClient();
  const { session_id } = (await dropbox.filesUploadSessionStart({ contents: 'ab' })).result;
  const appending = dropbox.filesUploadSessionAppendV2({
    cursor: { session_id, offset: 0 },
    contents: 'ab',
  });
  await expect(appending).rejects.toMatchObject({
    error: { error: { '.tag': 'incorrect_offset', correct_offset: 2 } },
  });
});

it('lists a folder in pages', async () => {
  const { dropbox } = createClient();
  for (const path of ['/a', '/b']) await dropbox.filesUpload({ path, contents: path });
  const { cursor } = (await dropbox.filesListFolder({ path: '', limit: 1 })).result;
  expect((await dropbox.filesListFolderContinue({ cursor })).result).toMatchObject({
    has_more: false,
    entries: [{ name: 'b' }],
  });
});

it('finds a file by name', async () => {
  const { dropbox } = createClient();
  await dropbox.filesUpload({ path: '/Work/vault.json', contents: '{}' });
  expect((await dropbox.filesSearchV2({ query: 'vault.json' })).result.matches).toMatchObject([
    { metadata: { metadata: { path_lower: '/work/vault.json' } } },
  ]);
});

it('deletes singly and in a batch with a result for each entry', async () => {
  const { dropbox } = createClient();
  for (const path of ['/a', '/b']) await dropbox.filesUpload({ path, contents: path });
  await dropbox.filesDeleteV2({ path: '/a' });
  const { async_job_id } = (
    await dropbox.filesDeleteBatch({ entries: [{ path: '/a' }, { path: '/b' }] })
  ).result;
  expect((await dropbox.filesDeleteBatchCheck({ async_job_id })).result.entries).toMatchObject([
    { '.tag': 'failure' },
    { '.tag': 'success' },
  ]);
});
