import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryClient';
import { usePlatform } from '../../platform/PlatformContext';
import type { NotificationPermission } from '../../platform/types';

/** The system permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { pushGateway } = usePlatform();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Returns a function that shows the system prompt the first time and system settings later. */
export function useManagePermission(): () => Promise<void> {
  const { pushGateway } = usePlatform();
  const queryClient = useQueryClient();
  return async () => {
    if ((await pushGateway.getPermission()) === 'notRequested') {
      const permission = await pushGateway.requestPermission();
      queryClient.setQueryData(queryKeys.notificationPermission, permission);
    } else {
      await pushGateway.openSettings();
    }
  };
}
