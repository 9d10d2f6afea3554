import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { isSameProduct, type ProductKey } from '../lib/productKey';
import { usePlatform } from '../platform/PlatformContext';
import { dequeueAlertDeletion, useAlertDeletionStore } from '../store/alertDeletions';
import { dismissToast, showToast } from '../store/toast';
import { useApi } from './ApiContext';
import { toMarketplaceQuery, type ApiClient } from './client';
import { isConnectionError } from './errors';
import { useRequestPermission } from './notificationPermission';
import { queryKeys } from './queryClient';
import { savedAlerts } from './savedData';
import type { Alert } from './types';
import { useSavedQuery, type SavedQuery } from './useSavedQuery';

export const MAX_ACTIVE_ALERTS = 50;

/** Mutations of one scope run in order, so a queued delete cannot overtake a later save. */
const ALERT_MUTATION_SCOPE = { id: 'alerts' };

function getAlertParams(product: ProductKey): {
  path: { productId: string };
  query: ReturnType<typeof toMarketplaceQuery>;
} {
  return { path: { productId: product.productId }, query: toMarketplaceQuery(product) };
}

async function deleteAlert(api: ApiClient, product: ProductKey): Promise<void> {
  await api.send((http) => http.DELETE('/alerts/{productId}', { params: getAlertParams(product) }));
}

/** The device's alerts, without those whose deletion is queued. */
export function useAlerts(): SavedQuery<Alert[]> {
  const api = useApi();
  const deletions = useAlertDeletionStore((state) => state.deletions);
  const query = useSavedQuery({
    queryKey: queryKeys.alerts,
    fetchData: () => api.send((http) => http.GET('/alerts')),
    record: savedAlerts,
  });
  const data = useMemo(
    () => query.data?.filter((alert) => !deletions.some((key) => isSameProduct(key, alert))),
    [query.data, deletions],
  );
  return { ...query, data };
}

export function useAlert(product: ProductKey): Alert | undefined {
  return useAlerts().data?.find((alert) => isSameProduct(alert, product));
}

/** Reloads the alerts and discards any response that was requested before a change. */
export async function reloadAlerts(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.alerts });
  await queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
}

function compareNewestFirst(first: Alert, second: Alert): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Replaces or removes the cached alert of `product` at once, then reloads the list. */
function updateCachedAlert(queryClient: QueryClient, product: ProductKey, alert?: Alert): void {
  const alerts =
    queryClient.getQueryData<Alert[]>(queryKeys.alerts) ??
    queryClient.getQueryData<Alert[] | null>(queryKeys.getSaved(queryKeys.alerts)) ??
    [];
  const otherAlerts = alerts.filter((other) => !isSameProduct(other, product));
  queryClient.setQueryData(
    queryKeys.alerts,
    otherAlerts.concat(alert ?? []).sort(compareNewestFirst),
  );
  void reloadAlerts(queryClient);
}

/** Sends the queued deletions due by `time`. A connection error leaves the rest queued. */
async function sendDeletions(
  api: ApiClient,
  queryClient: QueryClient,
  time: number,
): Promise<void> {
  const { deletions } = useAlertDeletionStore.getState();
  for (const deletion of deletions.filter(({ dueAt }) => dueAt <= time)) {
    try {
      await deleteAlert(api, deletion);
      updateCachedAlert(queryClient, deletion);
    } catch (error) {
      if (isConnectionError(error)) {
        throw error;
      }
      showToast({ message: 'Couldn’t remove that alert, so it’s back on your watchlist.' });
    }
    dequeueAlertDeletion(deletion);
  }
}

export function useSendDueDeletions(): UseMutationResult<void, Error, number> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: ALERT_MUTATION_SCOPE,
    mutationFn: (time) => sendDeletions(api, queryClient, time),
  });
}

/** Asks for notification permission if it is missing, then creates, updates or re-arms the alert. */
export function useSaveAlert(product: ProductKey): UseMutationResult<Alert, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pushGateway } = usePlatform();
  const requestPermission = useRequestPermission();
  return useMutation({
    scope: ALERT_MUTATION_SCOPE,
    mutationFn: async (targetPrice) => {
      // A save ends every undo period: a deleted alert must not count toward the cap.
      dismissToast();
      await sendDeletions(api, queryClient, Infinity);
      if ((await pushGateway.getPermission()) !== 'granted') {
        await requestPermission();
      }
      await api.syncDevice();
      const params = getAlertParams(product);
      return api.send((http) => http.PUT('/alerts/{productId}', { params, body: { targetPrice } }));
    },
    onSuccess: (alert) => updateCachedAlert(queryClient, product, alert),
    // The server may have refused the target because it knows a newer price.
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.getReport(product) });
      void reloadAlerts(queryClient);
    },
  });
}
