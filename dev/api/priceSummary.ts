import type { PricePoint, PriceSummary, Product } from '../../src/api/types';
import { getDateDaysAgo } from '../catalog/history';
import { formatDecimal } from '../catalog/marketplaces';

const MIN_POINT_COUNT = 30;
const MAX_SPARKLINE_POINT_COUNT = 60;

export function selectRecentPoints(points: PricePoint[], dayCount: number): PricePoint[] {
  const startDate = getDateDaysAgo(dayCount);
  return points.filter((point) => point.date > startDate);
}

/** Returns `points` with today's point lowered to `price`, or added. */
export function recordPrice(points: PricePoint[], price: string): PricePoint[] {
  const date = getDateDaysAgo(0);
  const isLower = (point: PricePoint): boolean =>
    point.date === date && Number(point.price) < Number(price);
  return points.some(isLower)
    ? points
    : [...points.filter((point) => point.date !== date), { date, price }];
}

function selectDealLabel(price: number, low: number, average: number): PriceSummary['dealLabel'] {
  if (price <= low * 1.03) {
    return 'GreatDeal';
  }
  return price <= average ? 'FairPrice' : 'AboveAverage';
}

function checkDiscount(product: Product, yearPrices: number[]): PriceSummary['discountCheck'] {
  const { currentPrice, listPrice } = product;
  if (!listPrice || Number(listPrice) <= Number(currentPrice)) {
    return null;
  }
  const status = Math.max(...yearPrices) >= Number(listPrice) ? 'confirmed' : 'inflated';
  return {
    listPrice,
    claimedPercent: Math.round(100 * (1 - Number(currentPrice) / Number(listPrice))),
    status: yearPrices.length < MIN_POINT_COUNT ? 'unverified' : status,
  };
}

/** A simplified version of the server's summary, so that a posted price shows in the report. */
export function summarizePrices(product: Product, points: PricePoint[]): PriceSummary {
  const yearPoints = selectRecentPoints(points, 365);
  const yearPrices = yearPoints.map((point) => Number(point.price));
  const quarterPrices = selectRecentPoints(points, 90).map((point) => Number(point.price));
  const price = Number(product.currentPrice);
  const low = Math.min(...yearPrices);
  const high = Math.max(...yearPrices);
  const average = quarterPrices.reduce((sum, value) => sum + value, 0) / quarterPrices.length;
  const hasEnoughData = product.offerStatus === 'new' && yearPrices.length >= MIN_POINT_COUNT;
  const higherShare = yearPrices.filter((value) => value > price).length / yearPrices.length;
  const stride = Math.ceil(yearPoints.length / MAX_SPARKLINE_POINT_COUNT);
  const formatAmount = (amount: number): string | null =>
    Number.isFinite(amount) ? formatDecimal(amount, product.currency) : null;
  return {
    low1y: formatAmount(low),
    high1y: formatAmount(high),
    avg90d: formatAmount(average),
    dealLabel: hasEnoughData ? selectDealLabel(price, low, average) : 'NotEnoughData',
    pointCount: yearPoints.length,
    historyStartDate: points[0]?.date ?? null,
    isUnchanged: yearPoints.length > 1 && low === high,
    cheaperThanPercent: hasEnoughData ? Math.floor(100 * higherShare) : null,
    discountCheck: checkDiscount(product, yearPrices),
    sparkline: yearPoints.filter((_, index) => (yearPoints.length - 1 - index) % stride === 0),
  };
}
