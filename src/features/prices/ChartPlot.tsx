import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';
import { tones, type Tone } from '../../theme/colors';
import { PLOT_HEIGHT, type ChartGeometry, type PriceAxis } from './chartGeometry';

export interface ReferenceLine {
  label: string;
  price: number;
  tone: Tone;
  dashPattern: string;
}

interface ChartPlotProps {
  geometry: ChartGeometry;
  axis: PriceAxis;
  references: ReferenceLine[];
  width: number;
}

/** The static layer of the chart. It does not render during a drag. */
export function ChartPlot({ geometry, axis, references, width }: ChartPlotProps): ReactElement {
  const colors = useColors();
  const getLineCoordinates = (price: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> => ({
    x1: 0,
    x2: width,
    y1: axis.getY(price),
    y2: axis.getY(price),
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {axis.ticks.map((price) => (
          <Line key={price} {...getLineCoordinates(price)} stroke={colors.border} />
        ))}
        <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={0.1} />
        {references.map(({ label, price, tone, dashPattern }) => (
          <Line
            key={label}
            {...getLineCoordinates(price)}
            stroke={colors[tones[tone].graphic]}
            strokeWidth={1.5}
            strokeDasharray={dashPattern}
          />
        ))}
        <Path
          d={geometry.gapPath}
          fill="none"
          stroke={colors.textMuted}
          strokeDasharray={GAP_DASH_PATTERN}
        />
        <Path
          d={geometry.linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export const GAP_DASH_PATTERN = '1.5 3';
