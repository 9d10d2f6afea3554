import type { ReactElement } from 'react';

import type { PriceSummary } from '../../api/types';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { describeShortHistory } from './describePrice';

export function PriceStats({
  summary,
  currency,
}: {
  summary: PriceSummary;
  currency: string;
}): ReactElement {
  const formatPrice = useMoneyFormatter(currency);
  const formatStat = (amount: string | null): string => (amount ? formatPrice(amount) : '–');
  const shortHistoryNote = describeShortHistory(summary);
  return (
    <>
      <StatRow>
        <Stat label="1-year low" value={formatStat(summary.low1y)} />
        <Stat label="90-day avg" value={formatStat(summary.avg90d)} />
        <Stat label="1-year high" value={formatStat(summary.high1y)} />
      </StatRow>
      {shortHistoryNote && (
        <Text variant="footnote" color="textMuted">
          {shortHistoryNote}
        </Text>
      )}
    </>
  );
}
