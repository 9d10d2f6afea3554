import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

type ThemeName = 'light' | 'dark';

export const ThemeContext = createContext<ThemeName>('light');

export function useColors(): Colors {
  return useContext(ThemeContext) === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useContext(ThemeContext)];
  };
}
