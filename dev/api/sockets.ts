import { z } from 'zod';

import type { ClientFrame, Notification, ServerFrame } from '../../src/api/types';
import type { FakeState, SocketListener } from './state';

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const UNKNOWN_DEVICE_CLOSE_CODE = 4401;
const CLIENT_FRAME: z.ZodType<ClientFrame> = z.object({ deviceId: z.uuid() });

export interface FakeSocket {
  send(frame: string): void;
  close(): void;
}

export function listNotifications(state: FakeState, deviceId: string): Notification[] {
  return state.alerts
    .filter((alert) => alert.deviceId === deviceId)
    .flatMap((alert) => alert.notifications);
}

function listSockets(state: FakeState, deviceId: string): SocketListener[] {
  return [...state.sockets.keys()].filter((listener) => state.sockets.get(listener) === deviceId);
}

function sendFrame(listener: SocketListener, frame: ServerFrame): void {
  listener.onMessage(JSON.stringify(frame));
}

export function broadcastFrame(state: FakeState, deviceId: string, frame: ServerFrame): void {
  listSockets(state, deviceId).forEach((listener) => sendFrame(listener, frame));
}

export function closeDeviceSockets(state: FakeState, deviceId: string): void {
  for (const listener of listSockets(state, deviceId)) {
    state.sockets.delete(listener);
    listener.onClose(UNKNOWN_DEVICE_CLOSE_CODE);
  }
}

function parseDeviceId(frame: string): string | undefined {
  try {
    return CLIENT_FRAME.parse(JSON.parse(frame)).deviceId;
  } catch {
    return undefined;
  }
}

/** Opens a socket whose frames reach `listener` synchronously. */
export function connectSocket(state: FakeState, listener: SocketListener): FakeSocket {
  let awaitsFirstFrame = true;
  return {
    send(frame) {
      if (!awaitsFirstFrame) {
        return;
      }
      awaitsFirstFrame = false;
      const deviceId = parseDeviceId(frame);
      if (!deviceId || !state.devices.has(deviceId)) {
        listener.onClose(deviceId ? UNKNOWN_DEVICE_CLOSE_CODE : POLICY_VIOLATION_CLOSE_CODE);
        return;
      }
      state.sockets.set(listener, deviceId);
      sendFrame(listener, { type: 'ready' });
      for (const notification of listNotifications(state, deviceId)) {
        sendFrame(listener, { type: 'notification', notification });
      }
    },
    close() {
      awaitsFirstFrame = false;
      state.sockets.delete(listener);
    },
  };
}
