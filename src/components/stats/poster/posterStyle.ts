import { createContext, use } from 'react';

import { POSTER_COLORS } from '@/constants/theme';

import type { PosterTemplate } from './posterContent';

/** Poster dimensions are written for this width and scaled to the rendered one. */
export const DESIGN_WIDTH = 360;
export const POSTER_PADDING = 24;
export const CONTENT_WIDTH = DESIGN_WIDTH - 2 * POSTER_PADDING;

/** The advance of a digit in Inter ExtraBold, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.66;

const { night, forest, emerald, leaf, mint, glow, horizon, sun, pin, white } = POSTER_COLORS;

export interface PosterPalette {
  gradient: [string, string];
  text: string;
  secondaryText: string;
  sun: string;
  /** From the horizon to the foreground. */
  hills: [string, string, string];
}

export const POSTER_PALETTES: Record<PosterTemplate, PosterPalette> = {
  map: {
    gradient: [night, forest],
    text: white,
    secondaryText: sun,
    sun: horizon,
    hills: [leaf, emerald, night],
  },
  numbers: {
    gradient: [sun, horizon],
    text: night,
    secondaryText: forest,
    sun: pin,
    hills: [mint, leaf, forest],
  },
  topCities: {
    gradient: [night, night],
    text: white,
    secondaryText: glow,
    sun: pin,
    hills: [forest, emerald, leaf],
  },
};

export interface PosterStyle {
  /** The size in dp of one design unit. */
  unit: number;
  palette: PosterPalette;
}

export const PosterStyleContext = createContext<PosterStyle>({
  unit: 1,
  palette: POSTER_PALETTES.map,
});

export function usePosterStyle(): PosterStyle {
  return use(PosterStyleContext);
}

/** The largest font size, up to `maxSize`, at which `digitCount` digits fit into `width`. */
export function fitFontSize(digitCount: number, width: number, maxSize: number): number {
  return Math.min(maxSize, width / (digitCount * DIGIT_WIDTH_RATIO));
}
