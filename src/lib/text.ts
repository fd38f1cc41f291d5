/** Counts code points after composing accents, so that every keyboard gives the same count. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Orders by code unit, which is the same on every device and in every locale. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Letters that have no accent to strip, but that people type as plain ones. */
const PLAIN_LETTERS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const ACCENT_OR_SPECIAL = new RegExp(
  `[\\u0300-\\u036f${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** Drops case and accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_SPECIAL, (letter) => PLAIN_LETTERS[letter] ?? '');
}

/** "1 file", "2,000 files". */
export function countOf(count: number, noun: string): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`;
}
