import { parseTarget, subtractTenPercent } from './target';

test('accepts a target one cent below the price', () => {
  expect(parseTarget('49,99', '50.00', 'USD')).toEqual({ amount: '49.99' });
});

test.each(['50', '55', '0'])('rejects a target of %s against a price of 50', (text) => {
  expect(parseTarget(text, '50.00', 'USD').message).toMatch(
    /^Target must be below the current price\./,
  );
});

test('names the cause of an ambiguous target', () => {
  expect(parseTarget('1.299', '2000.00', 'USD').message).toMatch(/thousands or decimals/);
});

test.each([
  ['52.00', 'USD', '46.80'],
  ['19.99', 'USD', '17.99'],
  ['5176', 'JPY', '4658'],
])('10%% below %s %s is %s', (price, currency, expected) => {
  expect(subtractTenPercent(price, currency)).toBe(expected);
});
