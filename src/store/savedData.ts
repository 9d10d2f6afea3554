import { z } from 'zod';

import type { Alert, PricePoint, Report } from '../api/types';
import { defineCollection, defineRecord } from './records';

/** Checks the main fields of a saved response. The rest was typed when it was written. */
function definePartialSchema<Value>(schema: z.ZodType): z.ZodType<Value> {
  return z.custom<Value>((value) => schema.safeParse(value).success);
}

const productSchema = z.object({ title: z.string(), currency: z.string() });
const pointsSchema = z.array(z.object({ date: z.string(), price: z.string() }));

export const savedReports = defineCollection(
  'report',
  definePartialSchema<Report>(
    z.object({
      product: productSchema,
      evidence: z.object({ warnings: z.array(z.string()) }),
      priceSummary: z.object({ sparkline: pointsSchema }),
      redFlags: z.array(z.object({})),
    }),
  ),
);

export const savedPrices = defineCollection(
  'prices',
  definePartialSchema<PricePoint[]>(pointsSchema),
);

export const savedAlertSchema = definePartialSchema<Alert>(
  z.object({ product: productSchema, sparkline: pointsSchema }),
);

export const savedAlerts = defineRecord('alerts', z.array(savedAlertSchema));
