import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const darkTheme: Theme = { colors: darkColors, isDark: true };
const lightTheme: Theme = { colors: lightColors, isDark: false };

/** Returns the theme that matches the system's color scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
