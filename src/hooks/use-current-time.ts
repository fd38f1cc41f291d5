import { useEffect, useState } from 'react';

import { useServices } from './use-services';

const UPDATE_INTERVAL_MS = 30_000;

/** The wall time for relative labels such as "2 minutes ago". */
export function useCurrentTime(): number {
  const { clock, lifecycle } = useServices().platform;
  const [now, setNow] = useState(() => clock.getWallTime());
  useEffect(
    () => clock.setTimer(UPDATE_INTERVAL_MS, () => setNow(clock.getWallTime())),
    [clock, now],
  );
  useEffect(() => lifecycle.addListener(() => setNow(clock.getWallTime())), [clock, lifecycle]);
  return now;
}
