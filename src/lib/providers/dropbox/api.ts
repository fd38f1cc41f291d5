import * as z from 'zod/mini';

import type { HttpResponse } from '../../../platform/cloud';
import { bytesSource } from '../../bytes';
import { AppError } from '../../errors';
import { joinPath } from '../../file-io';
import { ApiClient, type SendRequest } from '../api-client';
import type { AccessTokenSource, ProviderPlatform } from '../provider';
import type { RemoteItem } from '../vault-store';
import { computeContentHash } from './content-hash';
import { toAppError } from './errors';

export const metadataSchema = z.object({
  id: z.string(),
  name: z.string(),
  path_lower: z.optional(z.string()),
  // These three are absent on a folder.
  rev: z.optional(z.string()),
  size: z.optional(z.number()),
  content_hash: z.optional(z.string()),
});

export type Metadata = z.infer<typeof metadataSchema>;

const folderPageSchema = z.object({
  entries: z.array(metadataSchema),
  cursor: z.string(),
  has_more: z.boolean(),
});
const errorSchema = z.object({ error: z.unknown() });

export function toRemoteItem(folderPath: string, { id, name, rev, size }: Metadata): RemoteItem {
  return {
    id,
    name,
    path: joinPath(folderPath, name),
    kind: rev ? 'file' : 'folder',
    size: size ?? 0,
    revision: rev ?? '',
  };
}

/** Dropbox API v2 for one account. */
export class DropboxApi {
  readonly client: ApiClient;

  constructor(
    readonly platform: ProviderPlatform,
    tokens: AccessTokenSource,
  ) {
    this.client = new ApiClient(platform, tokens);
  }

  /** A route without arguments takes `args` null, and must have no body or Content-Type. */
  callRpc<Schema extends z.ZodMiniType>(
    route: string,
    args: object | null,
    schema: Schema,
    signal?: AbortSignal,
  ): Promise<z.infer<Schema>> {
    const url = `${this.platform.cloudConfig.dropbox.apiUrl}/2/${route}`;
    const content = args && {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
    };
    return this.client.runWithRetries(signal, async (sendRequest) => {
      const response = await sendRequest({ url, method: 'POST', ...content });
      this.throwIfFailed(response);
      return this.client.parseJson(response, schema);
    });
  }

  /** Sends `body` with its content hash, so Dropbox rejects bytes that changed in transit. */
  async uploadContent<Schema extends z.ZodMiniType>(
    route: string,
    args: object,
    body: Uint8Array,
    schema: Schema,
    signal?: AbortSignal,
  ): Promise<z.infer<Schema>> {
    const contentHash = await computeContentHash(this.platform.cipher, bytesSource(body));
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Dropbox-API-Arg': serializeHeaderArgs({ ...args, content_hash: contentHash }),
    };
    return this.client.runWithRetries(signal, async (sendRequest) => {
      const response = await sendRequest({
        url: this.getContentUrl(route),
        method: 'POST',
        headers,
        body,
        isTransfer: true,
      });
      this.throwIfFailed(response);
      return this.client.parseJson(response, schema);
    });
  }

  async downloadRange(
    sendRequest: SendRequest,
    path: string,
    rangeHeader: string,
  ): Promise<HttpResponse> {
    const headers = { 'Dropbox-API-Arg': serializeHeaderArgs({ path }), Range: rangeHeader };
    const response = await sendRequest({
      url: this.getContentUrl('files/download'),
      method: 'GET',
      headers,
      isTransfer: true,
    });
    if (response.status !== 416) this.throwIfFailed(response);
    return response;
  }

  getMetadata(path: string, signal?: AbortSignal): Promise<Metadata> {
    return this.callRpc('files/get_metadata', { path }, metadataSchema, signal);
  }

  /** Returns every child of `path`. An empty page can still have a next page. */
  async listFolder(path: string, signal?: AbortSignal): Promise<Metadata[]> {
    let page = await this.callRpc(
      'files/list_folder',
      { path, limit: 2000 },
      folderPageSchema,
      signal,
    );
    const entries = [...page.entries];
    while (page.has_more) {
      page = await this.callRpc(
        'files/list_folder/continue',
        { cursor: page.cursor },
        folderPageSchema,
        signal,
      );
      entries.push(...page.entries);
    }
    // A file that changes during the listing appears again, and the later entry is current.
    return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  }

  private getContentUrl(route: string): string {
    return `${this.platform.cloudConfig.dropbox.contentUrl}/2/${route}`;
  }

  private throwIfFailed(response: HttpResponse): void {
    if (response.status === 409)
      throw toAppError(this.client.parseJson(response, errorSchema).error);
    if (response.status >= 300) throw new AppError('provider-refused');
  }
}

/** HTTP header values must be ASCII, so other characters are written as JSON escapes. */
function serializeHeaderArgs(args: object): string {
  return JSON.stringify(args).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
