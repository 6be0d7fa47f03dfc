import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { createHeroColors, darkColors, lightColors } from './colors';

function createTheme(colors, isDark) {
  const heroTheme = { colors: createHeroColors(colors), isDark: true };
  return { colors, isDark, heroTheme };
}

const LIGHT_THEME = createTheme(lightColors, false);
const DARK_THEME = createTheme(darkColors, true);

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Switches its children to the palette for dark hero backgrounds. */
export function HeroTheme({ children }) {
  const theme = useTheme();
  return (
    <ThemeContext value={theme.heroTheme ?? theme}>{children}</ThemeContext>
  );
}

/** Returns `{colors, isDark}`. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles of `buildStyles(colors)`, built once per palette. */
export function createThemedStyles(buildStyles) {
  const getStyles = memoize(colors => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
