import { useMemo, useState, type ReactElement } from 'react';

import type { PricePoint, Report } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDate, getCurrentEpochDay, toEpochDay } from '../../lib/dates';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { hasPriceStats } from './describePrice';
import { PriceChart } from './PriceChart';
import { getRangeStartDay, RANGE_OPTIONS, selectPoints, type PriceRange } from './priceRange';
import { PriceStats } from './PriceStats';
import { RecentChanges } from './RecentChanges';

interface PriceHistoryProps {
  report: Report;
  points: PricePoint[];
  targetPrice: string | null;
}

export function PriceHistory({ report, points, targetPrice }: PriceHistoryProps): ReactElement {
  const { priceSummary, product } = report;
  const [range, setRange] = useState<PriceRange>('1Y');
  const formatPrice = useMoneyFormatter(product.currency);
  const today = getCurrentEpochDay();
  const rangePoints = useMemo(() => selectPoints(points, range, today), [points, range, today]);
  const [firstPoint] = points;

  if (!firstPoint) {
    return (
      <EmptyState
        tone="neutral"
        icon="chart-line"
        title="No prices recorded yet"
        message="We check this product daily. Its history starts on the first day that it has a price."
      />
    );
  }
  const startNote = `History starts on ${formatDate(firstPoint.date)}.`;
  if (points.length === 1) {
    return (
      <EmptyState
        icon="chart-timeline-variant"
        title={startNote}
        message={`The first price on record is ${formatPrice(firstPoint.price)}. The chart appears with the second day’s price.`}
      />
    );
  }
  const hasStats = hasPriceStats(priceSummary);
  return (
    <>
      <SegmentedControl options={RANGE_OPTIONS} value={range} onChange={setRange} />
      {rangePoints.length > 0 ? (
        <Card>
          <PriceChart
            points={rangePoints}
            currency={product.currency}
            lowPrice={hasStats ? priceSummary.low1y : null}
            targetPrice={targetPrice}
          />
        </Card>
      ) : (
        <EmptyState
          tone="neutral"
          icon="calendar-blank-outline"
          title="No prices in this period"
          message="The prices that we have for this product are older."
        >
          <Button variant="outline" label="Show all prices" onPress={() => setRange('All')} />
        </EmptyState>
      )}
      {toEpochDay(firstPoint.date) > getRangeStartDay(range, today) && (
        <Notice tone="neutral" icon="calendar-start-outline" message={startNote} />
      )}
      {hasStats && (
        <Card>
          <PriceStats summary={priceSummary} currency={product.currency} />
        </Card>
      )}
      <RecentChanges points={points} currency={product.currency} />
    </>
  );
}
