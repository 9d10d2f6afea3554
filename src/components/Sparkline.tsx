import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { toEpochDay } from '../lib/dates';
import { buildStepPath } from '../lib/stepLine';
import { useColors } from '../theme/ThemeContext';

const STROKE_WIDTH = 1.75;
/** The rest of the height is the shaded area under the lowest price. */
const LINE_HEIGHT_SHARE = 0.8;

interface SparklineProps {
  points: { date: string; price: string }[];
  height: number;
}

function SparklinePlot({
  points,
  width,
  height,
}: SparklineProps & { width: number }): ReactElement {
  const colors = useColors();
  const days = points.map((point) => toEpochDay(point.date));
  const prices = points.map((point) => Number(point.price));
  const firstDay = Math.min(...days);
  // The last point gets a step of average length, so that the latest change is visible.
  const daySpan = ((Math.max(...days) - firstDay) * points.length) / (points.length - 1);
  const highestPrice = Math.max(...prices);
  const priceSpan = highestPrice - Math.min(...prices);
  const startXs = days.map((day) => ((day - firstDay) / daySpan) * width);
  const steps = prices.map((price, index) => {
    const depth = priceSpan === 0 ? 0.5 : (highestPrice - price) / priceSpan;
    return {
      startX: startXs[index] ?? 0,
      endX: startXs[index + 1] ?? width,
      y: STROKE_WIDTH + depth * height * LINE_HEIGHT_SHARE,
    };
  });
  const linePath = buildStepPath(steps);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={`${linePath}V${height}H0Z`} fill={colors.primary} fillOpacity={0.1} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Decorative: the prices beside it carry the information. Draws nothing under two points. */
export function Sparkline({ points, height }: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ height }}>
      {points.length > 1 && <SparklinePlot points={points} width={width} height={height} />}
    </View>
  );
}
