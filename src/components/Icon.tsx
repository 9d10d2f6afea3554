import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type ColorToken, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconCircle({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors[tones[tone].soft] }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
