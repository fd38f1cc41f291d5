import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 18, lg: 24, xl: 36 } as const;
export const RADIUS = { tile: 10, banner: 14, card: 26, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const MONO_FONT = 'JetBrainsMono_400Regular';
/** Any non-zero spacing disables the font's ligatures, which would alter text such as "!=". */
export const MONO_LETTER_SPACING = 0.1;

const LIGHT_PALETTE = {
  background: '#faf8f5',
  groupedBackground: '#f5f2ed',
  card: '#ffffff',
  sheet: '#f5f2ed',
  onSurface: '#2a2520',
  onSurfaceVariant: '#5c564e',
  surfaceVariant: '#ece7de',
  outline: '#6f6962',
  outlineVariant: '#e6e0d6',
  // `primary` is used for text and outlines, where the amber fill has too little contrast.
  primary: '#856000',
  primaryContainer: '#fef0c4',
  accent: '#f5b800',
  onAccent: '#2a2520',
  folder: '#7a5410',
  folderContainer: '#f1e4c8',
  success: '#237023',
  successContainer: '#e3f1df',
  error: '#b3261e',
  errorContainer: '#fbe6e2',
  backdrop: 'rgba(12, 12, 13, 0.45)',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#1e1e22',
  groupedBackground: '#0c0c0d',
  card: '#1c1c21',
  sheet: '#27272c',
  onSurface: '#e8e6e3',
  onSurfaceVariant: '#c4c0ba',
  surfaceVariant: '#333339',
  outline: '#9c988f',
  outlineVariant: '#3a3a42',
  primary: '#f5b800',
  primaryContainer: '#3a3009',
  folder: '#dcb565',
  folderContainer: '#39301f',
  success: '#6fcf6f',
  successContainer: '#1f3521',
  error: '#f2857d',
  errorContainer: '#402321',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type AppTheme = MD3Theme & { colors: Palette };

export type Tone = 'neutral' | 'accent' | 'folder' | 'success' | 'error';

const fonts = configureFonts({
  config: {
    headlineLarge: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
    headlineMedium: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
    headlineSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
    titleLarge: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
    titleMedium: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: 0 },
    bodyLarge: { fontSize: 16, lineHeight: 21, letterSpacing: 0 },
    bodyMedium: { fontSize: 15, lineHeight: 20, letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelLarge: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  },
});

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  const { background, sheet, onSurface, primary, primaryContainer } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      surface: background,
      onBackground: onSurface,
      onPrimary: background,
      onPrimaryContainer: onSurface,
      secondary: primary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onSurface,
      elevation: {
        level0: 'transparent',
        level1: sheet,
        level2: sheet,
        level3: sheet,
        level4: sheet,
        level5: sheet,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const darkTheme = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const { colors } = useAppTheme();
  if (tone === 'neutral')
    return { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant };
  const role = tone === 'accent' ? 'primary' : tone;
  return { color: colors[role], backgroundColor: colors[`${role}Container`] };
}

export function toNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
