import { formatMoney, fromMinorUnits } from './money';
import { parseAmount } from './parseAmount';

test.each([
  ['40', 'USD', '40.00'],
  ['3,50', 'USD', '3.50'],
  ['3.5', 'EUR', '3.50'],
  ['.99', 'USD', '0.99'],
  ['40.', 'USD', '40.00'],
  ['1,299', 'USD', '1299.00'],
  ['1.299', 'EUR', '1299.00'],
  ['1,299.00', 'USD', '1299.00'],
  ['1.299,00', 'EUR', '1299.00'],
  ['1\u00a0649,00 €', 'EUR', '1649.00'],
  ['1,29,999', 'INR', '129999.00'],
  ['Rs. 499', 'INR', '499.00'],
  [' $40 ', 'USD', '40.00'],
  ['$40', 'CAD', '40.00'],
  ['40 usd', 'USD', '40.00'],
  ['4800', 'JPY', '4800'],
  ['4.800', 'JPY', '4800'],
  ['４，８００円', 'JPY', '4800'],
])('reads %j in %s as %s', (input, currency, amount) => {
  expect(parseAmount(input, currency)).toEqual({ amount });
});

test.each([
  ['  ', 'USD', 'empty'],
  ['cheap', 'USD', 'invalid'],
  ['-5', 'USD', 'invalid'],
  ['1e3', 'USD', 'invalid'],
  ['1.2.3', 'USD', 'invalid'],
  ['1,299,00', 'USD', 'invalid'],
  ['3 50', 'USD', 'invalid'],
  ['1.299', 'USD', 'ambiguous'],
  ['1,299', 'EUR', 'ambiguous'],
  ['€40', 'USD', 'otherCurrency'],
  ['39.9999', 'USD', 'tooPrecise'],
  ['4800.5', 'JPY', 'tooPrecise'],
])('rejects %j in %s as %s', (input, currency, error) => {
  expect(parseAmount(input, currency)).toEqual({ error });
});

test.each(['USD', 'CAD', 'EUR', 'INR', 'JPY', 'SEK'])(
  'reads back displayed %s prices',
  (currency) => {
    for (let minorUnits = 1; minorUnits < 1e10; minorUnits = minorUnits * 3 + 1) {
      const amount = fromMinorUnits(minorUnits, currency);
      expect(parseAmount(formatMoney(amount, currency, 'symbol'), currency)).toEqual({ amount });
      expect(parseAmount(formatMoney(amount, currency, 'code'), currency)).toEqual({ amount });
    }
  },
);
