import type { Alert } from '../../src/api/types';
import { formatDecimal } from '../catalog/marketplaces';
import { buildNotification } from './builders';
import { recordPrice, summarizePrices } from './priceSummary';
import { broadcastFrame } from './sockets';
import type { AlertRecord, FakeState, ProductRecord } from './state';

function getAlertStatus(state: FakeState, alert: AlertRecord): Alert['status'] {
  if (alert.triggeredAt) {
    return 'triggered';
  }
  return state.devices.get(alert.deviceId)?.hasPushToken ? 'watching' : 'paused';
}

export function serializeAlert(state: FakeState, alert: AlertRecord): Alert {
  const { id, targetPrice, createdAt, triggeredAt, triggeredPrice } = alert;
  const { product, prices } = alert.record;
  return {
    id,
    targetPrice,
    createdAt,
    triggeredAt,
    triggeredPrice,
    product,
    productId: product.id,
    marketplace: product.marketplace,
    status: getAlertStatus(state, alert),
    sparkline: summarizePrices(product, prices).sparkline,
  };
}

/** Records `amount` as the product's price and triggers the watching alerts that it meets. */
export function runAlertJob(state: FakeState, record: ProductRecord, amount: number): void {
  const { id: productId, marketplace, title: productTitle, currency } = record.product;
  const price = formatDecimal(amount, currency);
  const now = new Date().toISOString();
  record.product = { ...record.product, currentPrice: price, offerStatus: 'new', updatedAt: now };
  record.prices = recordPrice(record.prices, price);
  for (const alert of state.alerts) {
    const { deviceId, targetPrice } = alert;
    const isMet = alert.record === record && amount <= Number(targetPrice);
    if (isMet && getAlertStatus(state, alert) === 'watching') {
      const notification = buildNotification({
        productId,
        marketplace,
        productTitle,
        currency,
        price,
        targetPrice,
      });
      alert.triggeredAt = now;
      alert.triggeredPrice = price;
      alert.notifications.push(notification);
      broadcastFrame(state, deviceId, { type: 'notification', notification });
      broadcastFrame(state, deviceId, { type: 'alertsChanged' });
    }
  }
}
