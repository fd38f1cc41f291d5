import { describe, it, vi } from 'vitest';

import { Random } from './random';
import { runSimulation } from './simulation';

// SEEDS=n runs n seeds for each provider. FIRST_SEED=k SEEDS=1 reproduces seed k.
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from(
  { length: Number(process.env.SEEDS ?? 300) },
  (_, index) => firstSeed + index,
);

describe.each(['gdrive', 'dropbox'])('the sync invariants on %s', (providerId) => {
  it.each(seeds)('hold for seed %i', async (seed) => {
    const random = new Random(seed);
    // Entry ids and retry jitter are the only randomness that does not come from the cipher.
    vi.spyOn(crypto, 'randomUUID').mockImplementation(() => random.nextId());
    vi.spyOn(Math, 'random').mockImplementation(() => random.nextFloat());
    await runSimulation(providerId, random);
  });
});
