import { createBufferedEmitter } from '../../src/platform/bufferedEmitter';
import type { KeyValueStorage, PlatformAdapters } from '../../src/platform/types';
import { FakeNetwork, type Transport } from './FakeNetwork';
import { FakePushGateway } from './FakePushGateway';

/** The device interfaces, plus the controls and records that the preview and tests use. */
export interface FakePlatform extends PlatformAdapters {
  network: FakeNetwork;
  pushGateway: FakePushGateway;
  clipboardText: string;
  hapticTickCount: number;
  readonly openedUrls: string[];
  readonly sharedTexts: string[];
  /** Shares `texts` to the app, as the store's app would. */
  receiveShare(...texts: string[]): void;
}

export function createFakePlatform(storage: KeyValueStorage, transport: Transport): FakePlatform {
  const shares = createBufferedEmitter<string[]>();
  const platform: FakePlatform = {
    osName: 'ios',
    appVersion: 'preview',
    storage,
    network: new FakeNetwork(transport),
    pushGateway: new FakePushGateway(),
    shareSource: { onShare: (listener) => shares.subscribe(listener) },
    clipboardText: '',
    hapticTickCount: 0,
    openedUrls: [],
    sharedTexts: [],
    receiveShare: (...texts) => shares.emit(texts),
    readClipboard: async () => platform.clipboardText,
    openUrl: async (url) => {
      platform.openedUrls.push(url);
    },
    shareText: async (text) => {
      platform.sharedTexts.push(text);
    },
    playHapticTick: () => {
      platform.hapticTickCount += 1;
    },
    setAppearance: () => undefined,
    hideSplashScreen: () => undefined,
  };
  return platform;
}
