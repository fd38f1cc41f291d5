import { getOrMake } from '../collections';
import type { NewEntry } from './entry';

export type Category =
  'folder' | 'image' | 'video' | 'audio' | 'pdf' | 'text' | 'document' | 'archive' | 'other';

const BY_MEDIA_TYPE: [RegExp, Category][] = [
  // An SVG can hold scripts and links, so it is shown as the text that it is.
  [/^text\/|^image\/svg|^application\/(json|xml|yaml|toml|sql|javascript|x-sh)$/, 'text'],
  [/^image\//, 'image'],
  [/^video\//, 'video'],
  [/^audio\//, 'audio'],
  [/^application\/pdf$/, 'pdf'],
  [/officedocument|opendocument|msword|ms-excel|ms-powerpoint|vnd\.apple\.|epub|rtf/, 'document'],
  [/zip|x-tar|rar|7z|x-xz/, 'archive'],
];

const known = new Map<string, Category>();

export function categoryOf({ kind, mime }: Pick<NewEntry, 'kind' | 'mime'>): Category {
  if (kind === 'folder') return 'folder';
  return getOrMake(known, mime, classify);
}

function classify(mime: string): Category {
  return BY_MEDIA_TYPE.find(([pattern]) => pattern.test(mime))?.[1] ?? 'other';
}

/** Photos and videos: what gets a preview and is shown inline. */
export function isMedia(entry: NewEntry): boolean {
  const category = categoryOf(entry);
  return category === 'image' || category === 'video';
}
