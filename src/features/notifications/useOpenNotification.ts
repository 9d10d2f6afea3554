import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useTrackEvent } from '../../api/events';
import { queryKeys } from '../../api/queryClient';
import type { ProductKey } from '../../lib/productKey';
import { openReport } from '../../navigation/routes';

/** Returns a callback that invalidates the queries of `product` and opens its report. */
export function useOpenNotification(): (product: ProductKey) => void {
  const queryClient = useQueryClient();
  const trackEvent = useTrackEvent();
  return useCallback(
    (product) => {
      trackEvent('notificationOpened');
      void queryClient.invalidateQueries({ queryKey: queryKeys.getProduct(product) });
      openReport(product);
    },
    [queryClient, trackEvent],
  );
}
