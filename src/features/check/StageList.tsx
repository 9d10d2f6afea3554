import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { AnalysisStage } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatInteger } from '../../lib/text';
import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

const STAGES: { id: AnalysisStage; label: string }[] = [
  { id: 'fetchingProduct', label: 'Fetching product' },
  { id: 'readingReviews', label: 'Reading reviews' },
  { id: 'scoring', label: 'Scoring' },
];

type StageState = 'done' | 'in progress' | 'waiting';

function getStageState(index: number, currentIndex: number): StageState {
  if (index === currentIndex) {
    return 'in progress';
  }
  return index < currentIndex ? 'done' : 'waiting';
}

function StageIndicator({ state }: { state: StageState }): ReactElement {
  const colors = useColors();
  if (state === 'in progress') {
    return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
  }
  return state === 'done' ? (
    <IconCircle name="check" tone="primary" />
  ) : (
    <IconCircle name="circle-small" tone="neutral" />
  );
}

interface StageListProps {
  stage: AnalysisStage;
  reviewCount: number;
}

export function StageList({ stage, reviewCount }: StageListProps): ReactElement {
  const currentIndex = STAGES.findIndex(({ id }) => id === stage);
  return (
    <>
      <ProgressBar percent={((currentIndex + 0.6) / STAGES.length) * 100} color="primary" />
      <RowGroup>
        {STAGES.map(({ id, label }, index) => {
          const state = getStageState(index, currentIndex);
          return (
            <View key={id} accessible aria-label={`${label}: ${state}`} style={styles.row}>
              <StageIndicator state={state} />
              <Text
                variant="bodyStrong"
                color={state === 'waiting' ? 'textMuted' : 'text'}
                style={layout.fill}
              >
                {label}
              </Text>
              {id === 'readingReviews' && reviewCount > 0 && (
                <Text variant="caption" color="textMuted">
                  {formatInteger(reviewCount)} found
                </Text>
              )}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: spacing.sm + 2 },
  spinner: { width: 36, height: 36 },
});
