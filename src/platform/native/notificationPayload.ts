import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import { brandColors } from '../../theme/colors';
import { pushNotificationSchema } from '../pushNotificationSchema';
import type { PushNotification } from '../types';

export const PRICE_DROP_CHANNEL: AndroidChannel = {
  id: 'price-drops',
  name: 'Price drops',
  description: 'When a product that you track reaches your target price',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android the library renders text as HTML, and product titles come from sellers. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function toSystemNotification(notification: PushNotification): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: { ...notification },
    android: {
      channelId: PRICE_DROP_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: brandColors.green,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Returns undefined unless `notification` was built by `toSystemNotification`. */
export function parseSystemNotification(notification?: Notification): PushNotification | undefined {
  return pushNotificationSchema.safeParse(notification?.data).data;
}
