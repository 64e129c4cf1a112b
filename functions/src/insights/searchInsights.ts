import {
  INSIGHT_SEARCH_MAX_RESULTS,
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
  const insights = [...hits.map(({ item }) => item), ...cityInsights];
  return [...new Map(insights.map((insight) => [insight.id, insight])).values()];
}

export const searchInsights = defineCallable(searchInsightsContract, async ({ query }, user) => {
  const matches = await findInsights(query);
  const insights = matches.map(({ searchTerms: _searchTerms, ...insight }) => insight);
  return { insights: await takeUnblockedInsights(user.id, insights, INSIGHT_SEARCH_MAX_RESULTS) };
});
