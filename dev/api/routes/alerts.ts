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
const AMOUNT = z
  .union([z.number(), z.string()])
  .transform(String)
  .pipe(z.string().regex(/^-?\d+(\.\d{1,2}0*)?$/))
  .transform(Number);
const ALERT_REQUEST = z.object({ targetPrice: AMOUNT });
const DELETED_ALERT = z.object({
  targetPrice: AMOUNT,
  createdAt: z.iso.datetime(),
  triggeredAt: z.iso.datetime().nullable().default(null),
  triggeredPrice: AMOUNT.nullable().default(null),
});

function listDeviceAlerts(state: FakeState, deviceId: string): AlertRecord[] {
  return state.alerts.filter((alert) => alert.deviceId === deviceId);
}

function findAlert(
  state: FakeState,
  deviceId: string,
  record: ProductRecord,
): AlertRecord | undefined {
  return listDeviceAlerts(state, deviceId).find((alert) => alert.record === record);
}

function enforceAlertCap(state: FakeState, deviceId: string, record: ProductRecord): void {
  const otherActive = listDeviceAlerts(state, deviceId).filter(
    (alert) => alert.record !== record && !alert.triggeredAt,
  );
  if (otherActive.length >= MAX_ACTIVE_ALERT_COUNT) {
    throw new ProblemError('alertLimitReached');
  }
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
  enforceAlertCap(state, deviceId, record);
  const existing = findAlert(state, deviceId, record);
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

function restoreAlert(
  state: FakeState,
  deviceId: string,
  record: ProductRecord,
  deletedAlert: z.infer<typeof DELETED_ALERT>,
): AlertRecord {
  const { targetPrice, createdAt, triggeredAt, triggeredPrice } = deletedAlert;
  const { currency } = record.product;
  if (!triggeredAt) {
    enforceAlertCap(state, deviceId, record);
  }
  const alert = {
    id: createUuid(),
    deviceId,
    record,
    notifications: [],
    targetPrice: formatDecimal(targetPrice, currency),
    createdAt,
    triggeredAt,
    triggeredPrice: triggeredPrice === null ? null : formatDecimal(triggeredPrice, currency),
  };
  state.alerts.push(alert);
  state.alerts.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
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

  app.post('/alerts/:productId/restoration', async (context) => {
    const deletedAlert = await parseBody(context, DELETED_ALERT);
    const deviceId = getDeviceId(context);
    const record = requireCheckedProduct(state, context);
    const alert =
      findAlert(state, deviceId, record) ?? restoreAlert(state, deviceId, record, deletedAlert);
    broadcastFrame(state, deviceId, { type: 'alertsChanged' });
    return context.json(serializeAlert(state, alert));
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
