import { formatMoney } from '../lib/money';
import { useSettingsStore } from './settings';

export type MoneyFormatter = (amount: string | number) => string;

/** Formats amounts of `currency` as the currency display setting asks. */
export function useMoneyFormatter(currency: string): MoneyFormatter {
  const display = useSettingsStore((settings) => settings.currencyDisplay);
  return (amount) => formatMoney(amount, currency, display);
}
