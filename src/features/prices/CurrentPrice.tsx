import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Report } from '../../api/types';
import { Badge } from '../../components/Badge';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { DEAL_BADGES } from '../report/labels';
import { describeDeal } from './describePrice';

/** The price, its deal label and the reason for that label. */
export function CurrentPrice({ report }: { report: Report }): ReactElement {
  const { product, priceSummary } = report;
  const formatPrice = useMoneyFormatter(product.currency);
  return (
    <View style={layout.compactStack}>
      <View style={layout.wrappingRow}>
        {product.currentPrice ? (
          <Text variant="display">{formatPrice(product.currentPrice)}</Text>
        ) : (
          <Text variant="heading">No price right now</Text>
        )}
        {product.offerStatus === 'new' && <Badge {...DEAL_BADGES[priceSummary.dealLabel]} />}
        {product.offerStatus === 'used' && <Badge label="Used" icon="recycle" tone="warning" />}
      </View>
      <Text variant="caption" color="textMuted">
        {describeDeal(product, priceSummary)}
      </Text>
    </View>
  );
}
