import { useState, type ReactElement } from 'react';

import { useAlert } from '../../api/alerts';
import { useTrackEvent } from '../../api/events';
import type { Alert, Product } from '../../api/types';
import { Button, TextButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../store/toast';
import { useMoneyFormatter } from '../../store/useMoneyFormatter';
import { describeMissingPrice } from '../prices/describePrice';
import { AlertForm } from './AlertForm';
import { NOTIFICATIONS_OFF_HINT } from './describeAlert';
import { useDeleteAlert } from './useDeleteAlert';

interface AlertSheetProps {
  product: Product;
  isOpen: boolean;
  onClose: () => void;
}

function AlertSheetContent({ product, onClose }: Omit<AlertSheetProps, 'isOpen'>): ReactElement {
  const { pushGateway } = usePlatform();
  const trackEvent = useTrackEvent();
  const formatPrice = useMoneyFormatter(product.currency);
  const [isSavedAsPaused, setIsSavedAsPaused] = useState(false);
  const productKey = { productId: product.id, marketplace: product.marketplace };
  const existingAlert = useAlert(productKey);
  const deleteAlert = useDeleteAlert();

  const handleSaved = (alert: Alert): void => {
    trackEvent('alertSaved');
    if (alert.status === 'paused') {
      setIsSavedAsPaused(true);
    } else {
      showToast({ message: `We’ll tell you when it drops to ${formatPrice(alert.targetPrice)}.` });
      onClose();
    }
  };
  const openSettings = (): void => {
    onClose();
    void pushGateway.openSettings();
  };
  const stopTracking = (alert: Alert): void => {
    onClose();
    deleteAlert(alert);
  };
  const stopButton = existingAlert && (
    <TextButton label="Stop tracking" color="danger" onPress={() => stopTracking(existingAlert)} />
  );

  if (isSavedAsPaused) {
    return (
      <>
        <Text role="heading" variant="title">
          Alert saved as paused
        </Text>
        <Notice tone="warning" icon="bell-off-outline" isStrong message={NOTIFICATIONS_OFF_HINT} />
        <Text color="textMuted">It starts watching by itself once notifications are on.</Text>
        <Button label="Open Settings" onPress={openSettings} />
        <Button variant="outline" label="Not now" onPress={onClose} />
      </>
    );
  }
  if (product.offerStatus !== 'new' || product.currentPrice === null) {
    return (
      <>
        <Text role="heading" variant="title">
          No price to track right now
        </Text>
        <Text color="textMuted">
          {describeMissingPrice(product)}{' '}
          {existingAlert
            ? 'Your alert stays as it is.'
            : 'You can set an alert once it has a new price.'}
        </Text>
        <Button variant="outline" label="OK" onPress={onClose} />
        {stopButton}
      </>
    );
  }
  return (
    <>
      <AlertForm
        productKey={productKey}
        currentPrice={product.currentPrice}
        currency={product.currency}
        onSaved={handleSaved}
      />
      {stopButton}
    </>
  );
}

export function AlertSheet({ product, isOpen, onClose }: AlertSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <AlertSheetContent product={product} onClose={onClose} />
    </Sheet>
  );
}
