import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { layout } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={layout.spreadRow}>
        <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingVertical: spacing.sm },
});
