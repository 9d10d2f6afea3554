import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  const { text, soft } = tones[tone];
  return (
    <View style={[layout.compactRow, styles.badge, { backgroundColor: colors[soft] }]}>
      <Icon name={icon} size={14} color={text} />
      <Text variant="captionStrong" color={text} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
