import { createTextSchema, type CalendarDate } from '../common';
import type { CitySummary } from '../geo';

export const TRIP_TITLE_MAX_LENGTH = 60;

export const tripTitleSchema = createTextSchema({
  min: 1,
  max: TRIP_TITLE_MAX_LENGTH,
  minMessage: 'Give the trip a name.',
});

export type TripVisibility = 'public' | 'private';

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
