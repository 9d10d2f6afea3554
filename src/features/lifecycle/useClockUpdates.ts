import { useEffect } from 'react';

import { MINUTE_MS } from '../../lib/dates';
import { advanceClock } from '../../store/clock';
import { useIsForeground } from './useIsForeground';

export function useClockUpdates(): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    advanceClock();
    const timer = setInterval(advanceClock, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
