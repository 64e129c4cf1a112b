import {
  INSIGHT_SEARCH_MAX_RESULTS,
  listUniqueById,
  normalizePlaceName,
  searchInsightsContract,
} from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { findCityByName } from '../geo/cities';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { createInsightIndex } from '../search/insightIndex';
import { retrieveEntries } from '../search/retrieval';
import type { SearchEntry } from '../search/searchEntries';
import { UNIVERSAL_TERM } from '../search/terms';

const globalIndex = createInsightIndex(null);

/** Insights carry only their city's English name, so "lisboa" also lists those in Lisbon. */
async function findEntries(text: string): Promise<SearchEntry[]> {
  const { parseSearchQuery } = await import('../search/searchQuery');
  const query = parseSearchQuery(text);
  const city = query.every(({ type }) => type === 'name') ? await findCityByName(text) : null;
  const isAlternateName = city && normalizePlaceName(city.name) !== normalizePlaceName(text);
  const [hits, cityEntries] = await Promise.all([
    retrieveEntries(globalIndex, query, INSIGHT_SEARCH_MAX_RESULTS),
    isAlternateName
      ? createInsightIndex(city.id).fetchEntries(UNIVERSAL_TERM, INSIGHT_SEARCH_MAX_RESULTS)
      : [],
  ]);
  return listUniqueById([...hits.map(({ item }) => item), ...cityEntries]);
}

export const searchInsights = defineCallable(searchInsightsContract, async ({ query }, user) => {
  const entries = await findEntries(query);
  const unblocked = await takeUnblockedInsights(user.id, entries, INSIGHT_SEARCH_MAX_RESULTS);
  return { insights: await globalIndex.fetchInsights(unblocked) };
});
