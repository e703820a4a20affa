import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.sunken,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSoft,
    outline: colors.lineStrong,
    error: tones.danger.strong,
    backdrop: colors.scrim,
  },
};
