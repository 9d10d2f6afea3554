import { z } from 'zod';
import { create } from 'zustand';

import { pushNotificationSchema } from '../platform/pushNotificationSchema';
import type { PushNotification } from '../platform/types';
import { defineRecord } from './records';

const MAX_BANNER_COUNT = 50;

export const bannersRecord = defineRecord('banners', z.array(pushNotificationSchema));

/** Foreground notifications that the user has not opened or dismissed. They are not resent. */
export const useBannerStore = create<{ banners: PushNotification[] }>(() => ({ banners: [] }));

export function enqueueBanner(notification: PushNotification): void {
  useBannerStore.setState(({ banners }) => ({
    banners: [...banners, notification].slice(-MAX_BANNER_COUNT),
  }));
}

export function dismissBanner(): void {
  useBannerStore.setState(({ banners }) => ({ banners: banners.slice(1) }));
}
