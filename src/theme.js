import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { screen: 16, gap: 12, card: 14 };
export const SCREEN_PADDING = {
  paddingHorizontal: SPACING.screen,
  paddingTop: 4,
  paddingBottom: SPACING.screen,
};
export const RADIUS = {
  overlay: 20,
  card: 12,
  button: 10,
  input: 8,
  pill: 999,
};
export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 48;
export const DISABLED_OPACITY = 0.5;

export const TYPOGRAPHY = {
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  rowRegular: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  cardTitle: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  monospace: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
    lineHeight: 18,
  },
};

const PRIMARY = '#2563eb';
const DESTRUCTIVE = '#dc2626';
const WHITE = '#ffffff';

// A tone is a text color and the fill behind it, at a contrast of 4.5:1 or more.
const DARK_PALETTE = {
  background: '#0f172a',
  surface: '#1e293b',
  outline: '#334155',
  controlOutline: '#475569',
  text: '#f8fafc',
  mutedText: '#94a3b8',
  tones: {
    link: { color: '#93c5fd', fill: '#1e3a8a' },
    ok: { color: '#34d399', fill: '#064e3b' },
    warning: { color: '#fbbf24', fill: '#451a03' },
    danger: { color: '#f87171', fill: '#450a0a' },
    neutral: { color: '#cbd5e1', fill: '#334155' },
    pro: { color: '#c4b5fd', fill: '#2e1065' },
  },
};

const LIGHT_PALETTE = {
  background: '#f1f5f9',
  surface: WHITE,
  outline: '#e2e8f0',
  controlOutline: '#cbd5e1',
  text: '#0f172a',
  mutedText: '#475569',
  tones: {
    link: { color: '#1d4ed8', fill: '#dbeafe' },
    ok: { color: '#047857', fill: '#d1fae5' },
    warning: { color: '#b45309', fill: '#fef3c7' },
    danger: { color: '#b91c1c', fill: '#fee2e2' },
    neutral: { color: '#475569', fill: '#e2e8f0' },
    pro: { color: '#6d28d9', fill: '#ede9fe' },
  },
};

function createPaperColors(baseColors, palette) {
  const { surface, tones } = palette;
  const inversePalette =
    palette === DARK_PALETTE ? LIGHT_PALETTE : DARK_PALETTE;
  return {
    ...baseColors,
    primary: PRIMARY,
    onPrimary: WHITE,
    primaryContainer: PRIMARY,
    onPrimaryContainer: WHITE,
    secondary: tones.link.color,
    secondaryContainer: tones.link.fill,
    onSecondaryContainer: tones.link.color,
    error: tones.danger.color,
    destructive: DESTRUCTIVE,
    neutralAction: '#475569',
    background: palette.background,
    onBackground: palette.text,
    surface,
    onSurface: palette.text,
    surfaceVariant: tones.neutral.fill,
    onSurfaceVariant: palette.mutedText,
    surfaceDisabled: tones.neutral.fill,
    onSurfaceDisabled: palette.mutedText,
    outline: palette.controlOutline,
    outlineVariant: palette.outline,
    inverseSurface: inversePalette.tones.neutral.fill,
    inverseOnSurface: inversePalette.text,
    inversePrimary: inversePalette.tones.link.color,
    backdrop: 'rgba(2, 6, 23, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(paperTheme, navigationTheme, palette) {
  return {
    ...paperTheme,
    colors: createPaperColors(paperTheme.colors, palette),
    tones: {
      ...palette.tones,
      text: { color: palette.text, fill: palette.surface },
      muted: { color: palette.mutedText, fill: palette.surface },
    },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: palette.tones.link.color,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.outline,
        notification: DESTRUCTIVE,
      },
    },
  };
}

export const DARK_THEME = createTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE);
export const LIGHT_THEME = createTheme(
  MD3LightTheme,
  DefaultTheme,
  LIGHT_PALETTE,
);
