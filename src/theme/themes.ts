import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './colors';
import { fontFamily } from './typography';

export interface AppTheme {
  colors: Colors;
  paperTheme: MD3Theme;
  navigationTheme: Theme;
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamily.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.neutralContainer,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      outline: colors.secondaryText,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

function createTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme {
  const { primary, background, text, border } = colors;
  return {
    colors,
    paperTheme: createPaperTheme(baseTheme, colors, inverseColors),
    navigationTheme: {
      dark: baseTheme.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary,
        background,
        text,
        border,
        card: colors.surface,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors);
