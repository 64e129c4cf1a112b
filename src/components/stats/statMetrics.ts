import {
  convertDistance,
  formatCount,
  type DistanceUnit,
  type TravelTotals,
} from '@wayleaf/domain';

export type StatMetric = keyof TravelTotals;

export interface StatFigure {
  metric: StatMetric;
  value: string;
  /** Lower case, and singular for a value of 1. */
  label: string;
}

/** In display order. */
export const STAT_METRICS: { metric: StatMetric; name: string }[] = [
  { metric: 'countryCount', name: 'Countries' },
  { metric: 'cityCount', name: 'Cities' },
  { metric: 'tripCount', name: 'Trips' },
  { metric: 'photoCount', name: 'Photos' },
  { metric: 'dayCount', name: 'Days away' },
  { metric: 'distanceKm', name: 'Distance' },
];

const COUNT_LABELS = {
  countryCount: ['country', 'countries'],
  cityCount: ['city', 'cities'],
  tripCount: ['trip', 'trips'],
  photoCount: ['photo', 'photos'],
  dayCount: ['day away', 'days away'],
};

export function getStatFigure(
  totals: TravelTotals,
  metric: StatMetric,
  distanceUnit: DistanceUnit,
): StatFigure {
  if (metric === 'distanceKm') {
    const distance = Math.round(convertDistance(totals.distanceKm, distanceUnit));
    return { metric, value: formatCount(distance), label: distanceUnit };
  }
  const [singular, plural] = COUNT_LABELS[metric];
  const count = totals[metric];
  return { metric, value: formatCount(count), label: count === 1 ? singular : plural };
}
