import { expect, it } from 'vitest';

import { searchEntries, splitAtMatch } from './search';
import { buildFile, buildFolder } from '../../../test/support/entries';

const entries = [
  buildFolder('Résumés'),
  buildFile('Résumé 2026.jpg', { mime: 'image/jpeg' }),
  buildFile("Zoë's Straße (1).txt"),
  buildFile('東京.txt'),
];

it.each([
  ['RESUME', null, ['Résumés', 'Résumé 2026.jpg']],
  ['re\u0301sume', 'Folders', ['Résumés']],
  ['  2026   res ', null, ['Résumé 2026.jpg']],
  ['zoe’s strasse (1)', null, ["Zoë's Straße (1).txt"]],
  ['京', null, ['東京.txt']],
  ['', 'Photos', ['Résumé 2026.jpg']],
  ['.*', null, []],
])('searches for %j with kind %s', (query, kind, expected) => {
  expect(searchEntries(entries, query, kind).map(({ name }) => name)).toEqual(expected);
});

it('highlights the original characters of a folded match', () => {
  expect(splitAtMatch('Große Straße', 'strass')).toEqual(['Große ', 'Straß', 'e']);
});
