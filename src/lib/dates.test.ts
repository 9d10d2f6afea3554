import { formatAge, formatDate, formatRecentTime, formatWait, toEpochDay } from './dates';

function getLocalTime(...parts) {
  return new Date(...parts).toISOString();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => jest.useRealTimers());

test.each([
  [getLocalTime(2027, 2, 10, 12, 5), 'just now'],
  [getLocalTime(2027, 2, 10, 11, 58), '2 min ago'],
  [getLocalTime(2027, 2, 10, 7), '5 h ago'],
  [getLocalTime(2027, 2, 7, 12), '3 days ago'],
])('formats the age of %s as "%s"', (time, expected) => {
  expect(formatAge(time)).toBe(expected);
});

test.each([
  [getLocalTime(2027, 2, 9, 23), 'Yesterday'],
  [getLocalTime(2027, 0, 7), 'Jan 7'],
  [getLocalTime(2026, 11, 31), 'Dec 31, 2026'],
])('formats the list time %s as "%s"', (time, expected) => {
  expect(formatRecentTime(time)).toBe(expected);
});

test('formats a date without shifting it into the local time zone', () => {
  expect(formatDate('2026-11-01')).toBe('Nov 1, 2026');
});

test('gives consecutive dates consecutive epoch days', () => {
  expect(toEpochDay('2027-01-01') - toEpochDay('2026-12-31')).toBe(1);
});

test('rounds a wait up to the next minute', () => {
  expect(formatWait(361)).toBe('7 min');
});
