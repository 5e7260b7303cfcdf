import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const light = {
  ground: '#F3F4F6',
  card: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#8B93A1',
  text: '#1F2937',
  muted: '#5F6774',
  mutedTint: '#EEF0F3',
  brand: '#B45309',
  brandText: '#92400E',
  brandTint: '#FEF3C7',
  brandWash: '#FFFBEB',
  warning: '#D97706',
  positive: '#047857',
  positiveTint: '#D1FAE5',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#E4EAFB',
  scrim: 'rgba(15, 23, 42, 0.55)',
  glow: '#FBBF24',
  // These sit on the navy and amber gradients, which are the same in both themes.
  onDark: '#FFFFFF',
  onDarkMuted: '#CBD5E1',
  onDarkPositive: '#6EE7B7',
  onDarkBrand: '#FCD34D',
};

const dark: typeof light = {
  ...light,
  ground: '#0B1120',
  card: '#172033',
  border: '#2B3750',
  outline: '#74819A',
  text: '#F1F5F9',
  muted: '#A3AEC0',
  mutedTint: '#263149',
  brand: '#FBBF24',
  brandText: '#FCD34D',
  brandTint: '#3B2A0C',
  brandWash: '#272318',
  warning: '#F59E0B',
  positive: '#34D399',
  positiveTint: '#0B3B2E',
  danger: '#FCA5A5',
  dangerTint: '#4A1A1D',
  info: '#93C5FD',
  infoTint: '#1B2F57',
  scrim: 'rgba(0, 0, 0, 0.65)',
  glow: '#78350F',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
type Colors = typeof light;
export type ColorName = keyof Colors;

/** For categories and icon tiles. Each keeps AA contrast on its own tint. */
export const hues = {
  green: { light: '#046C4E', dark: '#6EE7B7' },
  amber: { light: '#A34A08', dark: '#FBBF24' },
  blue: { light: '#1D4ED8', dark: '#93C5FD' },
  violet: { light: '#6D28D9', dark: '#C4B5FD' },
  cyan: { light: '#0D6A84', dark: '#67E8F9' },
  pink: { light: '#BE185D', dark: '#F9A8D4' },
  red: { light: '#B91C1C', dark: '#FCA5A5' },
  lime: { light: '#446D0D', dark: '#BEF264' },
  indigo: { light: '#4338CA', dark: '#A5B4FC' },
  plum: { light: '#A21CAF', dark: '#F0ABFC' },
  slate: { light: '#4B5563', dark: '#CBD5E1' },
};
export type Hue = keyof typeof hues;

export const gradients = {
  brand: ['#B45309', '#92400E'],
  headline: ['#0F172A', '#1E3A5F'],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 };
export const TARGET = 44;
export const shadow = {
  card: '0 1px 3px rgba(15, 23, 42, 0.07)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.22)',
};

export const fonts = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

/** The system's font scale, capped as it is for the app's text. */
export const useFontScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

const LARGE_TEXT_SCALE = 1.3;

/** Whether text is so large that side-by-side content must stack. */
export const useIsLargeText = (): boolean => useFontScale() > LARGE_TEXT_SCALE;

export const SchemeContext = createContext<Scheme>('light');
export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Colors => palettes[useScheme()];

export function useHue(hue: Hue): { color: string; tint: string } {
  const color = hues[hue][useScheme()];
  return { color, tint: `${color}1F` };
}

/** Makes a file's `useStyles` hook. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create<Styles>(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
