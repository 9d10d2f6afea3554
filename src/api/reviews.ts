import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ProductKey } from '../lib/productKey';
import { useApi } from './ApiContext';
import { toMarketplaceQuery } from './client';
import { queryKeys } from './queryClient';
import type { ReviewPage, ReviewSort, Topic } from './types';

export interface ReviewFilter {
  sort: ReviewSort;
  hideFlagged: boolean;
  onlyFlagged?: boolean;
  topic?: Topic;
}

/**
 * The reviews behind the report with `analysisId`. If the server has a newer analysis, the report
 * is reloaded; its new ID then restarts this query, so the counts of both screens match.
 */
export function useReviews(
  product: ProductKey,
  analysisId: string,
  filter: ReviewFilter,
): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: [...queryKeys.getReviews(product), analysisId, filter],
    queryFn: async ({ pageParam: cursor }) => {
      const query = { ...toMarketplaceQuery(product), ...filter, cursor };
      const page = await api.send((http) =>
        http.GET('/products/{id}/reviews', { params: { path: { id: product.productId }, query } }),
      );
      if (page.analysisId !== analysisId) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.getReport(product) });
      }
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // The reviews of one analysis never change.
    staleTime: Infinity,
  });
}
