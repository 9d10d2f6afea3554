import { z } from 'zod';

import type { ApiClient } from '../../api/client';
import type { Notification } from '../../api/types';
import { formatMoney, type CurrencyDisplay } from '../../lib/money';
import { isSameProduct, pickProductKey } from '../../lib/productKey';
import type { PlatformAdapters, PushNotification } from '../../platform/types';
import { alertChangesRecord } from '../../store/alertChanges';
import { defineRecord } from '../../store/records';
import { DEFAULT_SETTINGS, settingsRecord } from '../../store/settings';

const MAX_SHOWN_IDS = 200;

const shownIdsRecord = defineRecord('shownNotificationIds', z.array(z.string()));

function composeNotification(
  notification: Notification,
  display: CurrencyDisplay,
): PushNotification {
  const { id, productTitle, currency, price, targetPrice } = notification;
  const target = formatMoney(targetPrice, currency, display);
  return {
    ...pickProductKey(notification),
    id,
    title: `Price drop: now ${formatMoney(price, currency, display)}`,
    body: `Your ${target} target is met for ${productTitle}`,
  };
}

/** Resolves with whether the user has now seen `notification`. */
async function showNotificationOnce(
  platform: PlatformAdapters,
  notification: Notification,
): Promise<boolean> {
  const { storage, pushGateway } = platform;
  const [shownIds, alertChanges, settings] = await Promise.all([
    shownIdsRecord.read(storage),
    alertChangesRecord.read(storage),
    settingsRecord.read(storage),
  ]);
  if (shownIds?.includes(notification.id)) {
    return true;
  }
  // Even with a restoration queued, the deletion before it may still remove this notification.
  if (alertChanges?.some(({ alert }) => isSameProduct(alert, notification))) {
    return false;
  }
  const { currencyDisplay } = settings ?? DEFAULT_SETTINGS;
  await pushGateway.showNotification(composeNotification(notification, currencyDisplay));
  await shownIdsRecord.write(
    storage,
    [notification.id, ...(shownIds ?? [])].slice(0, MAX_SHOWN_IDS),
  );
  return true;
}

// The socket and a background fetch can deliver one notification at the same time.
let previousDelivery: Promise<unknown> = Promise.resolve();

/**
 * Shows `notification` unless it was shown before, then acknowledges it. The server delivers it
 * again until the acknowledgement arrives. It reads storage, not the stores, so it runs headless.
 */
export async function deliverNotification(
  api: ApiClient,
  platform: PlatformAdapters,
  notification: Notification,
): Promise<void> {
  const delivery = previousDelivery.then(() => showNotificationOnce(platform, notification));
  previousDelivery = delivery.catch(() => null);
  if (await delivery) {
    const params = { path: { id: notification.id } };
    await api.send((http) => http.DELETE('/notifications/{id}', { params }));
  }
}
