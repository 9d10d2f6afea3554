import { DAY_MS } from '../../lib/dates';
import { buildChartGeometry, buildPriceAxis, findNearestIndex, PLOT_HEIGHT } from './chartGeometry';

const TODAY = 20_000;
const identityAxis = { getY: (price) => price, ticks: [] };

/** One point per day up to today; null is a day without a price. */
function buildPoints(prices) {
  return prices.flatMap((price, index) => {
    const date = new Date((TODAY - prices.length + 1 + index) * DAY_MS).toISOString().slice(0, 10);
    return price === null ? [] : { date, price: String(price) };
  });
}

test('draws a price change as a vertical step', () => {
  const points = buildPoints([50, 50, 50, 40, 40, 40, 40]);
  expect(buildChartGeometry(points, identityAxis, TODAY, 70).linePath).toBe(
    'M0.00 50.00H30.00V40.00H70.00',
  );
});

test('breaks the line on days without a price', () => {
  const points = buildPoints([50, 50, null, null, 40, 40, 40]);
  expect(buildChartGeometry(points, identityAxis, TODAY, 70).linePath).toBe(
    'M0.00 50.00H20.00M40.00 40.00H70.00',
  );
});

test('keeps a one-day low in ten years of points', () => {
  const points = buildPoints(Array.from({ length: 3650 }, (_, day) => (day === 1234 ? 7 : 50)));
  expect(buildChartGeometry(points, identityAxis, TODAY, 300).linePath).toContain('V7.00');
});

test('draws a single point as the last day of a week', () => {
  expect(buildChartGeometry(buildPoints([50]), identityAxis, TODAY, 70).xs).toEqual([65]);
});

test.each([1, 7, 30, 90, 365, 3650])('gives %d days distinct date labels', (dayCount) => {
  const points = buildPoints(Array(dayCount).fill(50));
  const labels = buildChartGeometry(points, identityAxis, TODAY, 300).dateTicks.map(
    (tick) => tick.label,
  );
  expect(new Set(labels).size).toBe(labels.length);
  expect(labels.length).toBeGreaterThan(1);
});

test('centers a price that never changed', () => {
  expect(buildPriceAxis([25, 25]).getY(25)).toBeCloseTo(PLOT_HEIGHT / 2);
});

test.each([
  [-5, 0],
  [14, 0],
  [16, 1],
  [59, 1],
  [500, 2],
])('the point nearest to x = %d has index %d', (x, expectedIndex) => {
  expect(findNearestIndex([10, 20, 100], x)).toBe(expectedIndex);
});
