import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import { usePlatform } from '../../platform/PlatformContext';
import { getIsOnline, useConnectionStore } from '../../store/connection';
import { useIsForeground } from './useIsForeground';

const PROBE_INTERVAL_MS = 5000;

/** Keeps the connection store current, and pauses and resumes queries with it. */
export function useConnectionMonitor(): void {
  const api = useApi();
  const { network } = usePlatform();
  const isForeground = useIsForeground();
  const { isNetworkConnected, isServerReachable } = useConnectionStore();

  useEffect(
    () =>
      network.onConnectionChange((isConnected) => {
        useConnectionStore.setState({ isNetworkConnected: isConnected });
      }),
    [network],
  );
  useEffect(() => useConnectionStore.subscribe(() => onlineManager.setOnline(getIsOnline())), []);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  const canProbe = isForeground && isNetworkConnected;
  useEffect(() => {
    if (canProbe) {
      void api.probeServer();
    }
  }, [api, canProbe]);
  useEffect(() => {
    if (!canProbe || isServerReachable) {
      return undefined;
    }
    const timer = setInterval(() => api.probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, canProbe, isServerReachable]);
}
