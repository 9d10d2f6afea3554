import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { serializeProductKey, type ProductKey } from '../lib/productKey';
import { usePlatform } from '../platform/PlatformContext';
import { reportWriteFailure } from '../store/persistence';
import { savedReports } from '../store/savedData';
import { useApi } from './ApiContext';
import { toMarketplaceQuery, type ApiClient } from './client';
import { queryKeys } from './queryClient';
import { recordView } from './recordView';
import { requireReport, runAnalysis, type AnalysisProgress } from './runAnalysis';
import type { Report } from './types';
import { useSavedQuery, type SavedQuery } from './useSavedQuery';

async function fetchReport(api: ApiClient, product: ProductKey): Promise<Report> {
  const params = { path: { id: product.productId }, query: toMarketplaceQuery(product) };
  return requireReport(await api.send((http) => http.GET('/products/{id}/analysis', { params })));
}

/** The latest ready analysis of `product`. */
export function useReport(product: ProductKey): SavedQuery<Report> {
  const api = useApi();
  const recordId = serializeProductKey(product);
  return useSavedQuery({
    queryKey: queryKeys.getReport(product),
    fetchData: () => fetchReport(api, product),
    record: useMemo(() => savedReports.getRecord(recordId), [recordId]),
  });
}

export function useRunAnalysis(
  onProgress?: (progress: AnalysisProgress) => void,
): UseMutationResult<Report, Error, { url: string; refresh?: boolean }> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { storage } = usePlatform();
  return useMutation({
    mutationFn: (request) => runAnalysis(api, { ...request, onProgress }),
    // This also runs if the user has left the screen, so a finished check is never lost.
    onSuccess: (report) => {
      recordView(report);
      savedReports
        .getRecord(serializeProductKey(report))
        .write(storage, report)
        .catch(reportWriteFailure);
      queryClient.setQueryData(queryKeys.getReport(report), report);
      // A check also records the current price.
      void queryClient.invalidateQueries({ queryKey: queryKeys.getPrices(report) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
    },
  });
}
