import type { HttpResponse } from '../../platform/cloud';
import type { ByteSink, ByteSource } from '../../platform/files';
import { MIB } from '../bytes';
import { AppError } from '../errors';
import { type ApiClient, RetryableError, type SendRequest } from './api-client';
import type { FileRef, GetOptions } from './vault-store';

/** Bytes per request in both directions. A multiple of 256 KiB, as Drive sessions require. */
export const PART_BYTES = 4 * MIB;

/** Reads the upload part at `offset`. Rejects with `source-changed` if `source` is truncated. */
export async function readPart(source: ByteSource, offset: number): Promise<Uint8Array> {
  const length = Math.min(PART_BYTES, source.size - offset);
  const part = await source.read(offset, length);
  if (part.length !== length) throw new AppError('source-changed');
  return part;
}

/** Implements `VaultStore.get`. `requestRange` must return a 200, 206 or 416 response, or throw. */
export async function downloadInParts(
  client: ApiClient,
  file: FileRef,
  sink: ByteSink,
  { start = 0, end = Infinity, signal, onProgress }: GetOptions,
  requestRange: (sendRequest: SendRequest, rangeHeader: string) => Promise<HttpResponse>,
): Promise<void> {
  let offset = start;
  let endOffset = Math.min(end, file.size ?? Infinity);
  while (offset < endOffset) {
    const partEnd = Math.min(offset + PART_BYTES, endOffset);
    const { bytes, fileSize } = await client.runWithRetries(signal, async (sendRequest) =>
      parseRangeResponse(
        await requestRange(sendRequest, `bytes=${offset}-${partEnd - 1}`),
        offset,
        partEnd,
        file.size,
      ),
    );
    if (file.size !== undefined && fileSize !== file.size) throw new AppError('damaged');
    await sink.write(bytes);
    endOffset = Math.min(endOffset, fileSize);
    offset = Math.min(partEnd, fileSize);
    onProgress?.(offset);
  }
}

/** Throws a `RetryableError` unless the body is exactly the range from `start` to `end`. */
function parseRangeResponse(
  { status, headers, body }: HttpResponse,
  start: number,
  end: number,
  expectedSize: number | undefined,
): { bytes: Uint8Array; fileSize: number } {
  if (status === 416) return { bytes: new Uint8Array(0), fileSize: start };

  // A server may ignore the Range header and send the whole file, possibly with no Content-Length.
  if (
    status === 200 &&
    body.length === Number(headers.get('Content-Length') ?? expectedSize ?? body.length)
  ) {
    return { bytes: body.subarray(start, end), fileSize: body.length };
  }

  const [, rangeStart, totalSize] =
    /^bytes (\d+)-\d+\/(\d+)$/.exec(headers.get('Content-Range') ?? '') ?? [];
  const fileSize = Number(totalSize);
  if (Number(rangeStart) !== start || body.length !== Math.min(end, fileSize) - start) {
    throw new RetryableError('offline');
  }
  return { bytes: body, fileSize };
}
