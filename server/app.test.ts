import { once } from 'node:events';

import express from 'express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApp } from './app';
import { parseConfig } from './config';

const CODE_VERIFIER = 'v'.repeat(43);

async function listenOnLoopback(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

async function startBackend({
  status = 200,
  body = { access_token: 'access', refresh_token: 'refresh' },
  environment,
} = {}) {
  const receivedForms = [];
  const tokenUrl = await listenOnLoopback(
    express().use(express.urlencoded(), (request, response) => {
      receivedForms.push(request.body);
      response.status(status).json(body);
    }),
  );
  const config = parseConfig({
    PUBLIC_URL: 'https://auth.example.test/',
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
    GOOGLE_TOKEN_URL: tokenUrl,
    ...environment,
  });
  const baseUrl = await listenOnLoopback(createApp(config));
  return {
    receivedForms,
    sendGet: (path) => fetch(baseUrl + path, { redirect: 'manual' }),
    sendPost: (path, json) =>
      fetch(baseUrl + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: typeof json === 'string' ? json : JSON.stringify(json),
      }),
  };
}

describe('exchange', () => {
  it('adds the client secret and redirect URI, and returns both tokens', async () => {
    const { sendPost, receivedForms } = await startBackend();
    const response = await sendPost('/oauth/gdrive/exchange', {
      code: 'a&b',
      codeVerifier: CODE_VERIFIER,
    });
    expect(await response.json()).toEqual({ accessToken: 'access', refreshToken: 'refresh' });
    expect(receivedForms).toEqual([
      {
        grant_type: 'authorization_code',
        code: 'a&b',
        code_verifier: CODE_VERIFIER,
        client_id: 'id',
        client_secret: 'secret',
        redirect_uri: 'https://auth.example.test/oauth/gdrive/callback',
      },
    ]);
  });

  it.each([
    ['a missing verifier', '/oauth/gdrive/exchange', { code: 'a' }, 400],
    ['malformed JSON', '/oauth/gdrive/exchange', '{"code":', 400],
    ['an oversized body', '/oauth/gdrive/exchange', { code: 'a'.repeat(9000) }, 413],
    ['an unconfigured provider', '/oauth/dropbox/exchange', {}, 404],
    ['a prototype property as provider', '/oauth/constructor/exchange', {}, 404],
  ])(
    'rejects %s without calling the provider',
    async (_description, path, body, expectedStatus) => {
      const { sendPost, receivedForms } = await startBackend();
      expect([(await sendPost(path, body)).status, receivedForms]).toEqual([expectedStatus, []]);
    },
  );
});

describe('refresh', () => {
  it.each([
    ['a revoked grant', 400, { error: 'invalid_grant' }, 401],
    ['a wrong client secret', 401, { error: 'invalid_client' }, 503],
    ['an outage', 500, {}, 503],
  ])('distinguishes %s', async (_description, status, body, expectedStatus) => {
    vi.spyOn(console, 'error').mockReturnValue();
    const { sendPost } = await startBackend({ status, body });
    expect((await sendPost('/oauth/gdrive/refresh', { refreshToken: 'refresh' })).status).toBe(
      expectedStatus,
    );
  });

  it('logs neither the token nor the client address on a failure', async () => {
    const logError = vi.spyOn(console, 'error').mockReturnValue();
    const { sendPost } = await startBackend({ status: 500, body: {} });
    await sendPost('/oauth/gdrive/refresh', { refreshToken: 'refresh' });
    await sendPost('/oauth/gdrive/refresh', '{"refreshToken":refresh');
    expect(logError.mock.calls).toEqual([['Request failed: status=503 code=provider_unavailable']]);
  });
});

describe('the server', () => {
  it('forwards only code, state and error to the configured app URL', async () => {
    const { sendGet } = await startBackend();
    const response = await sendGet(
      '/oauth/gdrive/callback?code=a%26b&state=s&redirect_uri=https://other.example.test',
    );
    expect(response.headers.get('Location')).toBe('tuckaway://oauth?code=a%26b&state=s');
  });

  it.each(['/health', '/oauth/gdrive/callback', '/missing'])(
    'answers %s with no-store',
    async (path) => {
      const { sendGet } = await startBackend();
      expect((await sendGet(path)).headers.get('Cache-Control')).toBe('no-store');
    },
  );

  it('limits the request rate, except on the health route', async () => {
    const { sendGet } = await startBackend({ environment: { MAX_REQUESTS_PER_MINUTE: '1' } });
    await sendGet('/oauth/gdrive/callback');
    expect([
      (await sendGet('/oauth/gdrive/callback')).status,
      (await sendGet('/health')).status,
    ]).toEqual([429, 200]);
  });
});
