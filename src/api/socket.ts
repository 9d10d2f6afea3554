import type { Network, Unsubscribe } from '../platform/types';
import type { ApiClient } from './client';
import type { ClientFrame, ServerFrame } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNKNOWN_DEVICE_CLOSE_CODE = 4401;

/** Exponential backoff. The jitter spreads the reconnects of all phones after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to the server open until the returned function is called. */
export function subscribeToFrames(
  api: ApiClient,
  network: Network,
  onFrame: (frame: ServerFrame) => void,
): Unsubscribe {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  function scheduleReconnect(): void {
    if (isSubscribed) {
      retryTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount++));
    }
  }

  function openSocket(): void {
    if (!isSubscribed) {
      return;
    }
    socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => {
      socket?.send(JSON.stringify({ deviceId: api.deviceId } satisfies ClientFrame));
    };
    socket.onmessage = (event) => {
      failureCount = 0;
      onFrame(JSON.parse(event.data) as ServerFrame);
    };
    socket.onclose = (event) => {
      if (event.code === UNKNOWN_DEVICE_CLOSE_CODE) {
        api.markUnregistered();
      } else if (isSubscribed) {
        // A dropped socket is often the first sign that the server is unreachable.
        void api.probeServer();
      }
      scheduleReconnect();
    };
  }

  function connectSocket(): void {
    api.ensureRegistered().then(openSocket).catch(scheduleReconnect);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(retryTimer);
    socket?.close();
  };
}
