import { z } from 'zod';

import { calendarDateSchema, createTextSchema, type CalendarDate, type Category } from '../common';
import { citySummarySchema, type CitySummary } from '../geo';

export const PLAN_MAX_DAYS = 30;
export const PLAN_DEFAULT_DAYS = 3;
export const PLAN_MAX_ITEMS = 300;
/** Above `PLAN_MAX_ITEMS`, so that no item is hidden when two devices fill one plan at once. */
export const PLAN_ITEM_QUERY_LIMIT = 400;
export const PLAN_NAME_MAX_LENGTH = 60;
export const PLAN_NOTE_MAX_LENGTH = 500;

const DAYS_MESSAGE = `Choose from 1 to ${PLAN_MAX_DAYS} days.`;

export const planDetailsSchema = z.object({
  name: createTextSchema({
    min: 1,
    max: PLAN_NAME_MAX_LENGTH,
    minMessage: 'Give the plan a name.',
  }),
  city: z.object(citySummarySchema.shape, { message: 'Choose a city.' }),
  startDate: calendarDateSchema.nullable(),
  days: z.number().int(DAYS_MESSAGE).min(1, DAYS_MESSAGE).max(PLAN_MAX_DAYS, DAYS_MESSAGE),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const planNoteSchema = createTextSchema({ max: PLAN_NOTE_MAX_LENGTH });

/** The part of a plan that its owner and the viewers of its link both see. */
export interface PlanSummary {
  id: string;
  name: string;
  city: CitySummary;
  startDate: CalendarDate | null;
  days: number;
  /** Written by the server shortly after items are added or removed. */
  itemCount?: number;
  /** The linked insights, written with `itemCount`. The first provides the cover. */
  insightIds?: string[];
}

/** `plans/{planId}` */
export interface Plan extends PlanSummary {
  ownerId: string;
  cityId: string;
  visibility: 'private' | 'shared';
  shareToken: string | null;
  createdAt: number;
  /** Changes with every write to the plan or its items. */
  updatedAt: number;
  /** Changes when items are added, removed or unlinked, which makes the server recount. */
  placesUpdatedAt: number;
  /** The `placesUpdatedAt` that `itemCount` and `insightIds` were computed for. */
  placesCountedAt?: number;
}

/** A place that can be added to a plan: an insight, a guide's sight or the user's own place. */
export interface PlanPlace {
  insightId: string | null;
  placeName: string;
  lat: number;
  lng: number;
  category: Category;
}

/** `plans/{planId}/items/{itemId}`, which also stores `ownerId` and `placeKey` for queries. */
export interface PlanItem extends PlanPlace {
  id: string;
  planId: string;
  /** One-based; null is "No day". */
  day: number | null;
  order: number;
  note: string | null;
}

export function toPlanPlace({ insightId, placeName, lat, lng, category }: PlanPlace): PlanPlace {
  return { insightId, placeName, lat, lng, category };
}

/** Equal for all saves of one place. */
export function getPlaceKey({ insightId, placeName, lat, lng }: PlanPlace): string {
  return insightId ?? `${lat.toFixed(5)},${lng.toFixed(5)},${placeName}`;
}

export function suggestPlanName({ name }: CitySummary): string {
  return `Trip to ${name}`.slice(0, PLAN_NAME_MAX_LENGTH);
}
