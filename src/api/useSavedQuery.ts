import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { reportWriteFailure } from '../store/persistence';
import type { StoredRecord } from '../store/records';
import { queryKeys } from './queryClient';

interface SavedQueryOptions<Data> {
  queryKey: QueryKey;
  fetchData: () => Promise<Data>;
  /** Must keep its identity between renders. */
  record: StoredRecord<Data>;
}

export interface SavedQuery<Data> {
  /** The server's data, or the saved copy until the server has answered. */
  data: Data | undefined;
  /** Storage holds no copy, and a request is under way. */
  isLoading: boolean;
  /** Storage holds no copy, and the request failed or waits for a connection. */
  isUnavailable: boolean;
  error: Error | null;
  refetch: () => Promise<{ isError: boolean }>;
}

/** A query whose latest result is saved on the phone and shown again whatever its age. */
export function useSavedQuery<Data>(options: SavedQueryOptions<Data>): SavedQuery<Data> {
  const { queryKey, fetchData, record } = options;
  const { storage } = usePlatform();
  const remote = useQuery({ queryKey, queryFn: fetchData });
  const saved = useQuery({
    queryKey: queryKeys.getSaved(queryKey),
    queryFn: () => record.read(storage),
    enabled: remote.data === undefined,
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (remote.data !== undefined) {
      record.write(storage, remote.data).catch(reportWriteFailure);
    }
  }, [record, storage, remote.data]);

  const data = remote.data ?? saved.data ?? undefined;
  const isMissing = data === undefined && !saved.isPending;
  return {
    data,
    isLoading: isMissing && remote.isFetching,
    isUnavailable: isMissing && !remote.isFetching,
    error: remote.error,
    refetch: remote.refetch,
  };
}
