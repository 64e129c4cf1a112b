import { listUniqueById } from '@wayleaf/domain';

import type { InsightIndex } from './insightIndex';
import { rankItems, type SearchHit } from './ranking';
import type { SearchEntry } from './searchEntries';
import type { Alternative, SearchQuery } from './searchQuery';
import { isConceptTerm, listPairs, toPairTerm, UNIVERSAL_TERM } from './terms';

/** Each term costs one query. */
const MAX_TERM_COUNT = 30;
const MAX_ALTERNATIVE_COUNT = 16;
/** The most entries that the first pages of all terms read together. */
const FIRST_PAGES_LIMIT = 240;
/** The most entries that are read to complete the terms whose first page was full. */
const COMPLETED_TERMS_LIMIT = 120;
const MAX_PAIRED_CONCEPT_COUNT = 3;

/** The best entries of one alternative, and the number that it has in all. */
interface Postings {
  key: string;
  entries: SearchEntry[];
  count: number;
  /** A term that has more entries than were fetched. */
  truncatedTerm?: string;
}

const getKey = ({ terms }: Alternative): string => terms.join();

/** The highest-weighted distinct alternatives, with at most `MAX_TERM_COUNT` terms in all. */
function selectAlternatives(query: SearchQuery): Alternative[] {
  const sorted = query
    .flatMap(({ alternatives }) => alternatives)
    .sort((a, b) => Number(a.terms.length > 1) - Number(b.terms.length > 1) || b.weight - a.weight);
  const selected = new Map<string, Alternative>();
  let termCount = 0;
  for (const alternative of sorted) {
    const isFitting = termCount + alternative.terms.length <= MAX_TERM_COUNT;
    if (!isFitting || selected.has(getKey(alternative))) continue;
    if (selected.size === MAX_ALTERNATIVE_COUNT) break;
    selected.set(getKey(alternative), alternative);
    termCount += alternative.terms.length;
  }
  return [...selected.values()];
}

/** Only a full page needs a count query. */
async function fetchPostings(
  index: InsightIndex,
  alternative: Alternative,
  pageSize: number,
): Promise<Postings> {
  const { terms } = alternative;
  const pages = await Promise.all(terms.map((term) => index.fetchEntries(term, pageSize)));
  const entries = listUniqueById(pages.flat());
  const truncatedTerm = terms.find((_, termIndex) => pages[termIndex].length === pageSize);
  const count = truncatedTerm ? await index.countEntries(truncatedTerm) : entries.length;
  return { key: getKey(alternative), entries, count, truncatedTerm };
}

/**
 * Fetches entries that satisfy several clauses without leading the page of any one: through a pair
 * term for two concepts, and otherwise by reading the rarest terms completely.
 */
async function fetchConjunctions(
  index: InsightIndex,
  query: SearchQuery,
  postings: Postings[],
  pageSize: number,
): Promise<SearchEntry[]> {
  const truncated = postings
    .flatMap(({ truncatedTerm: term, count }) => (term ? [{ term, count }] : []))
    .sort((a, b) => a.count - b.count);
  const mainTerms = query.map(({ alternatives }) => getKey(alternatives[0]));
  const pairedTerms = truncated
    .map(({ term }) => term)
    .filter((term) => isConceptTerm(term) && mainTerms.includes(term))
    .slice(0, MAX_PAIRED_CONCEPT_COUNT);
  const isCoveredByPairs =
    mainTerms.length <= MAX_PAIRED_CONCEPT_COUNT && mainTerms.every(isConceptTerm);
  let remainingCount = query.length === 1 || isCoveredByPairs ? 0 : COMPLETED_TERMS_LIMIT;
  const rare = truncated.filter(({ count }) => (remainingCount -= count) >= 0);
  const pages = await Promise.all([
    ...listPairs(pairedTerms).map((pair) => index.fetchEntries(toPairTerm(...pair), pageSize)),
    ...rare.map(({ term, count }) => index.fetchEntries(term, count)),
  ]);
  return pages.flat();
}

/**
 * Relevant entries, best first. `resultCount` is how many of them the caller expects to use. Reads
 * at most 360 entries and 3 more pages, and makes at most 17 counts, at any index size.
 */
export async function retrieveEntries(
  index: InsightIndex,
  query: SearchQuery,
  resultCount: number,
): Promise<SearchHit<SearchEntry>[]> {
  const alternatives = selectAlternatives(query);
  if (alternatives.length === 0) return [];
  const termCount = alternatives.flatMap(({ terms }) => terms).length;
  const pageSize = Math.min(resultCount, Math.floor(FIRST_PAGES_LIMIT / termCount));
  const [totalCount, postings] = await Promise.all([
    index.countEntries(UNIVERSAL_TERM),
    Promise.all(alternatives.map((alternative) => fetchPostings(index, alternative, pageSize))),
  ]);
  const candidates = listUniqueById([
    ...postings.flatMap(({ entries }) => entries),
    ...(await fetchConjunctions(index, query, postings, pageSize)),
  ]).sort((a, b) => b.rankScore - a.rankScore);
  const countByKey = new Map(postings.map(({ key, count }) => [key, count]));
  return rankItems(query, candidates, {
    totalCount,
    // An alternative that was not fetched is taken to be common, so that it cannot dominate.
    countItems: (alternative) => countByKey.get(getKey(alternative)) ?? totalCount,
  });
}
