import { AppError, type ErrorKind } from '../../errors';
import { RateLimitError, RetryableError } from '../api-client';

const ERROR_KINDS_BY_TAG: Partial<Record<string, ErrorKind>> = {
  insufficient_space: 'provider-full',
  not_found: 'not-found',
  not_folder: 'not-found',
  not_file: 'not-found',
  conflict: 'conflict',
  // An invalidated cursor. The next sync pass restarts the listing.
  reset: 'provider-busy',
};

/** An endpoint error. Dropbox nests tagged unions; `tags` lists their tags, outermost first. */
export class DropboxError extends AppError {
  constructor(
    readonly tags: string[],
    /** The session's offset, for the `incorrect_offset` tag. */
    readonly correctOffset: number | undefined,
  ) {
    super(tags.map((tag) => ERROR_KINDS_BY_TAG[tag]).find(Boolean) ?? 'provider-refused');
  }
}

export function hasErrorTag(error: unknown, tag: string): error is DropboxError {
  return error instanceof DropboxError && error.tags.includes(tag);
}

/** Converts the `error` of a 409 response, or the `failure` of a batch entry. */
export function toAppError(errorUnion: unknown): AppError {
  const fields = flattenFields(errorUnion);
  const tags = fields.filter(([key]) => key === '.tag').map(([, tag]) => String(tag));
  if (tags.includes('too_many_write_operations')) return new RateLimitError();
  if (tags.includes('content_hash_mismatch')) return new RetryableError('provider-busy');
  const correctOffset = fields.find(([key]) => key === 'correct_offset')?.[1];
  return new DropboxError(tags, typeof correctOffset === 'number' ? correctOffset : undefined);
}

function flattenFields(value: unknown): [key: string, value: unknown][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]: [string, unknown]) => [
    [key, child],
    ...flattenFields(child),
  ]);
}
