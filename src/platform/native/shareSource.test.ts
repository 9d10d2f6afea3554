import { Linking } from 'react-native';
import { flushPromises, setAppState } from './appState.test.helper';
import { createShareSource } from './shareSource';

const mockQueue: string[] = [];
jest.mock('./specs/NativeShareQueue', () => ({ dequeueAll: async () => mockQueue.splice(0) }));

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  mockQueue.length = 0;
});

test('emits the shares that were queued before launch, oldest first', async () => {
  mockQueue.push('first', 'second');
  createShareSource().onShare(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[['first', 'second']]]);
});

test('emits a share once when the app returns to the foreground', async () => {
  createShareSource().onShare(listener);
  mockQueue.push('link');
  setAppState('active');
  setAppState('active');
  await flushPromises();
  expect(listener.mock.calls).toEqual([[['link']]]);
});

test('emits a share when the extension opens the active app', async () => {
  createShareSource().onShare(listener);
  mockQueue.push('link');
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  handleUrl({ url: 'fairstar://share' });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[['link']]]);
});

test('leaves a share in the native queue while there is no listener', async () => {
  createShareSource();
  mockQueue.push('link');
  setAppState('active');
  await flushPromises();
  expect(mockQueue).toEqual(['link']);
});

test('keeps a share for the next listener if the first unsubscribes during the read', async () => {
  mockQueue.push('link');
  const shareSource = createShareSource();
  const removedListener = jest.fn();
  shareSource.onShare(removedListener)();
  await flushPromises();
  shareSource.onShare(listener);
  expect(removedListener).not.toHaveBeenCalled();
  expect(listener.mock.calls).toEqual([[['link']]]);
});
