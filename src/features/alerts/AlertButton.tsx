import type { ReactElement } from 'react';

import type { Alert, Product } from '../../api/types';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { getAlertActionLabel } from './describeAlert';

interface AlertButtonProps {
  product: Product;
  alert: Alert | undefined;
  onPress: () => void;
}

/** It stays enabled without a trackable price, because the sheet explains the reason. */
export function AlertButton({ product, alert, onPress }: AlertButtonProps): ReactElement {
  return (
    <Button
      variant={product.offerStatus === 'new' ? 'accent' : 'outline'}
      icon={alert ? 'bell-outline' : 'bell-plus-outline'}
      label={getAlertActionLabel(alert)}
      onPress={onPress}
      style={layout.grow}
    />
  );
}
