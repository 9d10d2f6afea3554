import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../api/types';
import { LinkRow } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ScoreDial } from '../../components/ScoreDial';
import { Text } from '../../components/Text';
import { pickProductKey } from '../../lib/productKey';
import { navigationRef } from '../../navigation/routes';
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

interface VerdictPanelProps {
  title: string;
  note?: string | false;
  message: string;
  tone: Tone;
  icon: IconName;
}

function VerdictPanel({ title, note, message, tone, icon }: VerdictPanelProps): ReactElement {
  const colors = useColors();
  const color = tone === 'neutral' ? 'text' : tones[tone].text;
  return (
    <View accessible style={[styles.verdict, { backgroundColor: colors[tones[tone].soft] }]}>
      <View style={styles.verdictTitle}>
        <Icon name={icon} color={color} />
        <Text variant="heading" color={color} style={layout.shrink}>
          {title}
        </Text>
      </View>
      {!!note && <Text variant="bodyStrong">{note}</Text>}
      <Text variant="caption">{message}</Text>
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
      <VerdictPanel
        tone="neutral"
        icon="comment-question-outline"
        title="Not enough reviews to score."
        message={describeMissingScore(report)}
      />
    );
  }
  const { tone, icon } = VERDICT_STYLES[verdict];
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
        <VerdictPanel
          tone={tone}
          icon={icon}
          title={verdict}
          note={report.note === 'limitedReviews' && 'Limited reviews.'}
          message={describeVerdict(report)}
        />
        {listWarnings(report).map(({ reviewFilter, ...warning }) => (
          <Notice
            key={warning.message}
            {...warning}
            icon="alert"
            isStrong
            onPress={() =>
              navigationRef.navigate('Reviews', { ...pickProductKey(report), ...reviewFilter })
            }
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
  findings: { gap: spacing.sm },
  verdict: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.md },
  verdictTitle: { ...layout.compactRow, gap: spacing.xs + 2 },
});
