import { countDaysBetween, listUnique, type CalendarDate } from '../common';
import type { Trip } from '../trips';
import { getLocalDate, type CompletePhoto } from './draftPhoto';
import { createTripName } from './tripNames';

/** The 72-hour gap in calendar days, because a saved trip has dates but no instants. */
export const ADDITION_MAX_GAP_DAYS = 3;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type ExistingTrip = Pick<Trip, 'id' | 'title' | 'startDate' | 'endDate' | 'visibility'>;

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

/** The saved trip that `photos` overlap or continue; the nearest, if there are several. */
export function findAdjoiningTrip(
  photos: readonly CompletePhoto[],
  trips: readonly ExistingTrip[],
): ExistingTrip | null {
  const range = getPhotoDateRange(photos);
  const candidates = trips
    .map((trip) => ({ trip, gapDays: countGapDays(range, trip) }))
    .filter(({ gapDays }) => gapDays <= ADDITION_MAX_GAP_DAYS)
    .sort((candidate, other) => candidate.gapDays - other.gapDays);
  return candidates[0]?.trip ?? null;
}
