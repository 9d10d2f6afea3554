import { getCurrencySymbol, getFractionDigits } from './money';

export type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'otherCurrency' | 'tooPrecise';

export type AmountResult = { amount: string } | { error: AmountError };

/** Upper-case local spellings, in addition to each currency's code and English symbol. */
const LOCAL_SYMBOLS: Record<string, string[]> = {
  AUD: ['$'],
  CAD: ['$', 'C$'],
  INR: ['RS'],
  JPY: ['円'],
  MXN: ['$'],
  PLN: ['ZŁ'],
  SEK: ['KR'],
  SGD: ['$', 'S$'],
  TRY: ['₺', 'TL'],
  USD: ['US$'],
  ZAR: ['R'],
};

const DOT_GROUPING_CURRENCIES = ['BRL', 'EUR', 'TRY'];

/** Groups of three, or the Indian groups of two before the last three, with one separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function isCurrencyAffix(affix: string, currency: string): boolean {
  const symbols = [currency, getCurrencySymbol(currency), ...(LOCAL_SYMBOLS[currency] ?? [])];
  return affix === '' || symbols.includes(affix);
}

/** Whether `digits` could be read with either a decimal or a grouping separator, as in 1.299. */
function isAmbiguous(digits: string, currency: string): boolean {
  const separator = /^\d{1,3}([.,])\d{3}$/.exec(digits)?.[1];
  const groupingSeparator = DOT_GROUPING_CURRENCIES.includes(currency) ? '.' : ',';
  return !!separator && separator !== groupingSeparator && getFractionDigits(currency) > 0;
}

function parseDigits(digits: string, currency: string): AmountResult {
  if (isAmbiguous(digits, currency)) {
    return { error: 'ambiguous' };
  }
  if (GROUPED_INTEGER.test(digits)) {
    return parseDigits(digits.replace(/\D/g, ''), currency);
  }
  const [, integer = digits, separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isValidInteger || (separator && integer.includes(separator))) {
    return { error: 'invalid' };
  }
  const fractionDigits = getFractionDigits(currency);
  if (/[1-9]/.test(fraction.slice(fractionDigits))) {
    return { error: 'tooPrecise' };
  }
  return { amount: Number(`0${integer.replace(/\D/g, '')}.${fraction}`).toFixed(fractionDigits) };
}

/** Parses a price as people type it into a decimal string with the minor unit of `currency`. */
export function parseAmount(input: string, currency: string): AmountResult {
  const text = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*RS\./, 'RS')
    .trim();
  if (text === '') {
    return { error: 'empty' };
  }
  const match = /^([^\d.,\s-]*)\s*([.,]\d+|\d(?:[\d.,' ]*[\d.,])?)\s*([^\d.,\s-]*)$/.exec(text);
  if (!match) {
    return { error: 'invalid' };
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  if (!isCurrencyAffix(prefix, currency) || !isCurrencyAffix(suffix, currency)) {
    return { error: 'otherCurrency' };
  }
  return parseDigits(digits, currency);
}
