import { INSIGHT_SEARCH_MAX_RESULTS, searchInsightsContract } from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { createInsightIndex } from '../search/insightIndex';
import { retrieveInsights } from '../search/retrieval';

export const searchInsights = defineCallable(searchInsightsContract, async ({ query }, user) => {
  const { parseSearchQuery } = await import('../search/searchQuery');
  const hits = await retrieveInsights(createInsightIndex(null), parseSearchQuery(query));
  const insights = hits.map(({ item: { searchTerms: _searchTerms, ...insight } }) => insight);
  return { insights: await takeUnblockedInsights(user.id, insights, INSIGHT_SEARCH_MAX_RESULTS) };
});
