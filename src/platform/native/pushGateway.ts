import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { v4 as generateUuid } from 'uuid';
import { createBufferedEmitter } from '../bufferedEmitter';
import type { KeyValueStorage, NotificationPermission, PushEvent, PushGateway } from '../types';
import {
  PRICE_DROP_CHANNEL,
  parseSystemNotification,
  toSystemNotification,
} from './notificationPayload';

const TOKEN_KEY = 'pushToken';

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notRequested';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(PRICE_DROP_CHANNEL.id)) ? 'denied' : 'granted';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  return getPermission();
}

async function openSettings(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // The channel's switch is disabled while notifications are off for the whole app.
  const isOnlyChannelBlocked =
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    (await notifee.isChannelBlocked(PRICE_DROP_CHANNEL.id));
  return notifee.openNotificationSettings(isOnlyChannelBlocked ? PRICE_DROP_CHANNEL.id : undefined);
}

async function loadOrCreateToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = await storage.getItem(TOKEN_KEY);
  if (storedToken !== null) return storedToken;
  const token = generateUuid();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

/** Calls `listener` once per tapped notification, although a tap can arrive from two sources. */
function observeTaps(listener: (event: PushEvent) => void): void {
  const openedIds = new Set<string>();

  function handleTap(systemNotification?: Notification): void {
    const notification = parseSystemNotification(systemNotification);
    if (!notification || openedIds.has(notification.id)) return;
    openedIds.add(notification.id);
    listener({ type: 'opened', notification });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  void notifee.getInitialNotification().then((initial) => {
    // Without `pressAction`, Android has only replayed an earlier launch intent from Recents.
    if (initial?.pressAction) handleTap(initial.notification);
  });
}

/** Call once, before the root component is registered: headless launches deliver taps too. */
export function createPushGateway(storage: KeyValueStorage): PushGateway {
  const events = createBufferedEmitter<PushEvent>();
  let pendingToken: Promise<string> | undefined;
  observeTaps(events.emit);

  return {
    getPermission,
    requestPermission,
    openSettings,
    onNotification: events.subscribe,
    async getToken() {
      if ((await getPermission()) !== 'granted') return null;
      // Concurrent calls share one token. It is not cached, so clearing `storage` replaces it.
      pendingToken ??= loadOrCreateToken(storage).finally(() => {
        pendingToken = undefined;
      });
      return pendingToken;
    },
    async showNotification(notification) {
      if (AppState.currentState === 'active' && events.hasListeners()) {
        events.emit({ type: 'received', notification });
        return;
      }
      await notifee.createChannel(PRICE_DROP_CHANNEL);
      await notifee.displayNotification(toSystemNotification(notification));
    },
  };
}
