import { useEffect } from 'react';

import { useSendDueDeletions } from '../../api/alerts';
import { usePlatform } from '../../platform/PlatformContext';
import { useAlertDeletionStore } from '../../store/alertDeletions';
import { useIsOnline } from '../../store/connection';
import { collectNotifications } from '../notifications/collectNotifications';

/** Sends each queued deletion when its undo period has ended and the app is online. */
export function useAlertDeletionQueue(): void {
  const deletions = useAlertDeletionStore((state) => state.deletions);
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSendDueDeletions();
  const platform = usePlatform();

  // A queued deletion suppresses its alert's notification, which is due if the alert is restored.
  useEffect(
    () =>
      useAlertDeletionStore.subscribe((state, previousState) => {
        if (state.deletions.length < previousState.deletions.length) {
          collectNotifications(platform).catch(() => null);
        }
      }),
    [platform],
  );

  useEffect(() => {
    if (!isOnline || isPending || deletions.length === 0) {
      return undefined;
    }
    const earliestDueAt = Math.min(...deletions.map(({ dueAt }) => dueAt));
    const timer = setTimeout(() => mutate(earliestDueAt), Math.max(earliestDueAt - Date.now(), 0));
    return () => clearTimeout(timer);
  }, [deletions, isOnline, isPending, mutate]);
}
