import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

/** The estimator's running time grows quadratically with the length of its input. */
const MAX_CHECKED_LENGTH = 40;

const STRENGTH_HINTS = [
  'Very weak. Try four unrelated words.',
  'Weak. Try four unrelated words.',
  'Fair. Another word would help.',
  'Good password.',
  'Strong password.',
] as const;

let estimator: ZxcvbnFactory | undefined;

export function describePasswordStrength(password: string, vaultName: string): string {
  // Indexing the dictionaries is slow, so it is deferred until the first use.
  estimator ??= new ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: MAX_CHECKED_LENGTH,
  });
  return STRENGTH_HINTS[estimator.check(password, [vaultName, 'tuckaway']).score];
}
