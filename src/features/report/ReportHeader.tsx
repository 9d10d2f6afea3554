import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../api/types';
import { Badge } from '../../components/Badge';
import { layout } from '../../components/layout';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge } from '../../lib/dates';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { DEAL_BADGES } from './labels';

export function ReportHeader({ report }: { report: Report }): ReactElement {
  const { product } = report;
  const { dealLabel } = report.priceSummary;
  const formatPrice = useMoneyFormatter(product.currency);
  const [isTitleExpanded, setIsTitleExpanded] = useState(false);
  const price = product.currentPrice && formatPrice(product.currentPrice);
  const details = [
    product.offerStatus === 'used' && 'Used',
    price && !price.includes(product.currency) && product.currency,
    `checked ${formatAge(product.updatedAt)}`,
  ];
  return (
    <Touchable
      role="button"
      aria-expanded={isTitleExpanded}
      onPress={() => setIsTitleExpanded(!isTitleExpanded)}
      style={layout.row}
    >
      <ProductImage imagePath={product.imageUrl} size={76} />
      <View style={[layout.fill, layout.compactStack]}>
        <Text variant="label" numberOfLines={isTitleExpanded ? undefined : 2}>
          {product.title}
        </Text>
        <View style={[layout.wrappingRow, styles.priceRow]}>
          <Text variant="title" color={price ? 'text' : 'textMuted'}>
            {price ?? 'No price'}
          </Text>
          {dealLabel !== 'NotEnoughData' && <Badge {...DEAL_BADGES[dealLabel]} />}
          <Text variant="caption" color="textMuted" style={layout.shrink}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  priceRow: { rowGap: 2 },
});
