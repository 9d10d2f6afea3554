import { useEffect } from 'react';

import { useMountEvent } from '../../api/events';
import { usePlatform } from '../../platform/PlatformContext';
import { persistStores } from '../../store/persistence';
import { useAlertChangeQueue } from '../alerts/useAlertChangeQueue';
import { useLiveUpdates } from '../notifications/useLiveUpdates';
import { usePushSubscription } from '../notifications/usePushSubscription';
import { useShareBacklog } from '../share/useShareBacklog';
import { useShareIntake } from '../share/useShareIntake';
import { useClockUpdates } from './useClockUpdates';
import { useConnectionMonitor } from './useConnectionMonitor';
import { useDeviceSync } from './useDeviceSync';
import { useSavedDataPruning } from './useSavedDataPruning';

/** The work that belongs to no screen. Mounted once storage and navigation are ready. */
export function AppEffects(): null {
  const platform = usePlatform();
  useEffect(() => persistStores(platform.storage), [platform]);
  useEffect(() => platform.hideSplashScreen(), [platform]);
  useConnectionMonitor();
  useDeviceSync();
  useLiveUpdates();
  useAlertChangeQueue();
  useSavedDataPruning();
  useShareIntake();
  useShareBacklog();
  useClockUpdates();
  useMountEvent('appOpened');
  usePushSubscription();
  return null;
}
