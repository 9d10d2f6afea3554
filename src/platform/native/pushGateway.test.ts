import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { flushPromises, setAppState } from './appState.test.helper';
import { toSystemNotification } from './notificationPayload';
import { createPushGateway } from './pushGateway';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);
const storage = createAsyncStorage('test');
const listener = jest.fn();
const notification = {
  id: 'notification-1',
  title: 'Price drop',
  body: 'Desk lamp is now $39.99.',
  productId: 'B0EXAMPLE1',
  marketplace: 'US',
};
const tapDetail = {
  notification: toSystemNotification(notification),
  pressAction: { id: 'default' },
};
const openedEvent = { type: 'opened', notification };

function mockSettings(authorizationStatus, isChannelBlocked = false) {
  library.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  library.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

function emitLibraryEvent(registration, type, detail = tapDetail) {
  const [handler] = library[registration].mock.lastCall;
  return handler({ type, detail });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.clear();
  library.getInitialNotification.mockResolvedValue(null);
  mockSettings(AuthorizationStatus.AUTHORIZED);
  Platform.OS = 'android';
  setAppState('active');
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'notRequested'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (status, expected) => {
    mockSettings(AuthorizationStatus[status]);
    expect(await createPushGateway(storage).getPermission()).toBe(expected);
  });

  test('is denied while the channel is blocked', async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED, true);
    expect(await createPushGateway(storage).requestPermission()).toBe('denied');
  });

  test('is the answer to the system prompt', async () => {
    mockSettings(AuthorizationStatus.NOT_DETERMINED);
    library.requestPermission.mockImplementationOnce(async () =>
      mockSettings(AuthorizationStatus.AUTHORIZED),
    );
    expect(await createPushGateway(storage).requestPermission()).toBe('granted');
  });
});

describe('token', () => {
  test('is null without permission', async () => {
    mockSettings(AuthorizationStatus.DENIED);
    expect(await createPushGateway(storage).getToken()).toBeNull();
  });

  test('is the same after a restart', async () => {
    const token = await createPushGateway(storage).getToken();
    expect(token).toMatch(/^[0-9a-f-]{36}$/);
    expect(await createPushGateway(storage).getToken()).toBe(token);
  });

  test('is the same for concurrent first calls', async () => {
    const gateway = createPushGateway(storage);
    const [first, second] = await Promise.all([gateway.getToken(), gateway.getToken()]);
    expect(first).toBe(second);
  });

  test('changes when the storage is cleared', async () => {
    const gateway = createPushGateway(storage);
    const token = await gateway.getToken();
    await storage.clear();
    expect(await gateway.getToken()).not.toBe(token);
  });
});

describe('showNotification', () => {
  test('emits `received` in the foreground', async () => {
    const gateway = createPushGateway(storage);
    gateway.onNotification(listener);
    await gateway.showNotification(notification);
    expect(listener.mock.calls).toEqual([[{ type: 'received', notification }]]);
    expect(library.displayNotification).not.toHaveBeenCalled();
  });

  test('posts to the system in the background', async () => {
    const gateway = createPushGateway(storage);
    gateway.onNotification(listener);
    setAppState('background');
    await gateway.showNotification(notification);
    expect(library.createChannel).toHaveBeenCalled();
    expect(library.displayNotification.mock.calls).toEqual([[toSystemNotification(notification)]]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('posts to the system in the foreground after the last listener unsubscribed', async () => {
    const gateway = createPushGateway(storage);
    gateway.onNotification(listener)();
    await gateway.showNotification(notification);
    expect(library.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('emits a tap from %s', async (source) => {
    createPushGateway(storage).onNotification(listener);
    await emitLibraryEvent(source, EventType.PRESS);
    expect(listener.mock.calls).toEqual([[openedEvent]]);
  });

  test('emits a cold-start tap to the first listener only', async () => {
    library.getInitialNotification.mockResolvedValue(tapDetail);
    const gateway = createPushGateway(storage);
    await flushPromises();
    const secondListener = jest.fn();
    gateway.onNotification(listener);
    gateway.onNotification(secondListener);
    expect(listener.mock.calls).toEqual([[openedEvent]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('emits a tap once when it is both the initial notification and an event', async () => {
    library.getInitialNotification.mockResolvedValue(tapDetail);
    createPushGateway(storage).onNotification(listener);
    await emitLibraryEvent('onBackgroundEvent', EventType.PRESS);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[openedEvent]]);
  });

  test('ignores a launch intent that Android replays from Recents', async () => {
    library.getInitialNotification.mockResolvedValue({ notification: tapDetail.notification });
    createPushGateway(storage).onNotification(listener);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a dismissal', async () => {
    createPushGateway(storage).onNotification(listener);
    await emitLibraryEvent('onBackgroundEvent', EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a tap on a notification without a product', async () => {
    createPushGateway(storage).onNotification(listener);
    await emitLibraryEvent('onBackgroundEvent', EventType.PRESS, { notification: { id: 'other' } });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  test("opens the app's settings on iOS", async () => {
    Platform.OS = 'ios';
    await createPushGateway(storage).openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens the app's notification settings on Android while they are off", async () => {
    mockSettings(AuthorizationStatus.DENIED, true);
    await createPushGateway(storage).openSettings();
    expect(library.openNotificationSettings.mock.calls).toEqual([[undefined]]);
  });

  test("opens the channel's settings on Android when only the channel is blocked", async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED, true);
    await createPushGateway(storage).openSettings();
    expect(library.openNotificationSettings.mock.calls).toEqual([['price-drops']]);
  });
});
