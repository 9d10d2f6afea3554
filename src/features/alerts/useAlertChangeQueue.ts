import { useEffect } from 'react';

import { useSendAlertChanges } from '../../api/alerts';
import { usePlatform } from '../../platform/PlatformContext';
import { useAlertChangeStore } from '../../store/alertChanges';
import { useIsOnline } from '../../store/connection';
import { collectNotifications } from '../notifications/collectNotifications';

/** Sends the queued deletions and restorations whenever the app is online. */
export function useAlertChangeQueue(): void {
  const changes = useAlertChangeStore((state) => state.changes);
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSendAlertChanges();
  const platform = usePlatform();

  // A queued deletion suppresses its alert's notification, which is due if the alert stays.
  useEffect(
    () =>
      useAlertChangeStore.subscribe((state, previousState) => {
        if (state.changes.length < previousState.changes.length) {
          collectNotifications(platform).catch(() => null);
        }
      }),
    [platform],
  );

  useEffect(() => {
    if (changes.length > 0 && isOnline && !isPending) {
      mutate();
    }
  }, [changes, isOnline, isPending, mutate]);
}
