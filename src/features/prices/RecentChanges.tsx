import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PricePoint } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { layout } from '../../components/layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { spacing } from '../../theme/tokens';
import { listPriceChanges } from './priceRange';

const CHANGE_COUNT = 8;

interface RecentChangesProps {
  points: PricePoint[];
  currency: string;
}

export function RecentChanges({ points, currency }: RecentChangesProps): ReactElement | null {
  const formatPrice = useMoneyFormatter(currency);
  const changes = listPriceChanges(points).slice(-CHANGE_COUNT).reverse();
  if (changes.length === 0) {
    return null;
  }
  return (
    <Section title="Recent changes">
      <RowGroup>
        {changes.map(({ date, price, difference }) => (
          <View key={date} accessible style={styles.row}>
            <Text style={layout.grow}>{formatDate(date)}</Text>
            <Text variant="bodyStrong" color={difference < 0 ? 'primary' : 'warning'}>
              {difference < 0 ? '−' : '+'}
              {formatPrice(Math.abs(difference))}
            </Text>
            <Text variant="figure">{formatPrice(price)}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
});
