import { buildProduct } from '../../../dev/api/builders';
import { describeDeal } from './describePrice';

test.each([
  [
    { dealLabel: 'FairPrice', cheaperThanPercent: 96 },
    'Cheaper than on 96% of days in the past year.',
  ],
  [
    { dealLabel: 'GreatDeal', cheaperThanPercent: 0 },
    'This is about its usual price in the past year.',
  ],
  [
    { dealLabel: 'AboveAverage', cheaperThanPercent: 0 },
    'It has rarely or never cost more in the past year.',
  ],
  [
    { dealLabel: 'GreatDeal', isUnchanged: true },
    'The price hasn’t changed in the past year, so this is its usual price.',
  ],
])('describes %j as "%s"', (summary, expected) => {
  expect(describeDeal(buildProduct(), { historyStartDate: '2020-01-01', ...summary })).toBe(
    expected,
  );
});
