import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorToken } from '../theme/colors';
import { createStylesHook, useColors } from '../theme/ThemeContext';
import { durations, radii } from '../theme/tokens';

interface ProgressBarProps {
  percent: number;
  color: ColorToken;
}

/** Decorative: the text beside the bar states its value. */
export function ProgressBar({ percent, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const animatedPercent = useSharedValue(percent);
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: durations.slow }));
  }, [animatedPercent, percent]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: radii.pill },
}));
