import { ErrorResponse } from '../api-support';

export type Union = Record<string, unknown> & { '.tag': string };

/** Nests tags as Stone does: `nestTags('a', 'b')` is `{".tag": "a", "a": {".tag": "b"}}`. */
export function nestTags(tag: string, ...innerTags: string[]): Union {
  const [nextTag, ...remainingTags] = innerTags;
  return nextTag ? { '.tag': tag, [tag]: nestTags(nextTag, ...remainingTags) } : { '.tag': tag };
}

export class EndpointError extends ErrorResponse {
  constructor(
    readonly union: Union,
    status = 409,
  ) {
    super(status, { error_summary: `${union['.tag']}/..`, error: union });
  }
}

/** Runs one entry of a batch, and returns its `success` or `failure` union. */
export function runBatchEntry(operation: () => object): Union {
  try {
    return { ...operation(), '.tag': 'success' };
  } catch (error) {
    if (!(error instanceof EndpointError)) throw error;
    return { '.tag': 'failure', failure: error.union };
  }
}
