import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The action buttons, rendered below `message`. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, message, tone = 'primary', children } = props;
  const colors = useColors();
  const softColor = colors[tones[tone].soft];
  // The `primary` tone tints the panel. Every other tone tints only the icon tile.
  const [panelColor, borderColor, tileColor] =
    tone === 'primary'
      ? [softColor, softColor, colors.surface]
      : [colors.surface, colors.border, softColor];
  return (
    <View style={[styles.panel, { backgroundColor: panelColor, borderColor }]}>
      <View style={[styles.iconTile, { backgroundColor: tileColor }]}>
        <Icon name={icon} size={32} color={tones[tone].text} />
      </View>
      <Text role="heading" variant="heading" style={layout.centeredText}>
        {title}
      </Text>
      <Text color="textMuted" style={layout.centeredText}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.xl,
    borderWidth: 1,
  },
  iconTile: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.lg },
  actions: { minWidth: 190, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
