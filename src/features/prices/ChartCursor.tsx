import { useCallback, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PricePoint } from '../../api/types';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { usePlatform } from '../../platform/PlatformContext';
import type { MoneyFormatter } from '../../store/useMoneyFormatter';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { findNearestIndex, PLOT_HEIGHT, type ChartGeometry } from './chartGeometry';
import { listPriceChanges } from './priceRange';

/** The space above the plot that holds the tooltip. */
export const TOOLTIP_AREA_HEIGHT = 44;

const DOT_SIZE = 14;
const DRAG_ACTIVATION_DISTANCE = 4;
const SCROLL_ACTIVATION_DISTANCE = 12;

interface ChartCursorProps {
  points: PricePoint[];
  geometry: ChartGeometry;
  width: number;
  /** The tooltip may extend over the price axis, up to this width. */
  chartWidth: number;
  summary: string;
  formatPrice: MoneyFormatter;
}

/** The interactive layer. The cursor moves on the UI thread; React renders only the tooltip text. */
export function ChartCursor(props: ChartCursorProps): ReactElement {
  const { points, geometry, width, chartWidth, summary, formatPrice } = props;
  const { xs, ys } = geometry;
  const styles = useStyles();
  const { playHapticTick } = usePlatform();
  const lastIndex = points.length - 1;
  const [labelIndex, setLabelIndex] = useState(lastIndex);
  const cursorIndex = useSharedValue(lastIndex);
  const tooltipWidth = useSharedValue(0);

  const moveCursor = useCallback(
    ({ x }: { x: number }): void => {
      'worklet';
      const index = findNearestIndex(xs, x);
      if (index === cursorIndex.get()) {
        return;
      }
      if (ys[index] !== ys[cursorIndex.get()]) {
        scheduleOnRN(playHapticTick);
      }
      cursorIndex.set(index);
      scheduleOnRN(setLabelIndex, index);
    },
    [xs, ys, cursorIndex, playHapticTick],
  );
  const pan = usePanGesture({
    testID: 'chartDrag',
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE],
    onActivate: moveCursor,
    onUpdate: moveCursor,
  });
  const tap = useTapGesture({ onActivate: moveCursor });
  const gesture = useCompetingGestures(pan, tap);

  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: xs[cursorIndex.get()] ?? 0 }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ys[cursorIndex.get()] ?? 0 }],
  }));
  const tooltipStyle = useAnimatedStyle(() => {
    const centeredX = (xs[cursorIndex.get()] ?? 0) - tooltipWidth.get() / 2;
    const translateX = Math.max(0, Math.min(centeredX, chartWidth - tooltipWidth.get()));
    return { transform: [{ translateX }] };
  });

  // A screen reader steps through the days on which the price changed, and the two ends.
  const stepCursor = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const indexes = listPriceChanges(points).map((change) => change.index);
    const nextIndex =
      nativeEvent.actionName === 'increment'
        ? (indexes.find((index) => index > labelIndex) ?? lastIndex)
        : (indexes.filter((index) => index < labelIndex).at(-1) ?? 0);
    cursorIndex.set(nextIndex);
    setLabelIndex(nextIndex);
  };

  const point = points[labelIndex];
  const label = point && `${formatDate(point.date)} · ${formatPrice(point.price)}`;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepCursor}
        style={[styles.surface, { width }]}
      >
        <Animated.View style={[styles.line, lineStyle]}>
          <Animated.View style={[styles.dot, dotStyle]} />
        </Animated.View>
        <View style={[styles.tooltipTrack, { width: chartWidth }]}>
          <Animated.View
            onLayout={({ nativeEvent }) => tooltipWidth.set(nativeEvent.layout.width)}
            style={[styles.tooltip, tooltipStyle]}
          >
            <Text variant="captionStrong" color="background" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { height: TOOLTIP_AREA_HEIGHT + PLOT_HEIGHT },
  line: {
    position: 'absolute',
    top: spacing.lg,
    bottom: 0,
    width: 1,
    backgroundColor: colors.textMuted,
  },
  dot: {
    top: TOOLTIP_AREA_HEIGHT - spacing.lg - DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  tooltipTrack: { alignItems: 'flex-start' },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
