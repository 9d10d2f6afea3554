import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reloadAlerts } from '../../api/alerts';
import { useApi } from '../../api/ApiContext';
import { queryKeys } from '../../api/queryClient';
import { subscribeToFrames } from '../../api/socket';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../store/connection';
import { useIsForeground } from '../lifecycle/useIsForeground';
import { deliverNotification } from './deliverNotification';

/** Holds the socket open while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const api = useApi();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    return subscribeToFrames(api, platform.network, (frame) => {
      void reloadAlerts(queryClient);
      if (frame.type === 'notification') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.getProduct(frame.notification) });
        // After a failure the notification stays unacknowledged, and the server sends it again.
        deliverNotification(api, platform, frame.notification).catch(() => null);
      }
    });
  }, [api, platform, queryClient, isForeground, isOnline]);
}
