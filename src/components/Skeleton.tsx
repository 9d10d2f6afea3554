import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { layout } from './layout';

const PULSE_DURATION_MS = 900;

/** Pulses the placeholder blocks inside it and announces them as one loading element. */
export function Skeleton({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const opacity = useSharedValue(0.6);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[layout.stack, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock(props: SkeletonBlockProps): ReactElement {
  const { width = '100%', height = 12, radius = radii.sm } = props;
  const { border } = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: border }} />;
}
