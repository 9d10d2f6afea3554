import { z } from 'zod';
import { create } from 'zustand';

import { isSameProduct } from '../lib/productKey';
import { defineCollection } from './records';

export const MAX_HISTORY_ENTRIES = 1000;

const historyEntrySchema = z.object({
  productId: z.string(),
  marketplace: z.string(),
  analysisId: z.string(),
  analysedAt: z.string(),
  viewedAt: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  score: z.number().nullable(),
  verdict: z.enum(['Recommended', 'Solid', 'Caution', 'Avoid']).nullable(),
  hasWarning: z.boolean(),
  price: z.string().nullable(),
  currency: z.string(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyCollection = defineCollection('history', historyEntrySchema);

/** `entries` is ordered newest first and holds one entry per product. */
export const useHistoryStore = create<{ entries: HistoryEntry[] }>(() => ({ entries: [] }));

export function replaceHistory(entries: HistoryEntry[]): void {
  const sortedEntries = [...entries].sort(
    (first, second) => Date.parse(second.viewedAt) - Date.parse(first.viewedAt),
  );
  useHistoryStore.setState({ entries: sortedEntries.slice(0, MAX_HISTORY_ENTRIES) });
}

function listOtherEntries(entry: HistoryEntry): HistoryEntry[] {
  return useHistoryStore.getState().entries.filter((other) => !isSameProduct(other, entry));
}

export function saveHistoryEntry(entry: HistoryEntry): void {
  replaceHistory([entry, ...listOtherEntries(entry)]);
}

export function removeHistoryEntry(entry: HistoryEntry): void {
  useHistoryStore.setState({ entries: listOtherEntries(entry) });
}
