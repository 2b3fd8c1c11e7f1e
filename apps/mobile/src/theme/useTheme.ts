import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: Record<'card' | 'control' | 'floating', { boxShadow: string }>;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: '0 4px 14px rgba(74, 58, 28, 0.05)' },
    control: { boxShadow: '0 1px 4px rgba(74, 58, 28, 0.14)' },
    floating: { boxShadow: '0 10px 26px rgba(34, 39, 31, 0.15)' },
  },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)' },
    control: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' },
    floating: { boxShadow: '0 10px 26px rgba(0, 0, 0, 0.45)' },
  },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
