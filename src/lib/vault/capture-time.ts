import type { ByteSource } from '../../platform/files';

// Photo pickers and share sheets provide a fresh copy without the original's modification time, so
// the capture time is read from the media itself.

const MAX_EXIF_SCAN_BYTES = 32 * 1024;
const EXIF_DATE_PATTERN = /((?:19|20)\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)\0/g;

const MAX_BOXES_PER_LEVEL = 32;
const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);

/** Returns the capture time of a photo or video in Unix milliseconds, or null if it has none. */
export async function readCaptureTime(source: ByteSource, mime: string): Promise<number | null> {
  if (mime.startsWith('image/')) return readExifTime(source);
  return mime.startsWith('video/') ? readMovieHeaderTime(source) : null;
}

/** EXIF dates are NUL-terminated ASCII in JPEG, HEIC and raw files alike. The earliest is the capture. */
async function readExifTime(source: ByteSource): Promise<number | null> {
  const text = String.fromCharCode(
    ...(await source.read(0, Math.min(source.size, MAX_EXIF_SCAN_BYTES))),
  );
  const times = (text.match(EXIF_DATE_PATTERN) ?? [])
    .map((date) => Date.parse(date.replace(EXIF_DATE_PATTERN, '$1-$2-$3T$4')))
    .filter(Number.isFinite);
  return times.length > 0 ? Math.min(...times) : null;
}

/** Reads `creation_time` from the `moov/mvhd` box of an MP4 or QuickTime file. */
async function readMovieHeaderTime(source: ByteSource): Promise<number | null> {
  const movieOffset = await findBoxContent(source, 0, 'moov');
  const headerOffset =
    movieOffset === null ? null : await findBoxContent(source, movieOffset, 'mvhd');
  const header = headerOffset === null ? null : await readView(source, headerOffset, 12);
  if (!header) return null;
  const seconds = header.getUint8(0) === 1 ? readUint64(header, 4) : header.getUint32(4);
  const time = MP4_EPOCH_MS + seconds * 1000;
  return time > 0 ? time : null;
}

/** Returns the content offset of the first box of `type` among the siblings at `startOffset`. */
async function findBoxContent(
  source: ByteSource,
  startOffset: number,
  type: string,
): Promise<number | null> {
  let offset = startOffset;
  for (let boxCount = 0; boxCount < MAX_BOXES_PER_LEVEL; boxCount++) {
    const header = await readView(source, offset, 16);
    if (!header) return null;
    const hasLargeSize = header.getUint32(0) === 1;
    const boxType = String.fromCharCode(...new Uint8Array(header.buffer, header.byteOffset + 4, 4));
    if (boxType === type) return offset + (hasLargeSize ? 16 : 8);
    offset += hasLargeSize ? readUint64(header, 8) : header.getUint32(0);
  }
  return null;
}

async function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView | null> {
  if (offset + length > source.size) return null;
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
