import { useMemo } from 'react';

import { serializeProductKey, type ProductKey } from '../lib/productKey';
import { savedPrices } from '../store/savedData';
import { useApi } from './ApiContext';
import { toMarketplaceQuery } from './client';
import { queryKeys } from './queryClient';
import type { PricePoint } from './types';
import { useSavedQuery, type SavedQuery } from './useSavedQuery';

/** The whole daily history, so that changing the range needs no request and works offline. */
export function usePrices(product: ProductKey): SavedQuery<PricePoint[]> {
  const api = useApi();
  const recordId = serializeProductKey(product);
  return useSavedQuery({
    queryKey: queryKeys.getPrices(product),
    fetchData: () =>
      api.send((http) =>
        http.GET('/products/{id}/prices', {
          params: {
            path: { id: product.productId },
            query: { ...toMarketplaceQuery(product), range: 'All' },
          },
        }),
      ),
    record: useMemo(() => savedPrices.getRecord(recordId), [recordId]),
  });
}
