import { useEffect } from 'react';

import { useSendDueDeletions } from '../../api/alerts';
import { useAlertDeletionStore } from '../../store/alertDeletions';
import { useIsOnline } from '../../store/connection';

/** Sends each queued deletion when its undo period has ended and the app is online. */
export function useAlertDeletionQueue(): void {
  const deletions = useAlertDeletionStore((state) => state.deletions);
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSendDueDeletions();

  useEffect(() => {
    if (!isOnline || isPending || deletions.length === 0) {
      return undefined;
    }
    const earliestDueAt = Math.min(...deletions.map(({ dueAt }) => dueAt));
    const timer = setTimeout(() => mutate(earliestDueAt), Math.max(earliestDueAt - Date.now(), 0));
    return () => clearTimeout(timer);
  }, [deletions, isOnline, isPending, mutate]);
}
