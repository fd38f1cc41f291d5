import type { HttpRequest, HttpResponse } from './cloud';

type FetchRequest = Omit<HttpRequest, 'body'> & { body?: HttpRequest['body'] | Blob };

/** On a phone the global `fetch` is expo/fetch, which sends binary bodies without base64. */
export async function sendFetchRequest(
  url: string,
  { method, headers, body, signal }: FetchRequest,
): Promise<HttpResponse> {
  const response = await fetch(url, {
    method,
    // expo/fetch ignores the `cache` option, and the native disk caches would record tokens.
    headers: { ...headers, 'Cache-Control': 'no-store' },
    body: body as BodyInit | undefined,
    credentials: 'omit',
    signal,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: new Uint8Array(await response.arrayBuffer()),
  };
}
