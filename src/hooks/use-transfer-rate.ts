import { useEffect, useRef, useState } from 'react';

import { useServices } from './use-services';

const WINDOW_MS = 10_000;
const MIN_ELAPSED_MS = 300;

/** Returns the recent growth of `bytesDone` in bytes per second, or null until it is measurable. */
export function useTransferRate(bytesDone: number): number | null {
  const { clock } = useServices().platform;
  const samplesRef = useRef<{ time: number; bytesDone: number }[]>([]);
  const [rate, setRate] = useState<number | null>(null);

  useEffect(() => {
    const now = clock.getMonotonicTime();
    // The newest sample is always kept, because one part can take longer than the window.
    const samples = samplesRef.current.filter(
      ({ time }, index, all) => now - time <= WINDOW_MS || index === all.length - 1,
    );
    samplesRef.current = [...samples, { time: now, bytesDone }];
    const [oldest] = samples;
    if (oldest && now - oldest.time >= MIN_ELAPSED_MS && bytesDone > oldest.bytesDone) {
      setRate(((bytesDone - oldest.bytesDone) * 1000) / (now - oldest.time));
    }
  }, [clock, bytesDone]);
  return rate;
}
