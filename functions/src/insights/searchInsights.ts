import { INSIGHT_SEARCH_MAX_RESULTS, searchInsightsContract, type Insight } from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { firestore, toEntity } from '../common/firestore';
import { buildSearchFields } from '../search/searchFields';

type SearchableInsight = Insight & { searchTerms: string[] };

const MAX_QUERY_TERM_COUNT = 10;
const CANDIDATE_COUNT = 60;

const BLANK_INSIGHT: Parameters<typeof buildSearchFields>[0] = {
  title: '',
  body: '',
  placeName: '',
  category: 'other',
  city: { id: '', name: '', countryCode: '', lat: 0, lng: 0 },
};

/** The terms that `query` would add to an insight as its title. */
function listQueryTerms(query: string): string[] {
  const blankTerms = buildSearchFields(BLANK_INSIGHT).searchTerms;
  return buildSearchFields({ ...BLANK_INSIGHT, title: query })
    .searchTerms.filter((term) => !blankTerms.includes(term))
    .slice(0, MAX_QUERY_TERM_COUNT);
}

/** Orders the best-ranked insights that have any term by how many of the terms they have. */
export const searchInsights = defineCallable(searchInsightsContract, async ({ query }) => {
  const terms = listQueryTerms(query);
  if (terms.length === 0) return { insights: [] };
  const { docs } = await firestore
    .collection('insights')
    .where('status', '==', 'published')
    .where('searchTerms', 'array-contains-any', terms)
    .orderBy('rankScore', 'desc')
    .limit(CANDIDATE_COUNT)
    .get();
  const insights = docs
    .map((document) => toEntity<SearchableInsight>(document))
    .map(({ searchTerms, ...insight }) => ({
      insight,
      matchCount: terms.filter((term) => searchTerms.includes(term)).length,
    }))
    .sort((first, second) => second.matchCount - first.matchCount)
    .slice(0, INSIGHT_SEARCH_MAX_RESULTS)
    .map(({ insight }) => insight);
  return { insights };
});
