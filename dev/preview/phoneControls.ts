import type { NotificationPermission } from '../../src/platform/types';
import type { FakePlatform } from '../fakes/createFakePlatform';

/** The state of the phone itself, which outlives a reload of the app. */
interface SystemState {
  isConnected: boolean;
  permission: NotificationPermission;
}

/** What the preview's panel and the browser tests can do to the phone. */
export interface PhoneControls {
  platform: FakePlatform;
  getSystemState(): SystemState;
  setConnected(isConnected: boolean): void;
  /** Leaves the app, changes the permission in system settings, and returns. */
  setPermission(permission: NotificationPermission): Promise<void>;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}

const SYSTEM_STATE_KEY = 'systemState';

/** react-native-web derives `AppState` from the document's visibility. */
async function setVisibility(visibilityState: DocumentVisibilityState): Promise<void> {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  await new Promise(requestAnimationFrame);
}

export function connectPhoneControls(platform: FakePlatform): PhoneControls {
  const { network, pushGateway } = platform;
  const storedState: Partial<SystemState> = JSON.parse(
    sessionStorage.getItem(SYSTEM_STATE_KEY) ?? '{}',
  );
  let isConnected = storedState.isConnected ?? true;
  network.setConnected(isConnected);
  pushGateway.permission = storedState.permission ?? 'notRequested';

  const getSystemState = (): SystemState => ({ isConnected, permission: pushGateway.permission });
  window.addEventListener('pagehide', () => {
    sessionStorage.setItem(SYSTEM_STATE_KEY, JSON.stringify(getSystemState()));
  });

  return {
    platform,
    getSystemState,
    setConnected(value) {
      isConnected = value;
      network.setConnected(value);
    },
    async setPermission(permission) {
      await setVisibility('hidden');
      pushGateway.permission = permission;
      await setVisibility('visible');
    },
  };
}
