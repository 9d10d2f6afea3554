import { useTrackEvent } from '../../api/events';
import type { ProductKey } from '../../lib/productKey';
import { dequeueAlertDeletion, enqueueAlertDeletion } from '../../store/alertDeletions';
import { showToast, TOAST_DURATION_MS } from '../../store/toast';

/** Returns a function that queues the deletion of the product's alert and offers to undo it. */
export function useDeleteAlert(product: ProductKey): () => void {
  const trackEvent = useTrackEvent();
  return () => {
    trackEvent('alertDeleted');
    enqueueAlertDeletion(product, TOAST_DURATION_MS);
    showToast({ message: 'Removed from watchlist', onUndo: () => dequeueAlertDeletion(product) });
  };
}
