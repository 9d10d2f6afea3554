import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { layout } from './layout';
import { Text } from './Text';

export function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={layout.grow}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

/** Places stats side by side and wraps them when long prices or large text need the width. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
});
