import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getSystemName, getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type { PlatformAdapters } from '../types';
import { createNetwork } from './network';
import { createPushGateway } from './pushGateway';
import { createShareSource } from './shareSource';

export function createNativeAdapters(): PlatformAdapters {
  // On iOS the library excludes this database from backups; on Android the manifest does.
  const storage = createAsyncStorage('fairstar');

  return {
    osName: getSystemName() === 'Android' ? 'android' : 'ios',
    appVersion: getVersion(),
    storage,
    network: createNetwork(),
    pushGateway: createPushGateway(storage),
    shareSource: createShareSource(),
    readClipboard: () => Clipboard.getString(),
    openUrl: (url) => Linking.openURL(url),
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    playHapticTick: () => HapticFeedback.trigger('selection'),
    setAppearance: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
