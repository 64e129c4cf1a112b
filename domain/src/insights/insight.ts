import type { UserSummary } from '../accounts';
import type { Category } from '../common';
import type { CitySummary } from '../geo';
import type { PlanPlace } from '../plans';

export interface InsightMedia {
  mediaId: string;
  type: 'photo' | 'video';
  durationSeconds?: number;
}

/** `insights/{insightId}`. A deleted one keeps only `authorId`, `status` and `createdAt`. */
export interface Insight {
  id: string;
  authorId: string;
  author: UserSummary;
  cityId: string;
  city: CitySummary;
  placeName: string;
  lat: number;
  lng: number;
  category: Category;
  title: string;
  body: string;
  rating: number | null;
  media: InsightMedia[];
  /** `YYYY-MM` of the author's public trip to the city, when the author opted in. */
  visitedMonth: string | null;
  status: 'published' | 'hidden' | 'deleted';
  saveCount: number;
  rankScore: number;
  createdAt: number;
}

export function toInsightPlace({ id, placeName, lat, lng, category }: Insight): PlanPlace {
  return { insightId: id, placeName, lat, lng, category };
}
