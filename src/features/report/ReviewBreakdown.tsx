import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flag, Report } from '../../api/types';
import { Badge } from '../../components/Badge';
import { LinkRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatCount, formatInteger, formatPercent } from '../../lib/text';
import { openReviews } from '../../navigation/routes';
import { tones } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import {
  describeFlagOverlap,
  describeSample,
  describeTestCoverage,
  sumFlagCounts,
} from './describeScore';
import { FLAG_BADGES, FLAGS } from './labels';
import { VolumeTimeline } from './VolumeTimeline';

/** With fewer reviews the timeline shows which ones the store picked, not how reviews arrive. */
const MIN_TIMELINE_REVIEW_COUNT = 20;

interface RatingProps {
  label: string;
  rating: number | null;
  isMuted?: boolean;
}

function Rating({ label, rating, isMuted }: RatingProps): ReactElement {
  const description = rating === null ? 'none' : `${rating.toFixed(1)} stars`;
  return (
    <View accessible aria-label={`${label}: ${description}`} style={layout.fill}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={layout.compactRow}>
        <Text variant="display" color={isMuted ? 'textMuted' : 'text'}>
          {rating?.toFixed(1) ?? '–'}
        </Text>
        <Icon name="star" color={isMuted ? 'graphicMuted' : 'star'} />
      </View>
    </View>
  );
}

function FlagShareBar({ report }: { report: Report }): ReactElement {
  const colors = useColors();
  const { reviewsAnalysed, flaggedCount, flagCounts } = report;
  // A review can have several flags, so the flags divide the flagged share between them.
  const totalFlagCount = sumFlagCounts(flagCounts);
  const segments = [
    { weight: reviewsAnalysed - flaggedCount, color: colors.primary },
    ...FLAGS.map((flag) => ({
      weight: flagCounts[flag] && (flaggedCount * flagCounts[flag]) / totalFlagCount,
      color: colors[tones[FLAG_BADGES[flag].tone].graphic],
    })),
  ];
  return (
    <View style={styles.shareBar}>
      {segments
        .filter(({ weight }) => weight > 0)
        .map(({ weight, color }) => (
          <View key={color} style={[styles.segment, { flex: weight, backgroundColor: color }]} />
        ))}
    </View>
  );
}

function FlagCount({ flag, report }: { flag: Flag; report: Report }): ReactElement {
  const { shortLabel, icon, tone } = FLAG_BADGES[flag];
  const count = report.flagCounts[flag];
  const hasRun = report.evidence.testedCounts[flag] > 0;
  return (
    <Badge
      icon={icon}
      tone={count > 0 ? tone : 'neutral'}
      label={hasRun ? `${formatInteger(count)} ${shortLabel}` : `${shortLabel} not tested`}
    />
  );
}

export function ReviewBreakdown({ report }: { report: Report }): ReactElement {
  const { reviewsAnalysed, flaggedCount, evidence } = report;
  const footnote = [
    describeFlagOverlap(report),
    describeTestCoverage(report),
    describeSample(report),
  ]
    .filter(Boolean)
    .join(' ');
  const hasFlags = flaggedCount > 0;
  const hasTimeline =
    evidence.bursts.length > 0 ||
    (reviewsAnalysed >= MIN_TIMELINE_REVIEW_COUNT && evidence.volume.buckets.length > 1);
  return (
    <Card>
      <View style={layout.row}>
        <Rating label="Shown rating" rating={report.product.shownRating} isMuted={hasFlags} />
        {hasFlags && <Icon name="arrow-right" />}
        <View style={styles.ratingGap} />
        <Rating label="Adjusted rating" rating={report.adjustedRating} />
      </View>
      <FlagShareBar report={report} />
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{formatPercent(flaggedCount, reviewsAnalysed)} flagged</Text>
        {` · ${hasFlags ? formatInteger(flaggedCount) : 'none'} of the ${formatCount(reviewsAnalysed, 'review')} we analysed`}
      </Text>
      <View style={layout.wrappingRow}>
        {FLAGS.map((flag) => (
          <FlagCount key={flag} flag={flag} report={report} />
        ))}
      </View>
      {hasTimeline && <VolumeTimeline evidence={evidence} />}
      {footnote !== '' && (
        <Text variant="footnote" color="textMuted">
          {footnote}
        </Text>
      )}
      {hasFlags && (
        <LinkRow
          label="See why they were flagged"
          onPress={() => openReviews(report, { onlyFlagged: true })}
        />
      )}
      <LinkRow label="View reviews" onPress={() => openReviews(report)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  ratingGap: { width: '6%' },
  shareBar: { flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { height: 10, minWidth: 4 },
});
