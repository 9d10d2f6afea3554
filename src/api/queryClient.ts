import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { serializeProductKey, type ProductKey } from '../lib/productKey';
import { isClientError } from './errors';

const STALE_TIME_MS = 30_000;

export const queryKeys = {
  alerts: ['alerts'],
  notificationPermission: ['notificationPermission'],
  /** The copy in storage of the query with `queryKey`. */
  getSaved: (queryKey: QueryKey) => ['saved', ...queryKey],
  /** The prefix of every query about `product`. */
  getProduct: (product: ProductKey) => ['product', serializeProductKey(product)],
  getReport: (product: ProductKey) => [...queryKeys.getProduct(product), 'report'],
  getPrices: (product: ProductKey) => [...queryKeys.getProduct(product), 'prices'],
  getReviews: (product: ProductKey) => [...queryKeys.getProduct(product), 'reviews'],
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
      },
      // A write fails at once while offline, instead of running later without the user.
      mutations: { networkMode: 'always' },
    },
  });
}
