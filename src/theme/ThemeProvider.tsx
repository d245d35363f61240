import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { ThemeMode } from '@/types/settings';

import type { Colors } from './colors';
import { type AppTheme, darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useColors(): Colors {
  return useContext(ThemeContext).colors;
}

export function useNavigationTheme(): AppTheme['navigationTheme'] {
  return useContext(ThemeContext).navigationTheme;
}
