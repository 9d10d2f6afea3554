import { useEffect } from 'react';

import { useAlerts } from '../../api/alerts';
import { serializeProductKey } from '../../lib/productKey';
import { usePlatform } from '../../platform/PlatformContext';
import { useHistoryStore } from '../../store/history';
import { reportWriteFailure } from '../../store/persistence';
import { savedPrices, savedReports } from '../../store/savedData';
import { TOAST_DURATION_MS } from '../../store/toast';

/** A price history can hold thousands of points, so fewer are kept than reports. */
const MAX_RECENT_PRICE_HISTORIES = 20;

/** Longer than the undo period, so that an undone delete still finds its report. */
const PRUNE_DELAY_MS = TOAST_DURATION_MS + 1000;

/** Bounds the saved reports and prices to the products in History and on the Watchlist. */
export function useSavedDataPruning(): void {
  const { storage } = usePlatform();
  const entries = useHistoryStore((state) => state.entries);
  const alerts = useAlerts().data;

  useEffect(() => {
    const timer = setTimeout(() => {
      const watchedIds = alerts?.map(serializeProductKey) ?? [];
      const viewedIds = entries.map(serializeProductKey);
      const recentIds = viewedIds.slice(0, MAX_RECENT_PRICE_HISTORIES);
      Promise.all([
        savedReports.removeAllExcept(storage, [...watchedIds, ...viewedIds]),
        savedPrices.removeAllExcept(storage, [...watchedIds, ...recentIds]),
      ]).catch(reportWriteFailure);
    }, PRUNE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [storage, entries, alerts]);
}
