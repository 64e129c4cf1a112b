import { countDaysBetween, DAY_MS, listUnique, type DateRange } from '../common';
import type { Trip } from '../trips';
import { getLocalDate, type CompletePhoto } from './draftPhoto';
import { TRIP_GAP_MS } from './grouping';
import { createTripName } from './tripNames';

/** The most calendar days that 72 hours can span, as time zones differ by up to 26 hours. */
export const ADDITION_MAX_GAP_DAYS = 5;

export type ExistingTrip = Pick<
  Trip,
  'id' | 'title' | 'startDate' | 'endDate' | 'timeRange' | 'visibility'
>;

export interface TripProposal {
  id: number;
  /** Sorted by `takenAt`, never empty. */
  photos: CompletePhoto[];
  customTitle: string | null;
  isPublic: boolean;
  isDropped: boolean;
  /** True when the user wants a new trip although a saved one adjoins these photos. */
  isSeparate: boolean;
}

export function getProposalTitle({ customTitle, photos }: TripProposal): string {
  return customTitle ?? createTripName(photos.map(({ location }) => location));
}

export function listPhotoCountryCodes(photos: readonly CompletePhoto[]): string[] {
  return listUnique(photos.map(({ location }) => location.countryCode));
}

/** Dates are sorted again, because crossing the date line eastward moves the local date back. */
export function getPhotoDateRange(photos: readonly { localDateTime: string }[]): DateRange {
  const dates = photos.map(getLocalDate).sort();
  return { startDate: dates[0], endDate: dates[dates.length - 1] };
}

/** Zero or negative when the ranges overlap. */
function countGapDays(range: DateRange, other: DateRange): number {
  return Math.max(
    countDaysBetween(range.endDate, other.startDate),
    countDaysBetween(other.endDate, range.startDate),
  );
}

/** Zero or negative on overlap. A trip without instants is compared in whole calendar days. */
function getGapMs(sortedPhotos: readonly CompletePhoto[], trip: ExistingTrip): number {
  if (!trip.timeRange) return countGapDays(getPhotoDateRange(sortedPhotos), trip) * DAY_MS;
  return Math.max(
    trip.timeRange.from - sortedPhotos[sortedPhotos.length - 1].takenAt,
    sortedPhotos[0].takenAt - trip.timeRange.to,
  );
}

/** The saved trip within 72 hours of `sortedPhotos`; the nearest, if there are several. */
export function findAdjoiningTrip(
  sortedPhotos: readonly CompletePhoto[],
  trips: readonly ExistingTrip[],
): ExistingTrip | null {
  const candidates = trips
    .map((trip) => ({ trip, gapMs: getGapMs(sortedPhotos, trip) }))
    .filter(({ gapMs }) => gapMs <= TRIP_GAP_MS)
    .sort((candidate, other) => candidate.gapMs - other.gapMs);
  return candidates[0]?.trip ?? null;
}
