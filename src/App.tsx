import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppEffects } from './features/lifecycle/AppEffects';
import { CrashBoundary } from './features/lifecycle/CrashBoundary';
import { ServicesProvider } from './features/lifecycle/ServicesProvider';
import { ThemeRoot } from './features/lifecycle/ThemeRoot';
import { PriceDropBanner } from './features/notifications/PriceDropBanner';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformAdapters } from './platform/types';
import { useLaunchStore } from './store/launch';

export function App({ platform }: { platform: PlatformAdapters }): ReactElement {
  const restartCount = useLaunchStore((state) => state.restartCount);
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeRoot>
            <CrashBoundary key={restartCount} onCrash={() => platform.hideSplashScreen()}>
              <ServicesProvider>
                <RootNavigator>
                  <AppEffects />
                  <PriceDropBanner />
                </RootNavigator>
              </ServicesProvider>
            </CrashBoundary>
          </ThemeRoot>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
