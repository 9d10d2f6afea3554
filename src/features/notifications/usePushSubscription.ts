import { useEffect } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { enqueueBanner } from '../../store/banners';
import { useOpenNotification } from './useOpenNotification';

/**
 * Opens tapped notifications and enqueues a banner for those received in the foreground. A tap that
 * launched the app is emitted on subscription, so navigation must be ready when this mounts.
 */
export function usePushSubscription(): void {
  const { pushGateway } = usePlatform();
  const openNotification = useOpenNotification();
  useEffect(
    () =>
      pushGateway.onNotification((event) => {
        if (event.type === 'opened') {
          openNotification(event.notification);
        } else {
          enqueueBanner(event.notification);
        }
      }),
    [pushGateway, openNotification],
  );
}
