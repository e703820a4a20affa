import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './tokens';

// Paper's Babel plugin cannot map `MD3LightTheme`, the same object, and would bundle all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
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
