import { DeviceEventEmitter, NativeModules } from 'react-native';
import Config from 'react-native-config';
import { createNetwork } from './network';

jest.mock('react-native-config', () => ({}));

// NetInfo's own JavaScript runs against this mock, so that its reachability check is observable.
const nativeNetInfo = NativeModules.RNCNetInfo;
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

beforeEach(() => {
  Config.API_URL = 'https://api.example.com';
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
});

test('removes trailing slashes from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';
  expect(createNetwork().apiUrl).toBe('https://api.example.com');
});

test('throws without API_URL', () => {
  delete Config.API_URL;
  expect(createNetwork).toThrow('API_URL is missing');
});

test('sends no request to determine the connection state', async () => {
  expect(await createNetwork().isConnected()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', async (isConnected, expected) => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected });
  expect(await createNetwork().isConnected()).toBe(expected);
});

test('reports connection changes until the listener unsubscribes', async () => {
  const network = createNetwork();
  await network.isConnected();
  const listener = jest.fn();
  const unsubscribe = network.onConnectionChange(listener);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: false });
  unsubscribe();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(false);
});
