import { expect, it } from 'vitest';

import { outsideName, planExport } from './outside';
import { buildFile, buildFolder, buildTree } from '../../../test/support/entries';

it.each([
  ['../../etc/passwd', '.._.._etc_passwd'],
  ['..', 'Untitled'],
  ['a\\b:c?.txt', 'a_b_c_.txt'],
  ['CON.txt', '_CON.txt'],
  ['%2e%2e%2f [1].txt', '%2e%2e%2f [1].txt'],
  [`${'東'.repeat(200)}.pdf`, `${'東'.repeat(83)}.pdf`],
])('exports the name %j as one safe path segment', (name, expected) => {
  expect(outsideName({ kind: 'file', name })).toBe(expected);
});

it('plans an export that overwrites neither existing files nor its own', () => {
  const tree = buildTree(
    buildFolder('Tax'),
    buildFile('a?', { parentId: 'Tax' }),
    buildFile('a*', { parentId: 'Tax' }),
  );
  expect([...planExport(tree, tree.children(null), [{ name: 'tax' }]).values()]).toEqual([
    'Tax (2)',
    'Tax (2)/a_',
    'Tax (2)/a_ (2)',
  ]);
});
