import { groupBy, normalizeText, toInsightPlace, type PickedPlace } from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { fetchCityInsightPage } from '@/services/insights/insights';

const SOURCE_INSIGHT_COUNT = 60;

/** The places of the city's best insights, one for each name, best first. */
export async function fetchPostedPlaces(backend: Backend, cityId: string): Promise<PickedPlace[]> {
  const { items } = await fetchCityInsightPage(backend, cityId, null, SOURCE_INSIGHT_COUNT);
  const insightsByName = groupBy(items, ({ placeName }) => normalizeText(placeName));
  return [...insightsByName.values()].map(([insight]) => ({
    ...toInsightPlace(insight),
    city: insight.city,
  }));
}
