export type CurrencyDisplay = 'symbol' | 'code';

/** Yen is the only marketplace currency without a minor unit. */
export function getFractionDigits(currency: string): number {
  return currency === 'JPY' ? 0 : 2;
}

/** Converts a decimal string to an integer count of minor units, for exact arithmetic. */
export function toMinorUnits(amount: string, currency: string): number {
  return Math.round(Number(amount) * 10 ** getFractionDigits(currency));
}

export function fromMinorUnits(minorUnits: number, currency: string): string {
  const fractionDigits = getFractionDigits(currency);
  return (minorUnits / 10 ** fractionDigits).toFixed(fractionDigits);
}

// Constructing a formatter is slow on Hermes, and a list formats a price in every row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(
  currency: string,
  display: CurrencyDisplay,
  fractionDigits: number,
): Intl.NumberFormat {
  const cacheKey = `${currency}:${display}:${fractionDigits}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      ...(display === 'symbol' && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(cacheKey, formatter);
  return formatter;
}

export function formatMoney(
  amount: string | number,
  currency: string,
  display: CurrencyDisplay,
  fractionDigits: number = getFractionDigits(currency),
): string {
  const text = getFormatter(currency, display, fractionDigits).format(Number(amount));
  return display === 'code' ? `${text}\u00a0${currency}` : text;
}

/** Returns the code itself for a currency that has no symbol in English. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency, 'symbol').replace(/[\d.,\s]/g, '');
}
