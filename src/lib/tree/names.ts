import { AppError } from '../errors';
import { countCharacters } from '../text';
import type { Entry } from './entry';

const MAX_NAME_LENGTH = 255;
const MAX_EXTENSION_LENGTH = 16;

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;

type Named = Pick<Entry, 'name' | 'kind'>;

/** Puts a stem and an ending together, shortening the stem if the result must fit somewhere. */
export type Fit = (stem: string, ending: string) => string;

/** Two names clash when their keys are equal. */
export function nameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function tidyName(typed: string): string {
  return typed.normalize('NFC').trim();
}

/** Why a typed name can't be used, or null if it can. */
export function nameProblem(typed: string, maxLength: number = MAX_NAME_LENGTH): string | null {
  const name = tidyName(typed);
  if (name === '') return 'Enter a name.';
  if (countCharacters(name) > maxLength) return `Use at most ${maxLength} characters.`;
  if (name.includes('/')) return 'A name cannot contain "/".';
  if (name.search(CONTROL_CHARACTERS) >= 0)
    return 'A name cannot contain tabs, line breaks or other control characters.';
  if (name === '.' || name === '..') return 'A name cannot be "." or "..".';
  return null;
}

export function acceptName(typed: string, maxLength?: number): string {
  const problem = nameProblem(typed, maxLength);
  if (problem) throw new AppError('invalid-input', { message: problem });
  return tidyName(typed);
}

/** Turns any name from outside into a valid one. */
export function mendName({ name, kind }: Named, fit = fitCharacters): string {
  const clean = tidyName(name).replace(CONTROL_CHARACTERS, '_').replaceAll('/', '_');
  if (clean === '' || clean === '.' || clean === '..') return 'Untitled';
  return fit(...splitExtension({ name: clean, kind }));
}

const fitCharacters: Fit = (stem, ending) => {
  if (stem.length + ending.length <= MAX_NAME_LENGTH) return stem + ending;
  const room = MAX_NAME_LENGTH - countCharacters(ending);
  return Array.from(stem).slice(0, room).join('').trimEnd() + ending;
};

function splitExtension({ name, kind }: Named): [stem: string, extension: string] {
  const dot = name.lastIndexOf('.');
  const hasExtension = kind === 'file' && dot > 0 && name.length - dot <= MAX_EXTENSION_LENGTH;
  return hasExtension ? [name.slice(0, dot), name.slice(dot)] : [name, ''];
}

/** " (2)", " (3)" and so on. */
function numbered(attempt: number): string {
  return ` (${attempt + 1})`;
}

/** Hands out free names within one folder. */
export class FolderNames {
  private readonly taken: Set<string>;
  /** Where the search for each name got to, which keeps many equal names from costing n². */
  private readonly attempts = new Map<string, number>();

  constructor(
    present: readonly { name: string }[],
    private readonly fit = fitCharacters,
    private readonly suffix: (attempt: number) => string = numbered,
  ) {
    this.taken = new Set(present.map(({ name }) => nameKey(name)));
  }

  /** Takes the name if it is free, and otherwise the first free one with a suffix. */
  claim(wanted: Named): string {
    const wantedKey = nameKey(wanted.name);
    let { name } = wanted;
    let key = wantedKey;
    while (this.taken.has(key)) {
      const attempt = (this.attempts.get(wantedKey) ?? 0) + 1;
      this.attempts.set(wantedKey, attempt);
      const [stem, extension] = splitExtension(wanted);
      name = this.fit(stem, this.suffix(attempt) + extension);
      key = nameKey(name);
    }
    this.taken.add(key);
    return name;
  }
}
