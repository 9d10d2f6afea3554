import { fromMinorUnits, getFractionDigits, toMinorUnits } from '../../lib/money';
import { parseAmount, type AmountError } from '../../lib/parseAmount';

export const TARGET_NOT_BELOW_PRICE = 'Target must be below the current price.';

function describeAmountError(error: AmountError, currency: string): string {
  const hasMinorUnit = getFractionDigits(currency) > 0;
  const messages: Record<AmountError, string> = {
    empty: 'Enter a target price.',
    invalid: `Enter a price such as ${hasMinorUnit ? '39.99' : '4800'}.`,
    ambiguous: 'That could mean thousands or decimals. Type it like 1299 or 1.30.',
    otherCurrency: `Enter the price in ${currency}, as a number.`,
    tooPrecise: hasMinorUnit ? 'Use at most two decimals.' : 'Enter a whole amount.',
  };
  return messages[error];
}

export function isValidTarget(amount: string, currentPrice: string): boolean {
  return Number(amount) > 0 && Number(amount) < Number(currentPrice);
}

export function parseTarget(
  text: string,
  currentPrice: string,
  currency: string,
): { amount: string } | { message: string } {
  const result = parseAmount(text, currency);
  if ('error' in result) {
    return { message: describeAmountError(result.error, currency) };
  }
  if (Number(result.amount) === 0) {
    return { message: `${TARGET_NOT_BELOW_PRICE} It must also be more than 0.` };
  }
  return isValidTarget(result.amount, currentPrice) ? result : { message: TARGET_NOT_BELOW_PRICE };
}

/** Rounds down, so that the target is at least 10% below `currentPrice`. */
export function subtractTenPercent(currentPrice: string, currency: string): string {
  return fromMinorUnits(Math.floor((toMinorUnits(currentPrice, currency) * 9) / 10), currency);
}
