const notification = {
  id: 'notification-1',
  title: 'Under <$40> & falling',
  body: 'Cable <b>2 m</b> & adapter',
  productId: 'B0EXAMPLE1',
  marketplace: 'US',
};

/** Returns what the real library, after its validation, passes to its native module on `osName`. */
async function displayNotificationOn(osName: 'ios' | 'android') {
  jest.resetModules();
  const { Platform, TurboModuleRegistry } = jest.requireActual('react-native');
  Platform.OS = osName;
  const { default: notifee } = jest.requireActual('react-native-notify-kit');
  const payload = jest.requireActual('./notificationPayload');
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
  };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);

  await notifee.createChannel(payload.PRICE_DROP_CHANNEL);
  await notifee.displayNotification(payload.toSystemNotification(notification));
  const [displayed] = nativeModule.displayNotification.mock.lastCall;
  const [channel] = nativeModule.createChannel.mock.lastCall ?? [];
  return { displayed, channel, parsed: payload.parseSystemNotification(displayed) };
}

test('escapes the text on Android, where it is rendered as HTML', async () => {
  const { displayed } = await displayNotificationOn('android');
  expect(displayed.title).toBe('Under &lt;$40&gt; &amp; falling');
  expect(displayed.body).toBe('Cable &lt;b&gt;2 m&lt;/b&gt; &amp; adapter');
  expect(displayed.android.style.text).toBe(displayed.body);
});

test('leaves the text unchanged on iOS', async () => {
  const { displayed } = await displayNotificationOn('ios');
  expect(displayed).toMatchObject({ title: notification.title, body: notification.body });
});

test('posts to the created channel and launches the app on a tap', async () => {
  const { displayed, channel } = await displayNotificationOn('android');
  expect(displayed.android).toMatchObject({
    channelId: channel.id,
    pressAction: { launchActivity: 'default' },
  });
});

test.each(['android', 'ios'] as const)('recovers the original on %s', async (osName) => {
  const { parsed } = await displayNotificationOn(osName);
  expect(parsed).toEqual(notification);
});
