import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { durations, radii, spacing } from '../theme/tokens';
import { Icon, IconCircle, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

interface RowContentProps {
  title: string;
  description: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, description, icon, tone = 'primary' }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </>
  );
}

export function InfoRow({
  trailing,
  ...content
}: RowContentProps & { trailing?: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent {...content} />
      {trailing}
    </View>
  );
}

export function NavigationRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...content
}: RowContentProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

/** The whole row is the switch, which gives it one label and a large touch target. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <RowContent {...content} />
      <View
        style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.graphicMuted }]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: spacing.md },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 6, padding: 3, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
