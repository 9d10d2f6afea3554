import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../../api/client';
import { createQueryClient } from '../../api/queryClient';
import type { PlatformAdapters } from '../../platform/types';
import { setServerReachable, useConnectionStore } from '../../store/connection';
import { loadDeviceIdentity } from '../../store/device';
import { loadStores } from '../../store/persistence';
import { useSettingsStore } from '../../store/settings';

export interface Services {
  api: ApiClient;
  queryClient: QueryClient;
}

/** Loads everything that the first screen needs. It makes no request. */
export async function startServices(platform: PlatformAdapters): Promise<Services> {
  const [device, isNetworkConnected] = await Promise.all([
    loadDeviceIdentity(platform.storage),
    platform.network.isConnected(),
    loadStores(platform.storage),
  ]);
  useConnectionStore.setState({ isNetworkConnected, isServerReachable: true });
  onlineManager.setOnline(isNetworkConnected);
  const api = new ApiClient({
    platform,
    device,
    getAnalyticsOptOut: () => useSettingsStore.getState().analyticsOptOut,
    onReachabilityChange: setServerReachable,
  });
  return { api, queryClient: createQueryClient() };
}
