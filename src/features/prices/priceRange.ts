import type { PricePoint } from '../../api/types';
import { toEpochDay } from '../../lib/dates';

export const RANGE_OPTIONS = [
  { value: '1M', description: '1 month', dayCount: 30 },
  { value: '3M', description: '3 months', dayCount: 90 },
  { value: '1Y', description: '1 year', dayCount: 365 },
  { value: 'All', description: 'All time', dayCount: Infinity },
] as const;

export type PriceRange = (typeof RANGE_OPTIONS)[number]['value'];

export function getRangeStartDay(range: PriceRange, today: number): number {
  const dayCount = RANGE_OPTIONS.find(({ value }) => value === range)?.dayCount ?? Infinity;
  return today - dayCount + 1;
}

export function selectPoints(points: PricePoint[], range: PriceRange, today: number): PricePoint[] {
  const startDay = getRangeStartDay(range, today);
  return points.filter((point) => toEpochDay(point.date) >= startDay);
}

export interface PriceChange extends PricePoint {
  index: number;
  difference: number;
}

/** The points whose price differs from the previous recorded price, oldest first. */
export function listPriceChanges(points: PricePoint[]): PriceChange[] {
  return points.flatMap((point, index) => {
    const difference = Number(point.price) - Number((points[index - 1] ?? point).price);
    return difference === 0 ? [] : [{ ...point, index, difference }];
  });
}
