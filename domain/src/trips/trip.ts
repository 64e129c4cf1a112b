import { z } from 'zod';

import {
  calendarDateSchema,
  countDaysBetween,
  createTextSchema,
  type CalendarDate,
} from '../common';
import { citySummarySchema, type CitySummary } from '../geo';
import { isAllowedText, SLUR_MESSAGE } from '../moderation/wordFilter';

export const TRIP_TITLE_MAX_LENGTH = 60;
export const TRIP_STORY_MAX_LENGTH = 5000;
export const DAY_STORY_MAX_LENGTH = 2000;
/** The combined length of a trip's day stories, which keeps the document small enough to list. */
export const DAY_STORIES_MAX_LENGTH = 100_000;
export const TRIP_ROUTE_MAX_LENGTH = 500;

export const tripTitleSchema = createTextSchema({
  min: 1,
  max: TRIP_TITLE_MAX_LENGTH,
  minMessage: 'Give the trip a name.',
}).refine(isAllowedText, SLUR_MESSAGE);
export const tripStorySchema = createTextSchema({ max: TRIP_STORY_MAX_LENGTH }).refine(
  isAllowedText,
  SLUR_MESSAGE,
);
export const dayStorySchema = createTextSchema({ max: DAY_STORY_MAX_LENGTH }).refine(
  isAllowedText,
  SLUR_MESSAGE,
);

export const manualRouteSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    cities: z
      .array(citySummarySchema)
      .min(1, 'Add at least one city.')
      .max(TRIP_ROUTE_MAX_LENGTH, `Add at most ${TRIP_ROUTE_MAX_LENGTH} cities.`),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: "The last day can't be before the first.",
  });
export type ManualRoute = z.infer<typeof manualRouteSchema>;

export type TripVisibility = 'public' | 'private';

/** Inclusive, in epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

/** `trips/{tripId}` */
export interface Trip {
  id: string;
  ownerId: string;
  title: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  countryCodes: string[];
  /** Distinct ids of `cities`. */
  cityIds: string[];
  /** The route, in visiting order. A city appears again when the traveler returns to it. */
  cities: CitySummary[];
  /** The dates and cities that the owner entered. Absent on a trip made from photos. */
  manualRoute?: ManualRoute;
  /** From the first photo to the last. A trip whose dates don't come from photos has none. */
  timeRange?: TimeRange | null;
  coverPhotoId: string | null;
  coverMediaId: string | null;
  photoCount: number;
  visibility: TripVisibility;
  /** Always created as `visible`; only the server changes it. */
  moderationStatus: 'visible' | 'hidden';
  story: string;
  dayStories: Record<CalendarDate, string>;
  createdAt: number;
  updatedAt: number;
}

export function isTripPublic(trip: Pick<Trip, 'visibility' | 'moderationStatus'>): boolean {
  return trip.visibility === 'public' && trip.moderationStatus === 'visible';
}

/** Includes the first and the last day. */
export function countTripDays({ startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Drops malformed cities: rules cannot inspect the elements of a list. */
export function sanitizeTripCities<Source extends Pick<Trip, 'cities'>>(trip: Source): Source {
  const cities = trip.cities.flatMap((city) => citySummarySchema.safeParse(city).data ?? []);
  return { ...trip, cities };
}
