import * as z from 'zod/mini';

import type { HttpResponse } from '../../../platform/cloud';
import { AppError, type ErrorKind } from '../../errors';
import { ApiClient, RateLimitError } from '../api-client';
import type { AccessTokenSource, ProviderPlatform } from '../provider';
import { FileIdPool } from './file-id-pool';
import { WriteThrottle } from './write-throttle';

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
export const FILE_FIELDS = 'id,name,mimeType,size,md5Checksum,trashed';

export const driveFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.optional(z.string()),
  md5Checksum: z.optional(z.string()),
  trashed: z.optional(z.boolean()),
  parents: z.optional(z.array(z.string())),
  shortcutDetails: z.optional(z.object({ targetId: z.string(), targetMimeType: z.string() })),
});

export type DriveFile = z.infer<typeof driveFileSchema>;

const filePageSchema = z.object({
  files: z.array(driveFileSchema),
  nextPageToken: z.optional(z.string()),
});
const generatedIdsSchema = z.object({ ids: z.array(z.string()) });
const errorSchema = z.object({
  error: z.object({ errors: z.optional(z.array(z.object({ reason: z.string() }))) }),
});

const ERROR_KINDS_BY_REASON: Partial<Record<string, ErrorKind>> = {
  storageQuotaExceeded: 'provider-full',
  insufficientPermissions: 'relink',
  // An expired page token. The next sync pass restarts the listing.
  invalid: 'provider-busy',
};

/** Returns `value` as a string literal of Drive's query language. */
export function quoteQueryValue(value: string): string {
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}

/** Drive API v3 for one account. */
export class DriveApi {
  readonly baseUrl: string;
  readonly client: ApiClient;
  readonly writeThrottle: WriteThrottle;
  readonly fileIds = new FileIdPool(async (count, signal) => {
    const { ids } = await this.getJson(
      'files/generateIds',
      { count: String(count) },
      generatedIdsSchema,
      signal,
    );
    return ids;
  });

  constructor(
    readonly platform: ProviderPlatform,
    tokens: AccessTokenSource,
  ) {
    this.baseUrl = platform.cloudConfig.gdrive.apiUrl;
    this.client = new ApiClient(platform, tokens);
    this.writeThrottle = new WriteThrottle(platform.clock);
  }

  buildUrl(path: string, params: Record<string, string>): string {
    return `${this.baseUrl}/${path}?${new URLSearchParams(params).toString()}`;
  }

  getJson<Schema extends z.ZodMiniType>(
    resource: string,
    params: Record<string, string>,
    schema: Schema,
    signal?: AbortSignal,
  ): Promise<z.infer<Schema>> {
    const url = this.buildUrl(`drive/v3/${resource}`, params);
    return this.client.runWithRetries(signal, async (sendRequest) =>
      this.parseResponse(await sendRequest({ url, method: 'GET' }), schema),
    );
  }

  getFile(fileId: string, signal?: AbortSignal): Promise<DriveFile> {
    const params = { fields: FILE_FIELDS, supportsAllDrives: 'true' };
    return this.getJson(`files/${encodeURIComponent(fileId)}`, params, driveFileSchema, signal);
  }

  /** Returns every untrashed match of `query`. An empty page can still have a next page. */
  async listFiles(
    query: string,
    signal?: AbortSignal,
    fields: string = FILE_FIELDS,
  ): Promise<DriveFile[]> {
    const params = {
      q: `(${query}) and trashed=false`,
      fields: `nextPageToken,files(${fields})`,
      pageSize: '1000',
      supportsAllDrives: 'true',
      includeItemsFromAllDrives: 'true',
    };
    // A file can appear on two pages if the folder changes during the listing.
    const filesById = new Map<string, DriveFile>();
    let pageToken: string | undefined;
    do {
      const page = await this.getJson(
        'files',
        pageToken ? { ...params, pageToken } : params,
        filePageSchema,
        signal,
      );
      for (const file of page.files) filesById.set(file.id, file);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return [...filesById.values()];
  }

  parseResponse<Schema extends z.ZodMiniType>(
    response: HttpResponse,
    schema: Schema,
  ): z.infer<Schema> {
    this.throwIfFailed(response);
    return this.client.parseJson(response, schema);
  }

  throwIfFailed(response: HttpResponse): void {
    if (response.status < 300) return;
    if (response.status === 404) throw new AppError('not-found');
    if (response.status === 409) throw new AppError('conflict');
    const reason = this.client.parseJson(response, errorSchema).error.errors?.[0]?.reason ?? '';
    if (reason === 'userRateLimitExceeded' || reason === 'rateLimitExceeded')
      throw new RateLimitError(response);
    throw new AppError(ERROR_KINDS_BY_REASON[reason] ?? 'provider-refused');
  }
}
