import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_COLORS, FONTS, LIGHT_COLORS} from './tokens';

function createPaperTheme(baseTheme, colors) {
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primary: colors.accentText,
      onPrimary: colors.surface,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputOutline,
      outlineVariant: colors.divider,
      error: colors.redText,
      inverseSurface: colors.summary,
      inverseOnSurface: colors.onSummary,
      inversePrimary: colors.action,
      elevation: Object.fromEntries(
        elevationLevels.map(level => [level, colors.surface]),
      ),
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  const createFont = fontFamily => ({fontFamily, fontWeight: 'normal'});
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.redText,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.medium),
      bold: createFont(FONTS.semiBold),
      heavy: createFont(FONTS.semiBold),
    },
  };
}

export const LIGHT_THEME = {
  ...createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  navigation: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
};

export const DARK_THEME = {
  ...createPaperTheme(MD3DarkTheme, DARK_COLORS),
  navigation: createNavigationTheme(DarkTheme, DARK_COLORS),
};
