import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report, Verdict } from '../../api/types';
import { LinkRow } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ScoreDial } from '../../components/ScoreDial';
import { Text } from '../../components/Text';
import { navigationRef, openReviews } from '../../navigation/routes';
import { tones, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import {
  describeMissingScore,
  describeVerdict,
  listSubScores,
  listWarnings,
  type SubScore,
} from './describeScore';
import { VERDICT_STYLES } from './labels';

function VerdictPanel({ report, verdict }: { report: Report; verdict: Verdict }): ReactElement {
  const colors = useColors();
  const { tone, icon } = VERDICT_STYLES[verdict];
  const { text, soft } = tones[tone];
  return (
    <View accessible style={[styles.verdict, { backgroundColor: colors[soft] }]}>
      <View style={styles.verdictTitle}>
        <Icon name={icon} color={text} />
        <Text variant="heading" color={text} style={layout.shrink}>
          {verdict}
        </Text>
      </View>
      {report.note === 'limitedReviews' && <Text variant="bodyStrong">Limited reviews.</Text>}
      <Text variant="caption">{describeVerdict(report)}</Text>
    </View>
  );
}

function SubScoreBar({ subScore, tone }: { subScore: SubScore; tone: Tone }): ReactElement {
  const { name, weightPercent, value } = subScore;
  const label = `${name}: ${value} out of 100, ${weightPercent}% of the score`;
  return (
    <View accessible aria-label={label} style={layout.compactStack}>
      <View style={layout.spreadRow}>
        <Text variant="caption" color="textMuted">
          <Text variant="captionStrong">{name}</Text> {weightPercent}%
        </Text>
        <Text variant="figure">{value}</Text>
      </View>
      <ProgressBar percent={value} color={tones[tone].graphic} />
    </View>
  );
}

function ScoreExplanation({
  score,
  subScores,
}: {
  score: number;
  subScores: SubScore[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        label={`Why ${score}?`}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          {subScores.map(({ name, value, weightPercent, explanation }) => (
            <View key={name} accessible>
              <Text variant="captionStrong">
                {name} {value}, counts for {weightPercent}%
              </Text>
              <Text variant="caption" color="textMuted">
                {explanation}
              </Text>
            </View>
          ))}
          <Divider />
          <LinkRow label="About the score" onPress={() => navigationRef.navigate('AboutScore')} />
        </>
      )}
    </>
  );
}

export function ScoreCard({ report }: { report: Report }): ReactElement {
  const { score, verdict } = report;
  if (score === null || verdict === null) {
    return (
      <Card>
        <View style={styles.scores}>
          <ScoreDial score={null} tone="neutral" />
          <Text variant="heading" style={styles.missingScoreTitle}>
            Not enough reviews to score.
          </Text>
        </View>
        <Text color="textMuted">{describeMissingScore(report)}</Text>
      </Card>
    );
  }
  const { tone } = VERDICT_STYLES[verdict];
  const subScores = listSubScores(report);
  return (
    <Card>
      <View style={styles.scores}>
        <ScoreDial score={score} tone={tone} />
        <View style={styles.subScores}>
          {subScores.map((subScore) => (
            <SubScoreBar key={subScore.name} subScore={subScore} tone={tone} />
          ))}
        </View>
      </View>
      <View style={styles.findings}>
        <VerdictPanel report={report} verdict={verdict} />
        {listWarnings(report).map(({ reviewFilter, ...warning }) => (
          <Notice
            key={warning.message}
            {...warning}
            icon="alert"
            isStrong
            onPress={() => openReviews(report, reviewFilter)}
          />
        ))}
      </View>
      <ScoreExplanation score={score} subScores={subScores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { ...layout.wrappingRow, justifyContent: 'center', gap: spacing.lg },
  subScores: { flexGrow: 1, gap: spacing.sm },
  missingScoreTitle: { flexGrow: 1, flexBasis: 120 },
  findings: { gap: spacing.sm },
  verdict: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.md },
  verdictTitle: { ...layout.compactRow, gap: spacing.xs + 2 },
});
