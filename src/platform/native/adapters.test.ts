import { Appearance } from 'react-native';
import { getSystemName } from 'react-native-device-info';
import { createNativeAdapters } from './adapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({ getSystemName: jest.fn(), getVersion: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('./network', () => ({ createNetwork: jest.fn() }));
jest.mock('./pushGateway', () => ({ createPushGateway: jest.fn() }));
jest.mock('./shareSource', () => ({ createShareSource: jest.fn() }));

// Like the library, this rejects a cancelled share unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  async open({ failOnCancel = true }) {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  },
}));

test.each([
  ['Android', 'android'],
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
])('reports the system %s as %s', (systemName, expected) => {
  jest.mocked(getSystemName).mockReturnValue(systemName);
  expect(createNativeAdapters().osName).toBe(expected);
});

test('resolves when the user cancels the share sheet', async () => {
  await expect(createNativeAdapters().shareText('Report')).resolves.toBeUndefined();
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the appearance %s as %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createNativeAdapters().setAppearance(preference);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
