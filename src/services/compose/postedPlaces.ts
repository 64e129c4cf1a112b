import { groupBy, normalizeText, type Insight } from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { fetchCityInsightPage } from '@/services/insights/insights';

const SOURCE_INSIGHT_COUNT = 60;

export type PostedPlace = Pick<Insight, 'placeName' | 'lat' | 'lng' | 'category' | 'city'>;

/** The places of the city's best insights, one for each name, best first. */
export async function fetchPostedPlaces(backend: Backend, cityId: string): Promise<PostedPlace[]> {
  const { items } = await fetchCityInsightPage(backend, cityId, null, SOURCE_INSIGHT_COUNT);
  const insightsByName = groupBy(items, ({ placeName }) => normalizeText(placeName));
  return [...insightsByName.values()].map(([{ placeName, lat, lng, category, city }]) => ({
    placeName,
    lat,
    lng,
    category,
    city,
  }));
}
