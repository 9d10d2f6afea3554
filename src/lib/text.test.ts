import { formatCount, formatPercent, normalizeForSearch } from './text';

test.each([
  [1, '1 rating'],
  [4210, '4,210 ratings'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'rating')).toBe(expected);
});

test.each([
  [0, '0%'],
  [1, '<1%'],
  [220, '22%'],
  [999, '>99%'],
  [1000, '100%'],
])('formats %d of 1000 as %s', (part, expected) => {
  expect(formatPercent(part, 1000)).toBe(expected);
});

test('normalizes case, accents and full-width letters for search', () => {
  expect(normalizeForSearch('Café ＵＳＢ')).toBe('cafe usb');
});
