import { formatMoney, fromMinorUnits, getCurrencySymbol, toMinorUnits } from './money';

test.each([
  ['52.00', 'USD', '$52.00'],
  ['32.67', 'CAD', 'CA$32.67'],
  ['1226.00', 'EUR', '€1,226.00'],
  ['5176', 'JPY', '¥5,176'],
  ['129999.00', 'INR', '₹1,29,999.00'],
])('formats %s %s with its symbol', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, 'symbol')).toBe(expected);
});

test('formats an amount with its code', () => {
  expect(formatMoney('52.00', 'USD', 'code')).toBe('52.00\u00a0USD');
});

test('converts to minor units without a floating-point error', () => {
  expect(toMinorUnits('19.99', 'USD')).toBe(1999);
});

test('converts yen from minor units without decimals', () => {
  expect(fromMinorUnits(4658, 'JPY')).toBe('4658');
});

test('extracts the symbol of a currency', () => {
  expect(getCurrencySymbol('GBP')).toBe('£');
});
