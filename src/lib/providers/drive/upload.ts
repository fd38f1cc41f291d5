import { v4 as uuid } from 'uuid';
import * as z from 'zod/mini';

import type { HttpResponse } from '../../../platform/cloud';
import type { ByteSource } from '../../../platform/files';
import { concatBytes, utf8 } from '../../bytes';
import { AppError, catchNotFound, hasErrorKind } from '../../errors';
import { RetryableError, type SendRequest } from '../api-client';
import { PART_BYTES, readPart } from '../parts';
import type { PutOptions } from '../vault-store';
import { type DriveApi, type DriveFile, driveFileSchema, FILE_FIELDS } from './api';

const CONTENT_TYPE = 'application/octet-stream';
const EXPIRED_SESSION_STATUSES = [400, 404, 410];

const resumeStateSchema = z.object({
  fileId: z.optional(z.string()),
  sessionUrl: z.optional(z.string()),
});

type SessionStatus =
  { state: 'open'; offset: number } | { state: 'complete'; file: DriveFile } | { state: 'expired' };

/** One file upload: a single multipart request if it fits in a part, otherwise a resumable session. */
export class DriveUpload {
  private resumeState: z.infer<typeof resumeStateSchema>;

  constructor(
    private readonly api: DriveApi,
    private readonly target: { parentId: string; name: string },
    private readonly source: ByteSource,
    private readonly options: PutOptions,
  ) {
    this.resumeState = resumeStateSchema.parse(JSON.parse(options.resumeState ?? '{}'));
  }

  async uploadFile(): Promise<DriveFile> {
    const file = (await this.attemptUpload()) ?? (await this.attemptUpload());
    if (!file) throw new AppError('provider-busy');
    return file;
  }

  /** Returns null, and clears the resume state, if the upload has to restart from offset 0. */
  private async attemptUpload(): Promise<DriveFile | null> {
    const { allowsDuplicate, signal } = this.options;
    if (!this.resumeState.fileId && !allowsDuplicate) {
      await this.saveResumeState({ fileId: await this.api.fileIds.takeId(signal) });
    }
    const upload = this.source.size <= PART_BYTES ? this.sendMultipart() : this.sendInSession();
    const file = await upload.catch((error: unknown) => this.findEarlierUpload(error));
    if (file && !file.trashed && Number(file.size) === this.source.size) return file;
    await this.saveResumeState({});
    return null;
  }

  /** A conflict on `fileId` means that an earlier request succeeded and its response was lost. */
  private findEarlierUpload(error: unknown): Promise<DriveFile | null> {
    const { fileId } = this.resumeState;
    if (!fileId || !hasErrorKind(error, 'conflict')) throw error;
    return this.api.getFile(fileId, this.options.signal).catch(catchNotFound(null));
  }

  private async sendMultipart(): Promise<DriveFile> {
    const { signal, onProgress } = this.options;
    onProgress?.(0);
    const boundary = uuid();
    const body = concatBytes([
      utf8(
        `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${this.serializeMetadata()}\r\n`,
      ),
      utf8(`--${boundary}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`),
      await readPart(this.source, 0),
      utf8(`\r\n--${boundary}--`),
    ]);
    return this.api.client.runWithRetries(signal, async (sendRequest) => {
      await this.api.writeThrottle.waitForSlot(signal);
      const headers = { 'Content-Type': `multipart/related; boundary=${boundary}` };
      const response = await sendRequest({
        url: this.buildUploadUrl('multipart'),
        method: 'POST',
        headers,
        body,
        isTransfer: true,
      });
      return this.api.parseResponse(response, driveFileSchema);
    });
  }

  /** Returns null if the session has expired. */
  private async sendInSession(): Promise<DriveFile | null> {
    const { signal, onProgress } = this.options;
    const { client } = this.api;
    const savedUrl = this.resumeState.sessionUrl;
    const url = savedUrl ?? (await this.startSession());
    let status: SessionStatus = savedUrl
      ? await client.runWithRetries(signal, (sendRequest) => this.querySession(sendRequest, url))
      : { state: 'open', offset: 0 };

    while (status.state === 'open') {
      const lastStatus: SessionStatus = status;
      onProgress?.(status.offset);
      status = await client.runWithRetries(signal, async (sendRequest, attemptIndex) => {
        // After a failed request only the server knows how many bytes it received.
        const current = attemptIndex === 0 ? lastStatus : await this.querySession(sendRequest, url);
        return current.state === 'open' ? this.sendPart(sendRequest, url, current.offset) : current;
      });
    }
    return status.state === 'complete' ? status.file : null;
  }

  private async startSession(): Promise<string> {
    const { signal } = this.options;
    const sessionUrl = await this.api.client.runWithRetries(signal, async (sendRequest) => {
      await this.api.writeThrottle.waitForSlot(signal);
      const response = await sendRequest({
        url: this.buildUploadUrl('resumable'),
        method: 'POST',
        headers: {
          'Content-Type': 'application/json; charset=UTF-8',
          'X-Upload-Content-Type': CONTENT_TYPE,
          'X-Upload-Content-Length': String(this.source.size),
        },
        body: this.serializeMetadata(),
      });
      this.api.throwIfFailed(response);
      return response.headers.get('Location');
    });
    // The access token is sent to `sessionUrl`, so it must be on the API's own host.
    if (!sessionUrl?.startsWith(`${this.api.baseUrl}/`)) throw new AppError('provider-busy');
    await this.saveResumeState({ ...this.resumeState, sessionUrl });
    return sessionUrl;
  }

  private async querySession(sendRequest: SendRequest, url: string): Promise<SessionStatus> {
    const headers = {
      'Content-Type': CONTENT_TYPE,
      'Content-Range': `bytes */${this.source.size}`,
    };
    return this.parseSessionStatus(
      await sendRequest({ url, method: 'PUT', headers, body: new Uint8Array(0) }),
    );
  }

  private async sendPart(
    sendRequest: SendRequest,
    url: string,
    offset: number,
  ): Promise<SessionStatus> {
    const body = await readPart(this.source, offset);
    const headers = {
      'Content-Type': CONTENT_TYPE,
      'Content-Range': `bytes ${offset}-${offset + body.length - 1}/${this.source.size}`,
    };
    const status = this.parseSessionStatus(
      await sendRequest({ url, method: 'PUT', headers, body, isTransfer: true }),
    );
    if (status.state === 'open' && status.offset <= offset)
      throw new RetryableError('provider-busy');
    return status;
  }

  private parseSessionStatus(response: HttpResponse): SessionStatus {
    if (EXPIRED_SESSION_STATUSES.includes(response.status)) return { state: 'expired' };
    if (response.status !== 308)
      return { state: 'complete', file: this.api.parseResponse(response, driveFileSchema) };
    const lastByteIndex = /^bytes=0-(\d+)$/.exec(response.headers.get('Range') ?? '')?.[1];
    return { state: 'open', offset: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1 };
  }

  private buildUploadUrl(uploadType: 'multipart' | 'resumable'): string {
    return this.api.buildUrl('upload/drive/v3/files', {
      uploadType,
      fields: FILE_FIELDS,
      supportsAllDrives: 'true',
    });
  }

  private serializeMetadata(): string {
    const { name, parentId } = this.target;
    return JSON.stringify({ id: this.resumeState.fileId, name, parents: [parentId] });
  }

  private async saveResumeState(resumeState: typeof this.resumeState): Promise<void> {
    this.resumeState = resumeState;
    await this.options.saveResumeState?.(JSON.stringify(resumeState));
  }
}
