import { useCallback, useEffect } from 'react';

import { getIsOnline } from '../store/connection';
import { useSettingsStore } from '../store/settings';
import { useApi } from './ApiContext';
import type { EventName } from './types';

/** Events carry their name and the device ID only. They are never queued or retried. */
export function useTrackEvent(): (name: EventName) => void {
  const api = useApi();
  return useCallback(
    (name) => {
      if (!useSettingsStore.getState().analyticsOptOut && getIsOnline()) {
        api.send((http) => http.POST('/events', { body: { name } })).catch(() => null);
      }
    },
    [api],
  );
}

export function useMountEvent(name: EventName): void {
  const trackEvent = useTrackEvent();
  useEffect(() => trackEvent(name), [trackEvent, name]);
}
