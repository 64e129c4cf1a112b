import { countTermFrequencies, type SearchableText } from './searchFields';
import type { Alternative, Clause, SearchQuery } from './searchQuery';

export interface SearchHit<Item> {
  item: Item;
  score: number;
  /** The weighted share of the query, 0 to 1, that the item matches without a related concept. */
  coverage: number;
}

export interface TermStatistics {
  totalCount: number;
  /** The number of items that have any of the alternative's terms. */
  countItems: (alternative: Alternative) => number;
}

/** BM25's `k1`, low because texts are short and one mention already says much. */
const FREQUENCY_SATURATION = 0.5;
/** The share that a clause's other matching alternatives add to its best one. */
const SECONDARY_MATCH_WEIGHT = 0.25;
/** Keeps the weights of rare and common terms apart in a city with few insights. */
const PRIOR_ITEM_COUNT = 10;
/** A quiet bookshop is a poor answer to "a quiet breakfast", however rare quiet places are. */
const MISSING_SUBJECT_FACTOR = 0.5;
const MIN_SHARE_OF_BEST_SCORE = 0.4;
const MIN_DIRECT_COVERAGE = 0.5;
const MIN_CLOSE_COVERAGE = 0.6;

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

export function isDirectHit({ coverage }: SearchHit<unknown>): boolean {
  return coverage >= MIN_DIRECT_COVERAGE;
}

/** Stricter than `isDirectHit`: one of two equally weighted clauses is not enough. */
export function isCloseHit({ coverage }: SearchHit<unknown>): boolean {
  return coverage >= MIN_CLOSE_COVERAGE;
}

function weighAlternative(alternative: Alternative, statistics: TermStatistics): number {
  const itemCount = Math.max(1, statistics.countItems(alternative));
  return alternative.weight * Math.log(1 + (statistics.totalCount + PRIOR_ITEM_COUNT) / itemCount);
}

function scoreClause(
  { alternatives }: Clause,
  frequencies: Map<string, number>,
  statistics: TermStatistics,
): { score: number; isDirect: boolean } {
  const matches = alternatives.flatMap((alternative) => {
    const frequency = Math.max(...alternative.terms.map((term) => frequencies.get(term) ?? 0));
    const saturation = frequency / (frequency + FREQUENCY_SATURATION);
    const score = saturation * weighAlternative(alternative, statistics);
    return frequency > 0 ? [{ score, isDirect: alternative.isDirect }] : [];
  });
  const scores = matches.map(({ score }) => score);
  const bestScore = Math.max(0, ...scores);
  return {
    score: bestScore + SECONDARY_MATCH_WEIGHT * (sumValues(scores) - bestScore),
    isDirect: matches.some(({ isDirect }) => isDirect),
  };
}

/** Returns the relevant `items`, best first. Items with equal scores keep their order. */
export function rankItems<Item extends SearchableText>(
  query: SearchQuery,
  items: Item[],
  statistics: TermStatistics,
): SearchHit<Item>[] {
  // Next to a concept or a name, an ordinary word cannot make a match alone.
  const hasKeyClause = query.some(({ type }) => type !== 'word');
  const keyWeights = query.map(({ type, alternatives }) =>
    type === 'word' && hasKeyClause ? 0 : weighAlternative(alternatives[0], statistics),
  );
  const hits = items
    .flatMap((item) => {
      const frequencies = countTermFrequencies(item);
      const results = query.map((clause) => scoreClause(clause, frequencies, statistics));
      const directWeight = sumValues(keyWeights.filter((_, index) => results[index].isDirect));
      const subjectResults = results.filter((_, index) => query[index].type === 'concept');
      const lacksSubject =
        subjectResults.length > 0 && subjectResults.every(({ score }) => score === 0);
      const hit = {
        item,
        score:
          sumValues(results.map(({ score }) => score)) *
          (lacksSubject ? MISSING_SUBJECT_FACTOR : 1),
        coverage: directWeight / sumValues(keyWeights),
      };
      const isRelevant = results.some(({ score }, index) => score > 0 && keyWeights[index] > 0);
      return isRelevant || results.filter(({ score }) => score > 0).length > 1 ? [hit] : [];
    })
    .sort((first, second) => second.score - first.score);
  return hits.filter(({ score }) => score >= MIN_SHARE_OF_BEST_SCORE * hits[0].score);
}

/** Ranks a complete collection that is in memory, such as a guide's sights. */
export function rankCollection<Item extends SearchableText>(
  query: SearchQuery,
  items: Item[],
): SearchHit<Item>[] {
  const frequencies = items.map(countTermFrequencies);
  return rankItems(query, items, {
    totalCount: items.length,
    countItems: ({ terms }) =>
      frequencies.filter((itemTerms) => terms.some((term) => itemTerms.has(term))).length,
  });
}
