import { getFractionDigits } from '../../src/lib/money';
import type { DemoListing, DemoMarketplace } from './types';

export const MARKETPLACES = {
  US: { host: 'www.amazon.com', currency: 'USD', locale: 'en-US' },
  UK: { host: 'www.amazon.co.uk', currency: 'GBP', locale: 'en-GB' },
  JP: { host: 'www.amazon.co.jp', currency: 'JPY', locale: 'ja-JP' },
  IN: { host: 'www.amazon.in', currency: 'INR', locale: 'en-IN' },
  AU: { host: 'www.amazon.com.au', currency: 'AUD', locale: 'en-AU' },
} satisfies Record<DemoMarketplace, unknown>;

export function buildProductUrl(key: Pick<DemoListing, 'marketplace' | 'productId'>): string {
  return `https://${MARKETPLACES[key.marketplace].host}/dp/${key.productId}`;
}

/** Formats `amount` as the API's decimal string, in the minor unit of `currency`. */
export function formatDecimal(amount: number, currency: string): string {
  return amount.toFixed(getFractionDigits(currency));
}
