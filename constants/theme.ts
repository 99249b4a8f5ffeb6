import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import palette from '@/constants/palette.json';

export { palette };

export const radius = { card: 12, bar: 20, sheet: 25, round: 999 };
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TOUCH_TARGET = 44;
/** How far the system may enlarge text that has one line in a box of fixed height. Other text grows freely. */
export const MOST_TEXT_GROWTH = 1.3;
export const PHONE_WIDTH = 480;

export const typeface = { regular: 'NotoSans_400Regular', bold: 'NotoSans_700Bold' };

export const cardStyle = {
  backgroundColor: palette.surface,
  borderRadius: radius.card,
  boxShadow: `0 1px 3px ${palette.shadow}`,
};

type Font = MD3Theme['fonts']['bodyMedium'];

/** Each weight is a family of its own, so the weight stays normal: Android would otherwise drop the family. */
const font = (fontFamily: string, fontSize: number, lineHeight: number): Font => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: '400',
  letterSpacing: 0,
});

const fonts = configureFonts({
  config: {
    displaySmall: font(typeface.bold, 32, 42),
    headlineSmall: font(typeface.bold, 24, 32),
    titleLarge: font(typeface.bold, 20, 28),
    titleMedium: font(typeface.bold, 17, 24),
    titleSmall: font(typeface.bold, 14, 20),
    labelLarge: font(typeface.bold, 15, 22),
    labelMedium: font(typeface.bold, 13, 18),
    labelSmall: font(typeface.bold, 12, 16),
    bodyLarge: font(typeface.regular, 16, 22),
    bodyMedium: font(typeface.regular, 15, 21),
    bodySmall: font(typeface.regular, 13, 18),
  },
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: { ...fonts, default: { ...fonts.default, fontFamily: typeface.regular } },
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.primary,
    onPrimary: palette.surface,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.deep,
    background: palette.background,
    surface: palette.surface,
    surfaceVariant: palette.tint,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    error: palette.danger,
    inverseSurface: palette.text,
    inverseOnSurface: palette.surface,
    inversePrimary: palette.amber,
    backdrop: palette.scrim,
  },
};
