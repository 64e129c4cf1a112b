import type { Category } from '@wayleaf/domain';

// tailwind.config.js loads this module in Node, so it must have no runtime imports.

export type ThemeScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  track: '#EBEDF0',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  ink: '#111827',
  body: '#374151',
  muted: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryTint: '#D1FAE5',
  onPrimaryTint: '#065F46',
  primaryWash: '#ECFDF5',
  primaryOutline: '#A7E8C8',
  brand: '#34B27D',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningOutline: '#FCD34D',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  star: '#D97706',
  scrim: 'rgba(0, 0, 0, 0.62)',
  onMedia: '#FFFFFF',
  mediaBackdrop: '#000000',
  mapWater: '#CFE4F3',
  mapLand: '#EEF1EA',
  mapOverview: '#E8F4F0',
  mapUnvisited: '#C9D8D2',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  background: '#0B1210',
  surface: '#141D1A',
  fill: '#1E2A26',
  track: '#1E2A26',
  raised: '#33443E',
  border: '#2A3833',
  borderStrong: '#41524C',
  ink: '#F3F4F6',
  body: '#D1D5DB',
  muted: '#9CA3AF',
  primary: '#4ADE9F',
  onPrimary: '#04281B',
  primaryTint: '#12382B',
  onPrimaryTint: '#A7F3D0',
  primaryWash: '#112A21',
  primaryOutline: '#1F5C45',
  brand: '#34B27D',
  warning: '#FCD34D',
  warningTint: '#3A2A0A',
  warningOutline: '#6B4E12',
  danger: '#FCA5A5',
  dangerTint: '#3B1414',
  star: '#F59E0B',
  scrim: 'rgba(0, 0, 0, 0.62)',
  onMedia: '#FFFFFF',
  mediaBackdrop: '#000000',
  mapWater: '#10222C',
  mapLand: '#22302B',
  mapOverview: '#11231D',
  mapUnvisited: '#2F433C',
};

export const THEME_COLORS: Record<ThemeScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** A foreground colour and the background on which it meets WCAG AA. */
export interface AccentColors {
  color: string;
  tint: string;
}

export const CATEGORY_COLORS: Record<ThemeScheme, Record<Category, AccentColors>> = {
  light: {
    food: { color: '#B93C0B', tint: '#FFEDD5' },
    nightlife: { color: '#5B21B6', tint: '#EDE9FE' },
    hiddenGems: { color: '#0F766E', tint: '#CCFBF1' },
    outdoors: { color: '#166534', tint: '#DCFCE7' },
    cafes: { color: '#6B4A1B', tint: '#FEF3C7' },
    art: { color: '#9D174D', tint: '#FCE7F3' },
    localEvents: { color: '#0369A1', tint: '#E0F2FE' },
    other: { color: '#374151', tint: '#F3F4F6' },
  },
  dark: {
    food: { color: '#FDBA74', tint: '#40220F' },
    nightlife: { color: '#C4B5FD', tint: '#2C2150' },
    hiddenGems: { color: '#5EEAD4', tint: '#0F3733' },
    outdoors: { color: '#86EFAC', tint: '#14361F' },
    cafes: { color: '#EBCB8B', tint: '#382B12' },
    art: { color: '#F9A8D4', tint: '#43182D' },
    localEvents: { color: '#7DD3FC', tint: '#0F3045' },
    other: { color: '#D1D5DB', tint: '#26332F' },
  },
};

/** Colours of the brand's illustrations and share images, which ignore the scheme. */
export const POSTER_COLORS = {
  night: '#064E3B',
  forest: '#047857',
  emerald: '#178A66',
  leaf: '#34B27D',
  mint: '#7FCBA6',
  glow: '#6EE7B7',
  horizon: '#F3E3B0',
  sun: '#FEF7DC',
  pin: '#F59E0B',
  white: '#FFFFFF',
};

/** Landscape layers from the sky to the foreground. */
export type ArtworkPalette = Record<'sky' | 'horizon' | 'far' | 'middle' | 'near', string>;

export const ARTWORK_PALETTES: Record<Category, ArtworkPalette> = {
  food: { sky: '#F08A4B', horizon: '#FFE3B3', far: '#E8935F', middle: '#C9541E', near: '#86300C' },
  nightlife: {
    sky: '#2E1A6B',
    horizon: '#E7A6D8',
    far: '#8F6FD6',
    middle: '#5B34B0',
    near: '#2F1670',
  },
  hiddenGems: {
    sky: '#1B9AA0',
    horizon: '#DDF7E3',
    far: '#74CFC2',
    middle: '#22A091',
    near: '#0D5F5A',
  },
  outdoors: {
    sky: '#178A66',
    horizon: '#F3E3B0',
    far: '#7FCBA6',
    middle: '#34B27D',
    near: '#04694C',
  },
  cafes: { sky: '#E3A94F', horizon: '#FDF0CB', far: '#D2A668', middle: '#A0712F', near: '#5E3F15' },
  art: { sky: '#D9598C', horizon: '#FFE0CC', far: '#E68FB0', middle: '#BE3A72', near: '#781240' },
  localEvents: {
    sky: '#2B8AD0',
    horizon: '#E6F4F1',
    far: '#8CC3E8',
    middle: '#3388C2',
    near: '#0A4F7D',
  },
  other: { sky: '#4A5FA8', horizon: '#FBD9B5', far: '#9AA3CF', middle: '#5D6BA8', near: '#2D3768' },
};

export const MEDIA_GRADIENT = {
  clear: 'rgba(0, 0, 0, 0)',
  light: 'rgba(0, 0, 0, 0.4)',
  medium: 'rgba(0, 0, 0, 0.48)',
  dark: 'rgba(0, 0, 0, 0.78)',
};

export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.16)' };

/** Android selects a bundled font by family only, so each weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

const { regular, semibold, bold, extrabold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extrabold, fontSize: 36, lineHeight: 44, letterSpacing: -0.9 },
  hero: { fontFamily: extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  headline: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};

/** Returns the scheme's colours by CSS variable name, such as `--primary-tint`. */
export function getColorVariables(scheme: ThemeScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(THEME_COLORS[scheme]).map(([token, color]) => [
      `--${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
      color,
    ]),
  );
}
