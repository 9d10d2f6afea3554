import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { PricePoint } from '../../api/types';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDate, getCurrentEpochDay } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { useSettingsStore } from '../../store/settings';
import { useMoneyFormatter, type MoneyFormatter } from '../../store/useMoneyFormatter';
import { tones } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ChartCursor, TOOLTIP_AREA_HEIGHT } from './ChartCursor';
import { buildChartGeometry, buildPriceAxis, PLOT_HEIGHT, type PriceAxis } from './chartGeometry';
import { ChartPlot, GAP_DASH_PATTERN, type ReferenceLine } from './ChartPlot';

const LABEL_BOX = { width: 72, height: 24 };

function summarizePoints(points: PricePoint[], formatPrice: MoneyFormatter): string {
  const byPrice = [...points].sort((first, second) => Number(first.price) - Number(second.price));
  const describePoint = (name: string, point?: PricePoint): string =>
    point ? ` ${name} ${formatPrice(point.price)} on ${formatDate(point.date)}.` : '';
  return `Price chart.${describePoint('Lowest', byPrice[0])}${describePoint('Highest', byPrice.at(-1))}`;
}

function PriceLabels({ axis, currency }: { axis: PriceAxis; currency: string }): ReactElement {
  const display = useSettingsStore((settings) => settings.currencyDisplay);
  const fractionDigits = axis.ticks.every(Number.isInteger) ? 0 : 2;
  return (
    <View aria-hidden style={styles.priceLabels}>
      {axis.ticks.map((price) => (
        // Each box has no net height, so the column is as wide as its longest label.
        <View
          key={price}
          style={[styles.priceLabel, { top: axis.getY(price) - LABEL_BOX.height / 2 }]}
        >
          <Text variant="footnote" color="textMuted">
            {formatMoney(price, currency, display, fractionDigits)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function LegendItem({ label, tone, dashPattern }: Omit<ReferenceLine, 'price'>): ReactElement {
  const colors = useColors();
  const stroke = tone === 'neutral' ? colors.textMuted : colors[tones[tone].graphic];
  return (
    <View style={[layout.compactRow, layout.shrink]}>
      <Svg width={18} height={2}>
        <Line
          x1={0}
          x2={18}
          y1={1}
          y2={1}
          stroke={stroke}
          strokeWidth={2}
          strokeDasharray={dashPattern}
        />
      </Svg>
      <Text variant="captionStrong" color={tones[tone].text} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

interface PriceChartProps {
  /** At least one point, in ascending date order. */
  points: PricePoint[];
  currency: string;
  lowPrice: string | null;
  targetPrice: string | null;
}

export function PriceChart({
  points,
  currency,
  lowPrice,
  targetPrice,
}: PriceChartProps): ReactElement {
  const formatPrice = useMoneyFormatter(currency);
  const [chartWidth, setChartWidth] = useState(0);
  const [width, setWidth] = useState(0);
  const axis = useMemo(() => {
    const prices = [...points.map((point) => point.price), lowPrice, targetPrice];
    return buildPriceAxis(prices.filter((price) => price !== null).map(Number));
  }, [points, lowPrice, targetPrice]);
  const geometry = useMemo(
    () => buildChartGeometry(points, axis, getCurrentEpochDay(), width),
    [points, axis, width],
  );
  const references = [
    { name: 'Your target', price: targetPrice, tone: 'warning' as const, dashPattern: '7 4' },
    { name: '1-year low', price: lowPrice, tone: 'info' as const, dashPattern: '3 3' },
  ].flatMap(({ name, price, ...style }) =>
    price === null
      ? []
      : { ...style, label: `${name} ${formatPrice(price)}`, price: Number(price) },
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={layout.compactStack}
    >
      <View style={styles.chart}>
        <View
          testID="chartPlot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={layout.fill}
        >
          <View style={styles.plot}>
            <ChartPlot geometry={geometry} axis={axis} references={references} width={width} />
          </View>
          <ChartCursor
            // The cursor returns to the latest price when the points change.
            key={`${points[0]?.date}:${points.length}`}
            points={points}
            geometry={geometry}
            width={width}
            chartWidth={chartWidth}
            summary={summarizePoints(points, formatPrice)}
            formatPrice={formatPrice}
          />
        </View>
        <PriceLabels axis={axis} currency={currency} />
      </View>
      <View aria-hidden style={styles.dateLabels}>
        {geometry.dateTicks.map(({ x, label }, index) => (
          <Text
            key={index}
            variant="footnote"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={[styles.dateLabel, { left: x - LABEL_BOX.width / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.legend}>
        {references.map((reference) => (
          <LegendItem key={reference.label} {...reference} />
        ))}
        {geometry.gapPath !== '' && (
          <LegendItem label="No price recorded" tone="neutral" dashPattern={GAP_DASH_PATTERN} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { position: 'absolute', left: 0, right: 0, bottom: 0, height: PLOT_HEIGHT },
  priceLabels: { marginTop: TOOLTIP_AREA_HEIGHT },
  priceLabel: {
    height: LABEL_BOX.height,
    marginBottom: -LABEL_BOX.height,
    justifyContent: 'center',
  },
  dateLabels: { height: LABEL_BOX.height },
  dateLabel: { position: 'absolute', width: LABEL_BOX.width, textAlign: 'center' },
  legend: { ...layout.wrappingRow, columnGap: spacing.lg, rowGap: spacing.xs },
});
