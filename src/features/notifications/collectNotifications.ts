import { ApiClient } from '../../api/client';
import type { PlatformAdapters } from '../../platform/types';
import { deviceIdRecord } from '../../store/device';
import { DEFAULT_SETTINGS, settingsRecord } from '../../store/settings';
import { deliverNotification } from './deliverNotification';

/** Shows every pending notification. It needs no mounted app, so background fetch can call it. */
export async function collectNotifications(platform: PlatformAdapters): Promise<void> {
  const deviceId = await deviceIdRecord.read(platform.storage);
  // Without permission the system would discard a notification; it waits for the app to open.
  if (!deviceId || (await platform.pushGateway.getPermission()) !== 'granted') {
    return;
  }
  const settings = (await settingsRecord.read(platform.storage)) ?? DEFAULT_SETTINGS;
  const api = new ApiClient({
    platform,
    device: { id: deviceId, isNew: false },
    getAnalyticsOptOut: () => settings.analyticsOptOut,
  });
  const notifications = await api.send((http) => http.GET('/notifications'));
  await Promise.all(
    notifications.map((notification) => deliverNotification(api, platform, notification)),
  );
}
