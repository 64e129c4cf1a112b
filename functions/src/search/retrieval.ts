import { listUnique, splitIntoChunks } from '@wayleaf/domain';

import type { IndexedInsight, InsightIndex } from './insightIndex';
import { rankItems, type SearchHit } from './ranking';
import type { Alternative, SearchQuery } from './searchQuery';
import { isConceptTerm, listPairTerms } from './terms';

/** Firestore's limit for `array-contains-any`. */
const MAX_TERMS_PER_QUERY = 30;
const MAX_ALTERNATIVE_COUNT = 16;
const TOP_RANKED_LIMIT = 50;
const RARE_TERMS_LIMIT = 120;
const COMMON_TERM_LIMIT = 30;
const MAX_COMMON_TERM_COUNT = 2;
const PAIR_LIMIT = 15;
const MAX_PAIRED_CONCEPT_COUNT = 3;

interface CountedTerms {
  terms: string[];
  count: number;
}

const getKey = ({ terms }: Pick<Alternative, 'terms'>): string => terms.join();

function countMatches(insights: IndexedInsight[], terms: string[]): number {
  return insights.filter(({ searchTerms }) => terms.some((term) => searchTerms.includes(term)))
    .length;
}

/** The highest-weighted distinct alternatives whose terms fit into one query. */
function selectAlternatives(query: SearchQuery): Alternative[] {
  const sorted = query
    .flatMap(({ alternatives }) => alternatives)
    .sort((a, b) => Number(a.terms.length > 1) - Number(b.terms.length > 1) || b.weight - a.weight);
  const selected = new Map<string, Alternative>();
  let termCount = 0;
  for (const alternative of sorted) {
    const isFitting = termCount + alternative.terms.length <= MAX_TERMS_PER_QUERY;
    if (!isFitting || selected.has(getKey(alternative))) continue;
    if (selected.size === MAX_ALTERNATIVE_COUNT) break;
    selected.set(getKey(alternative), alternative);
    termCount += alternative.terms.length;
  }
  return [...selected.values()];
}

/** Fetches what popular insights crowd out: all with a rare term, and some with two concepts. */
async function fetchSpecificCandidates(
  index: InsightIndex,
  query: SearchQuery,
  counts: CountedTerms[],
): Promise<IndexedInsight[]> {
  const rarestFirst = counts.filter(({ count }) => count > 0).sort((a, b) => a.count - b.count);
  let remainingCount = RARE_TERMS_LIMIT;
  const rare = rarestFirst.filter(({ count }) => (remainingCount -= count) >= 0);
  const common = rarestFirst.slice(rare.length);
  const mainTerms = query.map(({ alternatives }) => getKey(alternatives[0])).filter(isConceptTerm);
  const commonConceptTerms = common.map(getKey).filter((term) => mainTerms.includes(term));

  const pages = await Promise.all([
    ...splitIntoChunks(listUnique(rare.flatMap(({ terms }) => terms)), MAX_TERMS_PER_QUERY).map(
      (terms) => index.fetchInsights(terms, RARE_TERMS_LIMIT),
    ),
    ...listPairTerms(commonConceptTerms.slice(0, MAX_PAIRED_CONCEPT_COUNT)).map((term) =>
      index.fetchInsights([term], PAIR_LIMIT),
    ),
    ...common
      .slice(0, MAX_COMMON_TERM_COUNT)
      .map(({ terms }) => index.fetchInsights(terms, COMMON_TERM_LIMIT)),
  ]);
  return pages.flat();
}

/** Relevant insights, best first. Reads at most 275 documents and 17 counts, at any index size. */
export async function retrieveInsights(
  index: InsightIndex,
  query: SearchQuery,
): Promise<SearchHit<IndexedInsight>[]> {
  const alternatives = selectAlternatives(query);
  if (alternatives.length === 0) return [];
  const [totalCount, topRanked] = await Promise.all([
    index.countInsights(null),
    index.fetchInsights(listUnique(alternatives.flatMap(({ terms }) => terms)), TOP_RANKED_LIMIT),
  ]);
  const isComplete = topRanked.length < TOP_RANKED_LIMIT;
  const counts = await Promise.all(
    alternatives.map(async ({ terms }) => ({
      terms,
      count: isComplete ? countMatches(topRanked, terms) : await index.countInsights(terms),
    })),
  );
  const specific = isComplete ? [] : await fetchSpecificCandidates(index, query, counts);

  const candidateById = new Map([...topRanked, ...specific].map((item) => [item.id, item]));
  const candidates = [...candidateById.values()].sort((a, b) => b.rankScore - a.rankScore);
  const countByKey = new Map(counts.map((counted) => [getKey(counted), counted.count]));
  return rankItems(query, candidates, {
    totalCount,
    // An alternative that was not counted is taken to be common, so that it cannot dominate.
    countItems: (alternative) => countByKey.get(getKey(alternative)) ?? totalCount,
  });
}
