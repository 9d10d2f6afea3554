import type { Hono } from 'hono';
import { z } from 'zod';

import type { EventName } from '../../../src/api/types';
import { getDeviceId, parseBody, ProblemError } from '../requests';
import { broadcastFrame, closeDeviceSockets } from '../sockets';
import type { Device, FakeState } from '../state';

const SETTINGS = z.object({
  pushToken: z.string().min(1).max(512).nullish(),
  analyticsOptOut: z.boolean().optional(),
});
const REGISTRATION = SETTINGS.extend({ id: z.uuidv4(), platform: z.enum(['ios', 'android']) });
const EVENT: z.ZodType<{ name: EventName }> = z.object({
  name: z.enum([
    'appOpened',
    'checkStarted',
    'checkCompleted',
    'checkFailed',
    'shareReceived',
    'reviewsViewed',
    'priceChartViewed',
    'alertSaved',
    'alertDeleted',
    'storeOpened',
    'reportShared',
    'notificationOpened',
  ]),
});

function requireDevice(state: FakeState, deviceId: string): Device {
  const device = state.devices.get(deviceId);
  if (!device) {
    throw new ProblemError('unknownDevice');
  }
  return device;
}

function applySettings(
  state: FakeState,
  deviceId: string,
  { pushToken, analyticsOptOut }: z.infer<typeof SETTINGS>,
): Device {
  const device = requireDevice(state, deviceId);
  device.analyticsOptOut = analyticsOptOut ?? device.analyticsOptOut;
  if (pushToken !== undefined && device.hasPushToken !== (pushToken !== null)) {
    device.hasPushToken = pushToken !== null;
    broadcastFrame(state, deviceId, { type: 'alertsChanged' });
  }
  return device;
}

/** Every route that is added to `app` after these requires a registered device. */
export function addDeviceRoutes(app: Hono, state: FakeState): void {
  app.post('/devices', async (context) => {
    const { id, platform, ...settings } = await parseBody(context, REGISTRATION);
    if (!state.devices.has(id)) {
      const createdAt = new Date().toISOString();
      state.devices.set(id, { platform, hasPushToken: false, analyticsOptOut: false, createdAt });
    }
    return context.json(applySettings(state, id, settings));
  });

  app.use((context, next) => {
    requireDevice(state, getDeviceId(context));
    return next();
  });

  app.patch('/devices/me', async (context) =>
    context.json(applySettings(state, getDeviceId(context), await parseBody(context, SETTINGS))),
  );

  app.delete('/devices/me', (context) => {
    const deviceId = getDeviceId(context);
    state.devices.delete(deviceId);
    state.alerts = state.alerts.filter((alert) => alert.deviceId !== deviceId);
    state.events = state.events.filter((event) => event.deviceId !== deviceId);
    closeDeviceSockets(state, deviceId);
    return context.body(null, 204);
  });

  app.post('/events', async (context) => {
    const { name } = await parseBody(context, EVENT);
    const deviceId = getDeviceId(context);
    if (!requireDevice(state, deviceId).analyticsOptOut) {
      state.events.push({ deviceId, name });
    }
    return context.body(null, 204);
  });
}
