import {
  INSIGHT_SEARCH_MAX_RESULTS,
  listUniqueById,
  searchInsightsContract,
} from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { createInsightIndex, type InsightIndex } from '../search/insightIndex';
import { retrieveEntries } from '../search/retrieval';
import type { SearchEntry } from '../search/searchEntries';
import { UNIVERSAL_TERM } from '../search/terms';
import { isContentWord, splitWords } from '../search/words';

const globalIndex = createInsightIndex(null);

async function searchIndex(index: InsightIndex, text: string): Promise<SearchEntry[]> {
  const { parseSearchQuery } = await import('../search/searchQuery');
  const query = parseSearchQuery(text);
  const hits = await retrieveEntries(index, query, INSIGHT_SEARCH_MAX_RESULTS);
  return hits.map(({ item }) => item);
}

/** Matches in a named city come first. The name may also be part of a title, so all others follow. */
async function findMatches(text: string): Promise<SearchEntry[]> {
  const { findCityScope } = await import('../search/cityScope');
  const scope = await findCityScope(text);
  if (!scope) return searchIndex(globalIndex, text);

  const cityIndex = createInsightIndex(scope.city.id);
  const entryLists = await Promise.all([
    splitWords(scope.remainingText).some(isContentWord)
      ? searchIndex(cityIndex, scope.remainingText)
      : cityIndex.fetchEntries(UNIVERSAL_TERM, INSIGHT_SEARCH_MAX_RESULTS),
    searchIndex(globalIndex, text),
  ]);
  return listUniqueById(entryLists.flat());
}

/** Results appear while the user types, so the text may end in the middle of a place's name. */
async function findEntries(text: string): Promise<SearchEntry[]> {
  const { findPlaceCompletions } = await import('../search/placeCompletion');
  const [matches, { entries, isPreferred }] = await Promise.all([
    findMatches(text),
    findPlaceCompletions(globalIndex, text, INSIGHT_SEARCH_MAX_RESULTS),
  ]);
  return listUniqueById(isPreferred ? [...entries, ...matches] : [...matches, ...entries]);
}

export const searchInsights = defineCallable(searchInsightsContract, async ({ query }, user) => {
  const entries = await findEntries(query);
  const unblocked = await takeUnblockedInsights(user.id, entries, INSIGHT_SEARCH_MAX_RESULTS);
  return { insights: await globalIndex.fetchInsights(unblocked) };
});
