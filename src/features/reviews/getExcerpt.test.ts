import { getExcerpt } from './getExcerpt';

test('keeps the start of a review whose match is near it', () => {
  const range = { start: 3, end: 8 };
  expect(getExcerpt('It broke in a week.', range)).toEqual({ text: 'It broke in a week.', range });
});

test('skips to a match late in a review and keeps the range on it', () => {
  const text = `${'It sounds fine. '.repeat(20)}Then it broke.`;
  const excerpt = getExcerpt(text, { start: text.indexOf('broke'), end: text.length - 1 });
  expect(excerpt.text).toMatch(/^….{50,80}$/);
  expect(excerpt.text.slice(excerpt.range.start, excerpt.range.end)).toBe('broke');
});
