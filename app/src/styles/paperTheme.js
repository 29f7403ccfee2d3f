import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fonts, radius } from './tokens';

export const paperTheme = {
  ...DefaultTheme,
  roundness: radius.md / 4,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.inverse,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.accentPressed,
    secondary: colors.dark,
    background: colors.page,
    surface: colors.surface,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.errorStrong,
    backdrop: colors.scrim,
  },
};
