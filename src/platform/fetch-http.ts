import type { SendHttpRequest } from './cloud';

/** On a phone the global `fetch` is expo/fetch, which sends binary bodies without base64. */
export const sendFetchRequest: SendHttpRequest = async (url, { method, headers, body, signal }) => {
  const response = await fetch(url, {
    method,
    // expo/fetch ignores the `cache` option, and the native disk caches would record tokens.
    headers: { ...headers, 'Cache-Control': 'no-store' },
    body: body as Uint8Array<ArrayBuffer> | string | undefined,
    credentials: 'omit',
    signal,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: new Uint8Array(await response.arrayBuffer()),
  };
};
