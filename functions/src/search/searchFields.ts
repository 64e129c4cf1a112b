import { listUnique, type Category, type Insight } from '@wayleaf/domain';

import { matchConcepts } from './conceptMatches';
import {
  isConceptTerm,
  listFuzzyTerms,
  listPairs,
  listPrefixTerms,
  toConceptTerm,
  toPairTerm,
  UNIVERSAL_TERM,
} from './terms';
import { getVocabulary, listAncestorIds } from './vocabulary';
import { isContentWord, splitWords, stemWord } from './words';

export interface SearchableText extends Pick<Insight, 'title' | 'body' | 'placeName' | 'category'> {
  city?: { name: string };
}

const CONCEPT_ID_BY_CATEGORY: Record<Category, string | null> = {
  food: 'food',
  nightlife: 'nightlife',
  hiddenGems: 'hiddenGem',
  outdoors: 'outdoors',
  cafes: 'cafe',
  art: 'art',
  localEvents: 'events',
  other: null,
};
const HEADING_WEIGHT = 2;
const ANCESTOR_WEIGHT = 0.7;
const MAX_PAIRED_CONCEPT_COUNT = 12;
const MAX_FUZZY_WORD_COUNT = 6;
/** A term is part of a field path, which Firestore limits to 1,500 bytes. No real word is longer. */
const MAX_TERM_LENGTH = 40;
/** Makes the smallest difference in frequency, 0.1, outweigh any difference in `rankScore`. */
const FREQUENCY_SCALE = 100_000;

type WeightedTerm = [term: string, weight: number];

function listConceptTerms(conceptId: string, weight: number): WeightedTerm[] {
  return [
    [toConceptTerm(conceptId), weight],
    ...listAncestorIds(conceptId).map((id): WeightedTerm => [
      toConceptTerm(id),
      weight * ANCESTOR_WEIGHT,
    ]),
  ];
}

function listTextTerms(text: string, weight: number): WeightedTerm[] {
  // A negation or a phrase never reaches across punctuation.
  return text.split(/[.,;:!?\n]/).flatMap((clause) => {
    const words = splitWords(clause);
    const conceptIds = matchConcepts(words, 'insight').flatMap((match) => match.conceptIds);
    return [
      ...words.filter(isContentWord).map((word): WeightedTerm => [stemWord(word), weight]),
      ...conceptIds.flatMap((conceptId) => listConceptTerms(conceptId, weight)),
    ];
  });
}

/** Spelling correction knows no proper names, so they get terms that tolerate a typing error. */
function listNameTerms({ placeName, title, body }: SearchableText): WeightedTerm[] {
  const capitalizedWords = `${title}. ${body}`.match(/(?<=[\p{L},] )\p{Lu}\p{L}+/gu) ?? [];
  return listUnique(splitWords([placeName, ...capitalizedWords].join(' ')))
    .filter((word) => isContentWord(word) && !getVocabulary().words.has(word))
    .slice(0, MAX_FUZZY_WORD_COUNT)
    .flatMap(listFuzzyTerms)
    .map((term) => [term, 1]);
}

/** The insight's terms with their weighted number of occurrences. */
export function countTermFrequencies(insight: SearchableText): Map<string, number> {
  const categoryConceptId = CONCEPT_ID_BY_CATEGORY[insight.category];
  const frequencies = new Map<string, number>();
  for (const [term, weight] of [
    ...(categoryConceptId ? listConceptTerms(categoryConceptId, HEADING_WEIGHT) : []),
    ...listTextTerms(`${insight.title}. ${insight.placeName}`, HEADING_WEIGHT),
    ...listTextTerms(insight.body, 1),
    ...listNameTerms(insight),
    ...splitWords(insight.city?.name ?? '').map((word): WeightedTerm => [stemWord(word), 1]),
  ]) {
    if (term.length <= MAX_TERM_LENGTH)
      frequencies.set(term, (frequencies.get(term) ?? 0) + weight);
  }
  return frequencies;
}

/**
 * For each term of the insight, its sort key among all insights with that term: the term's
 * frequency first and `rankScore` second, which is the order of a search for that term alone.
 */
export function computeTermScores(
  insight: SearchableText & Pick<Insight, 'rankScore'>,
): Record<string, number> {
  const frequencies = [...countTermFrequencies(insight)].sort(([, a], [, b]) => b - a);
  const concepts = frequencies
    .filter(([term]) => isConceptTerm(term))
    .slice(0, MAX_PAIRED_CONCEPT_COUNT);
  // A pair has the lower of its two frequencies, which is that of the second concept.
  const pairs = listPairs(concepts).map(([[first], [second, frequency]]): WeightedTerm => [
    toPairTerm(first, second),
    frequency,
  ]);
  const prefixes = listPrefixTerms(splitWords(insight.placeName)).map((term): WeightedTerm => [
    term,
    0,
  ]);
  const terms: WeightedTerm[] = [[UNIVERSAL_TERM, 0], ...frequencies, ...pairs, ...prefixes];
  return Object.fromEntries(
    terms.map(([term, frequency]) => [
      term,
      Math.round(frequency * FREQUENCY_SCALE) + insight.rankScore,
    ]),
  );
}
