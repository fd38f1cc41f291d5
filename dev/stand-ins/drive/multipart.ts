import type { Request } from 'express';

import { getRawBody } from '../api-support';
import { createDriveError } from './resources';

/** Splits a multipart/related or multipart/mixed request body into its parts. */
export function parseMultipart(request: Request): { headers: string; body: Buffer }[] {
  const boundary = /boundary="?([^";]+)/.exec(request.get('Content-Type') ?? '')?.[1] ?? '';
  // latin1 maps each byte to one character, so binary content survives the string operations.
  const sections = `\r\n${getRawBody(request).toString('latin1')}`.split(`\r\n--${boundary}`);
  if (!sections.at(-1)?.startsWith('--'))
    throw createDriveError(400, 'badContent', 'Malformed multipart body.');
  return sections.slice(1, -1).map((section) => {
    const headersEnd = section.indexOf('\r\n\r\n');
    return {
      headers: section.slice(0, headersEnd),
      body: Buffer.from(section.slice(headersEnd + 4), 'latin1'),
    };
  });
}
