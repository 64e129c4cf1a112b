import type { Category } from '../common';
import type { PlanPlace } from '../plans';

/** A well-known place from the bundled guide content, never a traveler's post. */
export interface Sight {
  id: string;
  name: string;
  category: Category;
  lat: number;
  lng: number;
  description: string;
}

export function toSightPlace({ name, lat, lng, category }: Sight): PlanPlace {
  return { insightId: null, placeName: name, lat, lng, category };
}
