import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Product } from '../../api/types';
import { layout } from '../../components/layout';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAge } from '../../lib/dates';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';

export function ReportHeader({ product }: { product: Product }): ReactElement {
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
        <View style={layout.baselineRow}>
          <Text variant="title" color={price ? 'text' : 'textMuted'}>
            {price ?? 'No price'}
          </Text>
          <Text variant="caption" color="textMuted" style={layout.shrink}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
