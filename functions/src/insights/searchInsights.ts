import {
  INSIGHT_SEARCH_MAX_RESULTS,
  listUniqueById,
  normalizePlaceName,
  searchInsightsContract,
} from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { findCityByName } from '../geo/cities';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { createInsightIndex, type IndexedInsight } from '../search/insightIndex';
import { retrieveInsights } from '../search/retrieval';

/** Insights carry only their city's English name, so "lisboa" also lists those in Lisbon. */
async function findInsights(text: string): Promise<IndexedInsight[]> {
  const { parseSearchQuery } = await import('../search/searchQuery');
  const query = parseSearchQuery(text);
  const city = query.every(({ type }) => type === 'name') ? await findCityByName(text) : null;
  const isAlternateName = city && normalizePlaceName(city.name) !== normalizePlaceName(text);
  const [hits, cityInsights] = await Promise.all([
    retrieveInsights(createInsightIndex(null), query),
    isAlternateName
      ? createInsightIndex(city.id).fetchInsights(null, INSIGHT_SEARCH_MAX_RESULTS)
      : [],
  ]);
  return listUniqueById([...hits.map(({ item }) => item), ...cityInsights]);
}

export const searchInsights = defineCallable(searchInsightsContract, async ({ query }, user) => {
  const matches = await findInsights(query);
  const insights = matches.map(({ searchTerms: _searchTerms, ...insight }) => insight);
  return { insights: await takeUnblockedInsights(user.id, insights, INSIGHT_SEARCH_MAX_RESULTS) };
});
