import { useTrackEvent } from '../../api/events';
import type { Alert } from '../../api/types';
import { enqueueAlertChange } from '../../store/alertChanges';
import { showToast } from '../../store/toast';

/** Returns a function that deletes an alert and offers to restore it. */
export function useDeleteAlert(): (alert: Alert) => void {
  const trackEvent = useTrackEvent();
  return (alert) => {
    trackEvent('alertDeleted');
    enqueueAlertChange({ action: 'delete', alert });
    showToast({
      message: 'Removed from watchlist',
      onUndo: () => enqueueAlertChange({ action: 'restore', alert }),
    });
  };
}
