import { Readable } from 'node:stream';

import { auth, drive } from '@googleapis/drive';
import { expect, it } from 'vitest';

import { CloudFixture } from '../../../test/support/cloud-fixture';
import { STAND_IN_CLIENT_ID } from '../../stand-in-config';
import { STAND_IN_CLIENT_SECRET } from '../oauth';

// Google's own SDK runs against the stand-in, so the app and the stand-in cannot share a mistake.

const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

async function signIn(changeVerifier = (verifier) => verifier) {
  const cloud = new CloudFixture('gdrive');
  // The SDK keeps only the origin of rootUrl, so the stand-in's path prefix is added here.
  const fetchImplementation = (url, options) => {
    const { pathname, search } = new URL(url);
    return fetch(`${cloud.baseUrl}/gdrive${pathname}${search}`, options);
  };
  const client = new auth.OAuth2({
    clientId: STAND_IN_CLIENT_ID,
    clientSecret: STAND_IN_CLIENT_SECRET,
    redirectUri: `${cloud.baseUrl}/backend/oauth/gdrive/callback`,
    endpoints: {
      oauth2AuthBaseUrl: `${cloud.baseUrl}/gdrive/oauth/authorize`,
      oauth2TokenUrl: `${cloud.baseUrl}/oauth/token`,
    },
    transporterOptions: { fetchImplementation },
  });
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const authorizeUrl = client.generateAuthUrl({
    access_type: 'offline',
    scope: 'drive',
    state: 's',
    code_challenge_method: 'S256',
    code_challenge: codeChallenge,
  });
  const { url } = await fetch(authorizeUrl, {
    method: 'POST',
    body: new URLSearchParams({ email: cloud.email }),
  });
  const { tokens } = await client.getToken({
    code: new URL(url).searchParams.get('code'),
    codeVerifier: changeVerifier(codeVerifier),
  });
  client.setCredentials(tokens);

  const rootUrl = cloud.baseUrl;
  const api = drive({ version: 'v3', auth: client, rootUrl });
  const uploadText = async (requestBody, content = '0123456789') => {
    const media = { mimeType: 'application/octet-stream', body: Readable.from([content]) };
    return (await api.files.create({ requestBody, media, fields: 'id,size' }, { rootUrl })).data;
  };
  return { cloud, client, api, uploadText };
}

it('identifies the account', async () => {
  const { cloud, api } = await signIn();
  expect(
    (await api.about.get({ fields: 'user(permissionId,emailAddress)' })).data.user.emailAddress,
  ).toBe(cloud.email);
});

it('rejects a wrong PKCE verifier', async () => {
  await expect(signIn((verifier) => `${verifier}x`)).rejects.toThrow('invalid_grant');
});

it('refreshes an access token until the grant is revoked', async () => {
  const { cloud, client } = await signIn();
  expect(cloud.account.accessTokens).toContain(
    (await client.refreshAccessToken()).credentials.access_token,
  );
  cloud.account.revokeTokens();
  await expect(client.refreshAccessToken()).rejects.toThrow('invalid_grant');
});

it('uploads a file and downloads a range of it', async () => {
  const { api, uploadText } = await signIn();
  const { id } = await uploadText({ name: 'a' });
  const response = await api.files.get(
    { fileId: id, alt: 'media' },
    { headers: { Range: 'bytes=2-4' }, responseType: 'text' },
  );
  expect(response).toMatchObject({ status: 206, data: '234' });
});

it('answers 409 to a repeated create with a generated id', async () => {
  const { api, uploadText } = await signIn();
  const [id] = (await api.files.generateIds({ count: 1 })).data.ids;
  await uploadText({ id, name: 'a' });
  await expect(uploadText({ id, name: 'a' })).rejects.toMatchObject({ status: 409 });
});

it('lists the children of a folder by name, in pages', async () => {
  const { api, uploadText } = await signIn();
  const folder = (
    await api.files.create({ requestBody: { name: 'data', mimeType: FOLDER_MIME_TYPE } })
  ).data;
  for (const name of ["it's", "it's", 'other']) await uploadText({ name, parents: [folder.id] });
  const params = {
    q: `'${folder.id}' in parents and name = 'it\\'s' and trashed = false`,
    pageSize: 1,
    fields: 'nextPageToken,files(name,size)',
  };
  const { nextPageToken } = (await api.files.list(params)).data;
  expect((await api.files.list({ ...params, pageToken: nextPageToken })).data).toEqual({
    files: [{ name: "it's", size: '10' }],
  });
});

it('answers 404 for a deleted file', async () => {
  const { api, uploadText } = await signIn();
  const { id } = await uploadText({ name: 'a' });
  await api.files.delete({ fileId: id });
  await expect(api.files.get({ fileId: id })).rejects.toMatchObject({ status: 404 });
});

it('reports a full account in an error that the SDK parses', async () => {
  const { cloud, uploadText } = await signIn();
  cloud.account.faults.isFull = true;
  await expect(uploadText({ name: 'a' })).rejects.toThrow('storage quota has been exceeded');
});
