import { expect, it } from 'vitest';

import { bytesSource } from '../bytes';
import { readCaptureTime } from './capture-time';

function buildBox(type, content) {
  const header = Buffer.from(`\0\0\0\0${type}`);
  header.writeUInt32BE(8 + content.length);
  return Buffer.concat([header, content]);
}

function buildMovie(creationSeconds) {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(creationSeconds, 4);
  return Buffer.concat([
    buildBox('ftyp', Buffer.alloc(8)),
    buildBox('mdat', Buffer.alloc(100)),
    buildBox('moov', buildBox('mvhd', movieHeader)),
  ]);
}

it.each([
  [
    'the earliest EXIF date',
    'image/heic',
    Buffer.from(['2024:01:02 03:04:05', '2019:05:01 12:00:00', ''].join('\0')),
    new Date(2019, 4, 1, 12).getTime(),
  ],
  ['null for an unset EXIF date', 'image/jpeg', Buffer.from('0000:00:00 00:00:00\0'), null],
  [
    'the creation time of a movie',
    'video/mp4',
    buildMovie(3_639_556_800),
    Date.UTC(2019, 4, 1, 12),
  ],
  ['null for an unset movie time', 'video/mp4', buildMovie(0), null],
  ['null for a truncated movie', 'video/mp4', buildMovie(3_639_556_800).subarray(0, 135), null],
  ['null for boxes of size 0', 'video/mp4', Buffer.alloc(100), null],
])('returns %s', async (_description, mime, bytes, expected) => {
  expect(await readCaptureTime(bytesSource(bytes), mime)).toBe(expected);
});
