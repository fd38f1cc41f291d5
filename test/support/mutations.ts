import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 300 };

/** Generates copies of `bytes` in which one short range was replaced, deleted or inserted. */
export function arbitraryMutation(bytes) {
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
    .map(([offset, deleteCount, inserted]) =>
      Uint8Array.from([
        ...bytes.subarray(0, offset),
        ...inserted,
        ...bytes.subarray(offset + deleteCount),
      ]),
    )
    .filter((mutated) => Buffer.compare(mutated, bytes) !== 0);
}
