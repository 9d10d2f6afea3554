import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AnalysisScreen } from '../features/check/AnalysisScreen';
import { PricesScreen } from '../features/prices/PricesScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { ReviewsScreen } from '../features/reviews/ReviewsScreen';
import { AboutScoreScreen } from '../features/settings/AboutScoreScreen';
import { UnsupportedShareScreen } from '../features/share/UnsupportedShareScreen';
import { useColors } from '../theme/ThemeContext';
import { navigationRef, type StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** `children` mount above the screens once navigation is ready, so they can navigate at once. */
export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const { background } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="UnsupportedShare" component={UnsupportedShareScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Reviews" component={ReviewsScreen} />
          {/* iOS 26 would otherwise take a rightward drag on the chart as "Back". */}
          <Stack.Screen
            name="Prices"
            component={PricesScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="AboutScore" component={AboutScoreScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      {isReady && children}
    </>
  );
}
