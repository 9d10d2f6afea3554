import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { isSameProduct, type ProductKey } from '../lib/productKey';
import { usePlatform } from '../platform/PlatformContext';
import {
  dequeueAlertChange,
  getNextAlertChange,
  useAlertChangeStore,
  type AlertChange,
} from '../store/alertChanges';
import { savedAlerts } from '../store/savedData';
import { dismissToast, showToast } from '../store/toast';
import { useApi } from './ApiContext';
import { toMarketplaceQuery, type ApiClient } from './client';
import { isClientError, isConnectionError } from './errors';
import { useRequestPermission } from './notificationPermission';
import { queryKeys } from './queryClient';
import type { Alert } from './types';
import { useSavedQuery, type SavedQuery } from './useSavedQuery';

export const MAX_ACTIVE_ALERTS = 50;

/** Mutations of one scope run in order, so a queued change cannot overtake a later save. */
const ALERT_MUTATION_SCOPE = { id: 'alerts' };

const CHANGE_FAILURE_MESSAGES = {
  delete: 'Couldn’t remove that alert, so it’s back on your watchlist.',
  restore: 'Couldn’t put that alert back. Open the product to set it again.',
};

function getAlertParams(product: ProductKey): {
  path: { productId: string };
  query: ReturnType<typeof toMarketplaceQuery>;
} {
  return { path: { productId: product.productId }, query: toMarketplaceQuery(product) };
}

function compareNewestFirst(first: Alert, second: Alert): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Replaces the alert of `product` with `alert`, or removes it if `alert` is undefined. */
function replaceAlert(alerts: Alert[], product: ProductKey, alert?: Alert): Alert[] {
  const otherAlerts = alerts.filter((other) => !isSameProduct(other, product));
  return otherAlerts.concat(alert ?? []).sort(compareNewestFirst);
}

function applyChange(alerts: Alert[], { action, alert }: AlertChange): Alert[] {
  return replaceAlert(alerts, alert, action === 'restore' ? alert : undefined);
}

/** The device's alerts as they will be once the queued changes are sent. */
export function useAlerts(): SavedQuery<Alert[]> {
  const api = useApi();
  const changes = useAlertChangeStore((state) => state.changes);
  const query = useSavedQuery({
    queryKey: queryKeys.alerts,
    fetchData: () => api.send((http) => http.GET('/alerts')),
    record: savedAlerts,
  });
  const data = useMemo(
    () => query.data && changes.reduce(applyChange, query.data),
    [query.data, changes],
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

/** Replaces or removes the cached alert of `product` at once, then reloads the list. */
function updateCachedAlert(queryClient: QueryClient, product: ProductKey, alert?: Alert): void {
  const alerts =
    queryClient.getQueryData<Alert[]>(queryKeys.alerts) ??
    queryClient.getQueryData<Alert[] | null>(queryKeys.getSaved(queryKeys.alerts)) ??
    [];
  queryClient.setQueryData(queryKeys.alerts, replaceAlert(alerts, product, alert));
  void reloadAlerts(queryClient);
}

/** Resolves with the product's alert after `change`, if it has one. */
async function sendChange(api: ApiClient, change: AlertChange): Promise<Alert | undefined> {
  const params = getAlertParams(change.alert);
  if (change.action === 'delete') {
    await api.send((http) => http.DELETE('/alerts/{productId}', { params }));
    return undefined;
  }
  const { targetPrice, createdAt, triggeredAt, triggeredPrice } = change.alert;
  const body = { targetPrice, createdAt, triggeredAt, triggeredPrice };
  return api.send((http) => http.POST('/alerts/{productId}/restoration', { params, body }));
}

/** A queued restoration holds the only copy of its alert, so a 5xx status is retried too. */
function isRetryable(change: AlertChange, error: unknown): boolean {
  return change.action === 'restore' ? !isClientError(error) : isConnectionError(error);
}

/** Sends the queued changes in order. A retryable error leaves the rest queued. */
async function sendChanges(api: ApiClient, queryClient: QueryClient): Promise<void> {
  for (let change = getNextAlertChange(); change; change = getNextAlertChange()) {
    try {
      updateCachedAlert(queryClient, change.alert, await sendChange(api, change));
    } catch (error) {
      if (isRetryable(change, error)) {
        throw error;
      }
      showToast({ message: CHANGE_FAILURE_MESSAGES[change.action] });
    }
    dequeueAlertChange(change);
  }
}

export function useSendAlertChanges(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: ALERT_MUTATION_SCOPE,
    mutationFn: () => sendChanges(api, queryClient),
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
      // A save ends the undo period, since a later restoration could exceed MAX_ACTIVE_ALERTS.
      dismissToast();
      await sendChanges(api, queryClient);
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
