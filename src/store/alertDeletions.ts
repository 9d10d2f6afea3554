import { z } from 'zod';
import { create } from 'zustand';

import { isSameProduct, pickProductKey, type ProductKey } from '../lib/productKey';
import { defineRecord } from './records';

const alertDeletionSchema = z.object({
  productId: z.string(),
  marketplace: z.string(),
  /** The end of the undo period, in milliseconds since the Unix epoch. */
  dueAt: z.number(),
});

type AlertDeletion = z.infer<typeof alertDeletionSchema>;

export const alertDeletionsRecord = defineRecord('alertDeletions', z.array(alertDeletionSchema));

/** Deletions that the server has not confirmed. They are stored, so a restart loses none. */
export const useAlertDeletionStore = create<{ deletions: AlertDeletion[] }>(() => ({
  deletions: [],
}));

export function enqueueAlertDeletion(product: ProductKey, delayMs: number): void {
  const deletion = { ...pickProductKey(product), dueAt: Date.now() + delayMs };
  useAlertDeletionStore.setState(({ deletions }) => ({ deletions: [...deletions, deletion] }));
}

export function dequeueAlertDeletion(product: ProductKey): void {
  useAlertDeletionStore.setState(({ deletions }) => ({
    deletions: deletions.filter((deletion) => !isSameProduct(deletion, product)),
  }));
}
