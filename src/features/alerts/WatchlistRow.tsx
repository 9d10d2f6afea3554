import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/types';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { useCardStyles } from '../../components/Card';
import { layout } from '../../components/layout';
import { ProductImage } from '../../components/ProductImage';
import { Sparkline } from '../../components/Sparkline';
import { Stat, StatRow } from '../../components/Stat';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { openReport } from '../../navigation/routes';
import { useClock } from '../../store/clock';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { sizes, spacing } from '../../theme/tokens';
import { describeRowStatus, getAlertActionLabel, STATUS_BADGES } from './describeAlert';
import { useDeleteAlert } from './useDeleteAlert';

interface WatchlistRowProps {
  alert: Alert;
  onEdit: (alert: Alert) => void;
}

export const WatchlistRow = memo(function WatchlistRow(props: WatchlistRowProps): ReactElement {
  const { alert, onEdit } = props;
  const { product } = alert;
  const cardStyles = useCardStyles();
  const deleteAlert = useDeleteAlert();
  const isCompact = useIsCompact();
  const formatPrice = useMoneyFormatter(product.currency);
  useClock();
  const badge = STATUS_BADGES[alert.status];
  const statusMessage = describeRowStatus(alert, formatPrice);
  const price =
    product.offerStatus === 'new' && product.currentPrice
      ? formatPrice(product.currentPrice)
      : 'No price';
  const target = formatPrice(alert.targetPrice);

  return (
    <SwipeRow
      label={`${product.title}. ${badge.label}. Now ${price}, target ${target}. ${statusMessage ?? ''}`}
      onPress={() => openReport(alert)}
      onDelete={() => deleteAlert(alert)}
      surfaceStyle={cardStyles.surface}
      overlay={
        <View style={styles.editButton}>
          <IconButton
            label={`${getAlertActionLabel(alert)} for ${product.title}`}
            icon={alert.status === 'triggered' ? 'bell-plus-outline' : 'pencil-outline'}
            color="primary"
            onPress={() => onEdit(alert)}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <View style={[layout.row, styles.heading]}>
          <ProductImage imagePath={product.imageUrl} size={48} />
          <View style={[layout.fill, styles.titleColumn]}>
            <Text variant="bodyStrong" numberOfLines={isCompact ? 2 : 1} style={styles.title}>
              {product.title}
            </Text>
            <Badge {...badge} />
          </View>
        </View>
        <StatRow>
          <Stat label="Now" value={price} />
          <Stat label="Target" value={target} />
          <View style={styles.sparkline}>
            <Sparkline points={alert.sparkline} height={32} />
          </View>
        </StatRow>
        {statusMessage && (
          <Text variant="caption" color={alert.status === 'triggered' ? 'primary' : 'warning'}>
            {statusMessage}
          </Text>
        )}
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm + 2, padding: spacing.lg },
  heading: { paddingRight: sizes.touchTarget - spacing.md },
  titleColumn: { alignItems: 'flex-start', gap: spacing.xs },
  title: { maxWidth: '100%' },
  sparkline: { flexBasis: 88, flexGrow: 1, justifyContent: 'center' },
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
