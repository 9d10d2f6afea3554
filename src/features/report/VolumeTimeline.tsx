import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Evidence } from '../../api/types';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDate, toEpochDay } from '../../lib/dates';
import { formatCount, formatInteger } from '../../lib/text';
import { useColors } from '../../theme/ThemeContext';
import { STAR_WORDS } from './labels';

const CHART_HEIGHT = 48;
const MAX_LISTED_BURSTS = 3;

const DATE_PATTERNS: Record<Evidence['volume']['period'], string> = {
  day: 'MMM D, YYYY',
  week: 'MMM D, YYYY',
  month: 'MMM YYYY',
  quarter: 'MMM YYYY',
  year: 'YYYY',
};

function describeBurst(burst: Evidence['bursts'][number]): string {
  const dayCount = toEpochDay(burst.endDate) - toEpochDay(burst.startDate) + 1;
  const reviews = formatCount(burst.reviewCount, `${STAR_WORDS[burst.stars - 1]}-star review`);
  return `${reviews} in ${formatCount(dayCount, 'day')}, ${formatDate(burst.startDate, 'MMM YYYY')}`;
}

export function VolumeTimeline({ evidence }: { evidence: Evidence }): ReactElement {
  const colors = useColors();
  const { period, buckets } = evidence.volume;
  const peakCount = Math.max(...buckets.map((bucket) => bucket.reviewCount));
  const getHeight = (count: number): number => (count / peakCount) * CHART_HEIGHT;
  const dates = buckets.map((bucket) => formatDate(bucket.startDate, DATE_PATTERNS[period]));
  const largestBursts = [...evidence.bursts]
    .sort((first, second) => second.reviewCount - first.reviewCount)
    .slice(0, MAX_LISTED_BURSTS);

  return (
    <View accessible style={layout.compactStack}>
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">Reviews per {period}</Text> · peak {formatInteger(peakCount)}
      </Text>
      <View style={styles.bars}>
        {buckets.map(({ startDate, reviewCount, burstCount }) => (
          <View key={startDate} style={[styles.bar, { backgroundColor: colors.graphicMuted }]}>
            <View style={{ height: getHeight(burstCount), backgroundColor: colors.danger }} />
            <View style={{ height: getHeight(reviewCount - burstCount) }} />
          </View>
        ))}
      </View>
      <View style={layout.spreadRow}>
        <Text variant="footnote" color="textMuted">
          {dates[0]}
        </Text>
        <Text variant="footnote" color="textMuted">
          {dates.at(-1)}
        </Text>
      </View>
      {largestBursts.map((burst) => (
        <View key={`${burst.startDate}:${burst.stars}`} style={layout.compactRow}>
          <Icon name="flash" size={14} color="danger" />
          <Text variant="captionStrong" color="danger" style={layout.fill}>
            {describeBurst(burst)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 1, borderRadius: 3, overflow: 'hidden' },
});
