import { z } from 'zod';
import { create } from 'zustand';

import { isSameProduct } from '../lib/productKey';
import { defineRecord } from './records';
import { savedAlertSchema } from './savedData';

const alertChangeSchema = z.object({
  action: z.enum(['delete', 'restore']),
  alert: savedAlertSchema,
});

export type AlertChange = z.infer<typeof alertChangeSchema>;

export const alertChangesRecord = defineRecord('alertChanges', z.array(alertChangeSchema));

/** Changes that the server has not confirmed. They are stored, so a restart loses none. */
export const useAlertChangeStore = create<{ changes: AlertChange[] }>(() => ({ changes: [] }));

/** Replaces any queued change of the same product. */
export function enqueueAlertChange(change: AlertChange): void {
  useAlertChangeStore.setState(({ changes }) => ({
    changes: [...changes.filter(({ alert }) => !isSameProduct(alert, change.alert)), change],
  }));
}

export function getNextAlertChange(): AlertChange | undefined {
  return useAlertChangeStore.getState().changes[0];
}

/** Compares by identity, so a change that replaced `change` while it was being sent stays queued. */
export function dequeueAlertChange(change: AlertChange): void {
  useAlertChangeStore.setState(({ changes }) => ({
    changes: changes.filter((other) => other !== change),
  }));
}
