import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { layout } from '../../components/layout';
import { usePlatform } from '../../platform/PlatformContext';
import { useSettingsStore } from '../../store/settings';
import { darkColors, lightColors } from '../../theme/colors';
import { ThemeContext } from '../../theme/ThemeContext';

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  useEffect(() => platform.setAppearance(appearance), [platform, appearance]);

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const backgroundColor = (isDark ? darkColors : lightColors).background;
  return (
    <ThemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[layout.fill, { backgroundColor }]}>{children}</View>
    </ThemeContext>
  );
}
