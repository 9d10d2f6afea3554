import { scaleLinear, scaleUtc } from 'd3-scale';
import moment from 'moment';

import type { PricePoint } from '../../api/types';
import { DAY_MS, toEpochDay } from '../../lib/dates';
import { buildStepPath, type Step } from '../../lib/stepLine';

export const PLOT_HEIGHT = 210;

/** A shorter history is drawn at the end of a week, instead of being stretched across the chart. */
const MIN_DAY_SPAN = 7;
const PRICE_TICK_COUNT = 4;
const MAX_DATE_TICK_COUNT = 4;
/** A label centered further left would leave the card. */
const MIN_DATE_TICK_X = 10;

export interface PriceAxis {
  getY: (price: number) => number;
  ticks: number[];
}

export interface ChartGeometry {
  linePath: string;
  areaPath: string;
  /** Connectors across the days without a price. Empty if there are none. */
  gapPath: string;
  /** The center of each point's step. */
  xs: number[];
  ys: number[];
  dateTicks: { x: number; label: string }[];
}

/** A scale that includes all `prices` with a margin, so that no line touches the plot's edge. */
export function buildPriceAxis(prices: number[]): PriceAxis {
  const lowest = Math.min(...prices);
  const highest = Math.max(...prices);
  const margin = Math.max((highest - lowest) * 0.1, highest * 0.04);
  const domain = [lowest - margin, highest + margin];
  const scale = scaleLinear(domain, [PLOT_HEIGHT, 0]);
  return { getY: scale, ticks: scale.ticks(PRICE_TICK_COUNT).filter((price) => price >= 0) };
}

function buildDateTicks(
  startDay: number,
  endDay: number,
  width: number,
): ChartGeometry['dateTicks'] {
  const scale = scaleUtc([startDay * DAY_MS, endDay * DAY_MS], [0, width]);
  const dates = scale.ticks(MAX_DATE_TICK_COUNT);
  const stride = Math.ceil(dates.length / MAX_DATE_TICK_COUNT);
  const getPattern = (date: Date): string => {
    if (dates.some((tick) => tick.getUTCDate() !== 1)) {
      return 'MMM D';
    }
    return date.getUTCMonth() === 0 ? 'YYYY' : 'MMM';
  };
  return dates
    .filter((_date, index) => index % stride === 0)
    .filter((date) => scale(date) >= MIN_DATE_TICK_X && scale(date) < width)
    .map((date) => ({ x: scale(date), label: moment.utc(date).format(getPattern(date)) }));
}

/** Splits `steps` wherever a day is missing between two of them. */
function splitAtGaps(steps: Step[]): Step[][] {
  const runs: Step[][] = [];
  for (const step of steps) {
    const run = runs.at(-1);
    if (run?.at(-1)?.endX === step.startX) {
      run.push(step);
    } else {
      runs.push([step]);
    }
  }
  return runs;
}

/** Lays out one step per day up to `today`. Nothing is downsampled, so no low can be hidden. */
export function buildChartGeometry(
  points: PricePoint[],
  axis: PriceAxis,
  today: number,
  width: number,
): ChartGeometry {
  const days = points.map((point) => toEpochDay(point.date));
  const endDay = Math.max(today, ...days) + 1;
  const startDay = Math.min(endDay - MIN_DAY_SPAN, ...days);
  const getX = scaleLinear([startDay, endDay], [0, width]);
  const steps = points.map((point) => ({
    startX: getX(toEpochDay(point.date)),
    endX: getX(toEpochDay(point.date) + 1),
    y: axis.getY(Number(point.price)),
  }));
  const runs = splitAtGaps(steps);
  const gaps = runs.flatMap((run, index) => {
    const lastStep = run.at(-1);
    const nextStep = runs[index + 1]?.[0];
    return lastStep && nextStep
      ? `M${lastStep.endX} ${lastStep.y}H${nextStep.startX}V${nextStep.y}`
      : [];
  });

  return {
    linePath: runs.map(buildStepPath).join(''),
    areaPath: runs.map((run) => `${buildStepPath(run)}V${PLOT_HEIGHT}H${run[0]?.startX}Z`).join(''),
    gapPath: gaps.join(''),
    xs: steps.map((step) => (step.startX + step.endX) / 2),
    ys: steps.map((step) => step.y),
    dateTicks: buildDateTicks(startDay, endDay, width),
  };
}

/** Binary search in the ascending `xs`. It runs on the UI thread for every drag event. */
export function findNearestIndex(xs: number[], x: number): number {
  'worklet';
  let low = 0;
  let high = xs.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const boundary = ((xs[middle] ?? 0) + (xs[middle + 1] ?? 0)) / 2;
    if (x <= boundary) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
