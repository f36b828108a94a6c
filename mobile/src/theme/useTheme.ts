import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, HEADER_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };
export const HEADER_THEME: Theme = { colors: HEADER_COLORS, isDark: true };

/** Replaces the phone's theme for a subtree, as the navy header does. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const phoneTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return useContext(ThemeOverrideContext) ?? phoneTheme;
}
