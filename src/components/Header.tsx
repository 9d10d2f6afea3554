import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Actions or a short status at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
      <Text role="heading" variant="heading" style={styles.stackTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    ...layout.spreadRow,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs + 2 },
  stackTitle: { flex: 1, marginLeft: spacing.xs },
});
