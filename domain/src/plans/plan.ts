import type { CalendarDate, Category } from '../common';
import type { CitySummary } from '../geo';

export const PLAN_MAX_DAYS = 30;

/** `plans/{planId}` */
export interface Plan {
  id: string;
  ownerId: string;
  name: string;
  cityId: string;
  city: CitySummary;
  startDate: CalendarDate | null;
  days: number;
  visibility: 'private' | 'shared';
  shareToken: string | null;
  createdAt: number;
}

/** A place that can be added to a plan: an insight, a guide's sight or the user's own place. */
export interface PlanPlace {
  insightId: string | null;
  placeName: string;
  lat: number;
  lng: number;
  category: Category;
}

/** `plans/{planId}/items/{itemId}` */
export interface PlanItem extends PlanPlace {
  id: string;
  planId: string;
  /** One-based; null is "No day". */
  day: number | null;
  order: number;
  note: string | null;
}
