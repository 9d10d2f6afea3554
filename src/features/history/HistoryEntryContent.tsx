import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { ProductImage } from '../../components/ProductImage';
import { ScoreRing } from '../../components/ScoreDial';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { formatRecentTime } from '../../lib/dates';
import { useClock } from '../../store/clock';
import type { HistoryEntry } from '../../store/history';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { tones } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { VERDICT_STYLES } from '../report/labels';

export function describeEntry(entry: HistoryEntry): string {
  const { title, score, verdict, hasWarning } = entry;
  const result = verdict ? `${verdict}, ${score} out of 100` : 'No score';
  return `${title}. ${result}${hasWarning ? ', with a warning' : ''}. Viewed ${moment(entry.viewedAt).format('MMMM D')}`;
}

export function HistoryEntryContent({ entry }: { entry: HistoryEntry }): ReactElement {
  useClock();
  const isCompact = useIsCompact();
  const formatPrice = useMoneyFormatter(entry.currency);
  const tone = entry.verdict ? VERDICT_STYLES[entry.verdict].tone : 'neutral';
  const details = [entry.price && formatPrice(entry.price), formatRecentTime(entry.viewedAt)];
  return (
    <View style={styles.row}>
      <ProductImage imagePath={entry.imageUrl} size={48} />
      <View style={layout.fill}>
        <Text variant="bodyStrong" numberOfLines={isCompact ? 2 : 1}>
          {entry.title}
        </Text>
        <Text variant="caption" color="textMuted">
          <Text variant="captionStrong" color={tones[tone].text}>
            {entry.verdict ?? 'No score'}
          </Text>
          {entry.hasWarning && (
            <>
              {' '}
              <Icon name="alert" size={13} color="warning" />
            </>
          )}
          {details.map((detail) => detail && `\u00a0· ${detail}`)}
        </Text>
      </View>
      <ScoreRing score={entry.score} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: spacing.md },
});
