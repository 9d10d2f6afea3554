import { useEffect } from 'react';

import { useSendAlertChanges } from '../../api/alerts';
import { isConnectionError } from '../../api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { useAlertChangeStore } from '../../store/alertChanges';
import { useIsOnline } from '../../store/connection';
import { collectNotifications } from '../notifications/collectNotifications';

export const SERVER_ERROR_RETRY_DELAY_MS = 10_000;

/** Sends the queued deletions and restorations whenever the app is online. */
export function useAlertChangeQueue(): void {
  const changes = useAlertChangeStore((state) => state.changes);
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useSendAlertChanges();
  const platform = usePlatform();

  // A queued change suppresses its alert's notification, which is due if the alert stays.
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
    if (changes.length === 0 || !isOnline || isPending) {
      return undefined;
    }
    const delayMs = error && !isConnectionError(error) ? SERVER_ERROR_RETRY_DELAY_MS : 0;
    const timer = setTimeout(() => mutate(), delayMs);
    return () => clearTimeout(timer);
  }, [changes, isOnline, isPending, error, mutate]);
}
