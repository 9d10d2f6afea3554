import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePlatform } from '../platform/PlatformContext';
import type { NotificationPermission } from '../platform/types';
import { queryKeys } from './queryClient';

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

export function useRequestPermission(): () => Promise<void> {
  const { pushGateway } = usePlatform();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(
      queryKeys.notificationPermission,
      await pushGateway.requestPermission(),
    );
  };
}

/** Returns a function that shows the system prompt the first time and system settings later. */
export function useManagePermission(): () => Promise<void> {
  const { pushGateway } = usePlatform();
  const requestPermission = useRequestPermission();
  return async () =>
    (await pushGateway.getPermission()) === 'notRequested'
      ? requestPermission()
      : pushGateway.openSettings();
}
