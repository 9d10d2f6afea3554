import { z } from 'zod';
import { create } from 'zustand';

import { defineRecord } from './records';

const settingsSchema = z.object({
  currencyDisplay: z.enum(['symbol', 'code']),
  appearance: z.enum(['system', 'light', 'dark']),
  analyticsOptOut: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  currencyDisplay: 'symbol',
  appearance: 'system',
  analyticsOptOut: false,
};

export const settingsRecord = defineRecord('settings', settingsSchema);

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
