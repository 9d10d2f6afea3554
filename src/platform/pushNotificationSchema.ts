import { z } from 'zod';

import type { PushNotification } from './types';

export const pushNotificationSchema: z.ZodType<PushNotification> = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  productId: z.string(),
  marketplace: z.string(),
});
