import { z } from 'zod';

import { defineCollection, defineRecord } from '../store/records';
import type { Alert, PricePoint, Report } from './types';

/** Checks the outline of a saved response. Its fields were typed when it was written. */
function defineOutline<Value>(outline: z.ZodType): z.ZodType<Value> {
  return z.custom<Value>((value) => outline.safeParse(value).success);
}

const productOutline = z.object({ title: z.string(), currency: z.string() });
const pointsOutline = z.array(z.object({ date: z.string(), price: z.string() }));

export const savedReports = defineCollection(
  'report',
  defineOutline<Report>(
    z.object({
      product: productOutline,
      evidence: z.object({ warnings: z.array(z.string()) }),
      priceSummary: z.object({ sparkline: pointsOutline }),
      redFlags: z.array(z.object({})),
    }),
  ),
);

export const savedPrices = defineCollection('prices', defineOutline<PricePoint[]>(pointsOutline));

export const savedAlerts = defineRecord(
  'alerts',
  defineOutline<Alert[]>(z.array(z.object({ product: productOutline, sparkline: pointsOutline }))),
);
