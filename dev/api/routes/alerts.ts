import type { Hono } from 'hono';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { formatDecimal } from '../../catalog/marketplaces';
import { serializeAlert } from '../alerts';
import {
  findCheckedProduct,
  getDeviceId,
  parseBody,
  parseInput,
  ProblemError,
  requireCheckedProduct,
} from '../requests';
import { broadcastFrame, listNotifications } from '../sockets';
import type { AlertRecord, FakeState, ProductRecord } from '../state';

const MAX_ACTIVE_ALERT_COUNT = 50;
const ALERT_REQUEST = z.object({
  targetPrice: z
    .union([z.number(), z.string()])
    .transform(String)
    .pipe(z.string().regex(/^-?\d+(\.\d{1,2}0*)?$/))
    .transform(Number),
});

function listDeviceAlerts(state: FakeState, deviceId: string): AlertRecord[] {
  return state.alerts.filter((alert) => alert.deviceId === deviceId);
}

function saveAlert(
  state: FakeState,
  deviceId: string,
  record: ProductRecord,
  targetAmount: number,
): AlertRecord {
  const { offerStatus, currentPrice, currency } = record.product;
  if (offerStatus !== 'new') {
    throw new ProblemError('priceUnavailable');
  }
  if (targetAmount <= 0 || targetAmount >= Number(currentPrice)) {
    throw new ProblemError('targetNotBelowPrice');
  }
  const deviceAlerts = listDeviceAlerts(state, deviceId);
  const existing = deviceAlerts.find((alert) => alert.record === record);
  const otherActive = deviceAlerts.filter((alert) => alert !== existing && !alert.triggeredAt);
  if (otherActive.length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ProblemError('alertLimitReached');
  }
  const targetPrice = formatDecimal(targetAmount, currency);
  const armed = { targetPrice, triggeredAt: null, triggeredPrice: null };
  if (existing) {
    return Object.assign(existing, armed);
  }
  const createdAt = new Date().toISOString();
  const alert = { id: createUuid(), deviceId, record, createdAt, notifications: [], ...armed };
  state.alerts.unshift(alert);
  return alert;
}

export function addAlertRoutes(app: Hono, state: FakeState): void {
  app.get('/alerts', (context) =>
    context.json(
      listDeviceAlerts(state, getDeviceId(context)).map((alert) => serializeAlert(state, alert)),
    ),
  );

  app.put('/alerts/:productId', async (context) => {
    const { targetPrice } = await parseBody(context, ALERT_REQUEST);
    const record = requireCheckedProduct(state, context);
    const alert = saveAlert(state, getDeviceId(context), record, targetPrice);
    broadcastFrame(state, alert.deviceId, { type: 'alertsChanged' });
    return context.json(serializeAlert(state, alert));
  });

  app.delete('/alerts/:productId', (context) => {
    const deviceId = getDeviceId(context);
    const record = findCheckedProduct(state, context);
    state.alerts = state.alerts.filter(
      (alert) => alert.deviceId !== deviceId || alert.record !== record,
    );
    broadcastFrame(state, deviceId, { type: 'alertsChanged' });
    return context.body(null, 204);
  });

  app.get('/notifications', (context) =>
    context.json(listNotifications(state, getDeviceId(context))),
  );

  app.delete('/notifications/:id', (context) => {
    const id = parseInput(z.guid(), context.req.param('id'));
    for (const alert of listDeviceAlerts(state, getDeviceId(context))) {
      alert.notifications = alert.notifications.filter((notification) => notification.id !== id);
    }
    return context.body(null, 204);
  });
}
