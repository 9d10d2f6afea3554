import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RedFlag, Report } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon, IconCircle } from '../../components/Icon';
import { layout } from '../../components/layout';
import { InfoRow, NavigationRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../lib/text';
import { openReviews } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { TOPIC_ICONS } from './labels';

function RedFlagRow({ redFlag, onPress }: { redFlag: RedFlag; onPress: () => void }): ReactElement {
  const { topic, title, severity, mentionCount, excerpt, matchedRange } = redFlag;
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <IconCircle name={TOPIC_ICONS[topic]} tone={severity === 'high' ? 'danger' : 'warning'} />
      <View style={[layout.fill, layout.compactStack]}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={layout.shrink}>
            {title}
          </Text>
          <View style={styles.count}>
            <Text variant="caption" color="textMuted">
              {formatCount(mentionCount, 'review')}
            </Text>
            <Icon name="chevron-right" size={18} />
          </View>
        </View>
        <Text variant="caption" color="textMuted">
          “<HighlightedText text={excerpt} range={matchedRange} />”
        </Text>
      </View>
    </Touchable>
  );
}

export function RedFlags({ report }: { report: Report }): ReactElement {
  const unflaggedReviews = formatCount(report.reviewsAnalysed - report.flaggedCount, 'review');
  const [oneStarCount = 0, twoStarCount = 0] = report.evidence.starCounts;
  const criticalCount = oneStarCount + twoStarCount;
  // The AI-like test runs on every English review of 15 words or more.
  const hasEnglishText = report.evidence.testedCounts.aiText > 0;
  return (
    <Section title="Red flags">
      <RowGroup>
        {report.redFlags.map((redFlag) => (
          <RedFlagRow
            key={redFlag.topic}
            redFlag={redFlag}
            onPress={() => openReviews(report, { topic: redFlag.topic })}
          />
        ))}
        {report.redFlags.length === 0 && (
          <InfoRow
            icon="flag-outline"
            tone="neutral"
            title={hasEnglishText ? `None found in ${unflaggedReviews}` : 'Too little to go on'}
            description={
              hasEnglishText
                ? 'A problem shows here once 3 unflagged reviews in English report it.'
                : 'We look for problems in English reviews only. These are very short or in another language.'
            }
          />
        )}
        {report.redFlags.length === 0 && criticalCount > 0 && (
          <NavigationRow
            icon="comment-alert-outline"
            tone="warning"
            title={formatCount(criticalCount, 'critical review')}
            description="Read the lowest ratings before you decide"
            onPress={() => openReviews(report, { sort: 'lowestStars', hideFlagged: false })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, alignItems: 'flex-start', paddingVertical: spacing.md },
  titleRow: { ...layout.spreadRow, flexWrap: 'wrap', rowGap: 0 },
  count: { flexDirection: 'row', alignItems: 'center' },
});
