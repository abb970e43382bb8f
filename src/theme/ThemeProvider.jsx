import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { palettes } from './palettes';

const THEMES = {
  light: { colors: palettes.light, isDark: false },
  dark: { colors: palettes.dark, isDark: true },
  rose: { colors: palettes.rose, isDark: false },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ themeName = 'system', children }) {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = THEMES[themeName] ?? systemTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a palette key such as `textSecondary`; a literal colour is returned unchanged. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}
