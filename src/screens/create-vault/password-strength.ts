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

const estimator = new ZxcvbnFactory({
  dictionary,
  graphs: adjacencyGraphs,
  maxLength: MAX_CHECKED_LENGTH,
});

export function describePasswordStrength(password: string, vaultName: string): string {
  return STRENGTH_HINTS[estimator.check(password, [vaultName, 'tuckaway']).score];
}
