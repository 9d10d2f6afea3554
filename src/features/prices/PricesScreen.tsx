import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAlert } from '../../api/alerts';
import { useMountEvent } from '../../api/events';
import { usePrices } from '../../api/prices';
import type { Report } from '../../api/types';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { radii, sizes } from '../../theme/tokens';
import { AlertButton } from '../alerts/AlertButton';
import { AlertSheet } from '../alerts/AlertSheet';
import { ReportLoader } from '../report/ReportLoader';
import { PLOT_HEIGHT } from './chartGeometry';
import { CurrentPrice } from './CurrentPrice';
import { PriceHistory } from './PriceHistory';

const TITLE = 'Price history';

function ChartSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading prices">
      <SkeletonBlock height={sizes.touchTarget} radius={radii.md} />
      <Card>
        <SkeletonBlock width="45%" height={28} radius={radii.pill} />
        <SkeletonBlock height={PLOT_HEIGHT} />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

function PricesView({ report }: { report: Report }): ReactElement {
  const { product } = report;
  const prices = usePrices(report);
  const alert = useAlert(report);
  const [isAlertSheetOpen, setIsAlertSheetOpen] = useState(false);
  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={
        <AlertButton product={product} alert={alert} onPress={() => setIsAlertSheetOpen(true)} />
      }
    >
      <ScrollContent>
        <View>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {product.title}
          </Text>
          <CurrentPrice report={report} />
        </View>
        {prices.isLoading && <ChartSkeleton />}
        {prices.isUnavailable && <LoadFailure subject="the prices" onRetry={prices.refetch} />}
        {prices.data && (
          <PriceHistory
            report={report}
            points={prices.data}
            targetPrice={alert?.targetPrice ?? null}
          />
        )}
      </ScrollContent>
      <AlertSheet
        product={product}
        isOpen={isAlertSheetOpen}
        onClose={() => setIsAlertSheetOpen(false)}
      />
    </Screen>
  );
}

export function PricesScreen({ route }: ScreenProps<'Prices'>): ReactElement {
  useMountEvent('priceChartViewed');
  return (
    <ReportLoader title={TITLE} product={route.params}>
      {(report) => <PricesView report={report} />}
    </ReportLoader>
  );
}
