import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as DefaultPaperTheme } from 'react-native-paper';

import { colors, fonts } from './tokens';

// Paper's Babel plugin cannot rewrite an import of MD3LightTheme, the same object, and would bundle the whole library.
export const paperTheme = {
  ...DefaultPaperTheme,
  colors: {
    ...DefaultPaperTheme.colors,
    backdrop: colors.backdrop,
    background: colors.background,
    error: colors.error,
    inverseOnSurface: colors.onPrimary,
    inverseSurface: colors.text,
    onSurface: colors.text,
    outline: colors.outline,
    primary: colors.primary,
    surface: colors.surface,
  },
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    border: colors.divider,
    card: colors.surface,
    primary: colors.primary,
    text: colors.text,
  },
  fonts: {
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  },
};
