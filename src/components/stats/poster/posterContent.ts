import { getWorldSharePercent, listCountryCodes, type PeriodStats } from '@wayleaf/domain';

import type { StatFigure } from '../statMetrics';

export type PosterTemplate = 'map' | 'numbers' | 'topCities';
export type PosterFormat = 'square' | 'story';

/** The shared image's size in pixels. */
export const POSTER_SIZES: Record<PosterFormat, { width: number; height: number }> = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

export interface PosterContent {
  template: PosterTemplate;
  format: PosterFormat;
  username: string;
  year: string | null;
  /** Already narrowed to `year`. */
  stats: PeriodStats;
  /** The stats that are switched on. */
  figures: StatFigure[];
}

/** The share of the world and the flags reveal the country count, so they follow its toggle. */
export function hasCountryCount({ figures }: PosterContent): boolean {
  return figures.some(({ metric }) => metric === 'countryCount');
}

function getMapHeadline(content: PosterContent): string {
  const { stats, year } = content;
  if (stats.countries.length === 0) return 'A whole world\nstill to see';
  if (!hasCountryCount(content)) return year ? `Where I went\nin ${year}` : "Everywhere\nI've been";
  const sharePercent = getWorldSharePercent(listCountryCodes(stats));
  return `${sharePercent}% of the world${year ? `\nin ${year}` : ',\nand counting'}`;
}

export function getPosterHeadline(content: PosterContent): string {
  const { template, stats, year } = content;
  if (template === 'map') return getMapHeadline(content);
  if (template === 'numbers') {
    if (stats.totals.tripCount === 0) return 'Every journey\nstarts at zero';
    return `My ${year ?? 'travels'}\nin numbers`;
  }
  if (stats.cities.length === 0) return 'Where to\nfirst?';
  return `My top ${stats.cities.length === 1 ? 'city' : 'cities'}\nof ${year ?? 'all time'}`;
}

/** The text alternative of the preview. */
export function describePoster(content: PosterContent): string {
  const headline = getPosterHeadline(content).replace('\n', ' ');
  const figures = content.figures.map(({ value, label }) => `${value} ${label}`);
  return `Preview: ${[headline, ...figures].join(', ')}`;
}
