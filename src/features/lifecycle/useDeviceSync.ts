import { useQuery, useQueryClient } from '@tanstack/react-query';

import { reloadAlerts } from '../../api/alerts';
import { useApi } from '../../api/ApiContext';
import { useSettingsStore } from '../../store/settings';
import { useNotificationPermission } from '../../api/notificationPermission';

/**
 * Tells the server the notification permission and analytics choice at launch and on each change.
 * As a query, it waits for a connection and is retried until the server has them.
 */
export function useDeviceSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();
  const analyticsOptOut = useSettingsStore((settings) => settings.analyticsOptOut);
  useQuery({
    queryKey: ['deviceSync', permission, analyticsOptOut],
    queryFn: async () => {
      await api.syncDevice();
      void reloadAlerts(queryClient);
      return null;
    },
    enabled: permission !== undefined,
    retry: true,
    staleTime: 0,
    gcTime: 0,
  });
}
