import { listUnique } from '@wayleaf/domain';

import { listUnmatchedWords, matchConcepts, type ConceptMatch } from './conceptMatches';
import { correctTravelWord, isKnownWord } from './spelling';
import { listFuzzyTerms, toConceptTerm } from './terms';
import { getConcept } from './vocabulary';
import { isContentWord, splitWords, stemWord } from './words';

/** One way for an insight to satisfy a clause: by having any of `terms`. */
export interface Alternative {
  terms: string[];
  weight: number;
  /** False for a related or broader concept. */
  isDirect: boolean;
}

/** One thing that the text asks for. */
export interface Clause {
  /** A `preference`, such as "quiet", qualifies the `concept` that it stands next to. */
  type: 'concept' | 'preference' | 'name' | 'word';
  alternatives: Alternative[];
}

export type SearchQuery = Clause[];

const MAX_CLAUSE_COUNT = 10;
/** In a sentence, their words ("eat", "buy") only frame the request, so they are not searched. */
const GENERIC_CONCEPT_IDS = ['food', 'drinks', 'shopping'];
const WEIGHTS = {
  concept: 1,
  literal: 1,
  /** Split among the words of a phrase, and of little use when they only describe a need. */
  needLiteral: 0.3,
  related: 0.5,
  broader: 0.45,
  fuzzy: 0.8,
  /** A word outside the vocabulary, next to a concept, is mostly incidental. */
  incidentalWord: 0.45,
  carriedPreference: 1.5,
};

function createAlternative(terms: string[], weight: number, isDirect = true): Alternative {
  return { terms, weight, isDirect };
}

function createConceptClause(match: ConceptMatch, words: string[]): Clause {
  const concepts = match.conceptIds.map(getConcept);
  const toAlternatives = (ids: string[], weight: number, isDirect: boolean): Alternative[] =>
    listUnique(ids).map((id) => createAlternative([toConceptTerm(id)], weight, isDirect));
  const isGeneric = match.conceptIds.every((id) => GENERIC_CONCEPT_IDS.includes(id));
  const literals =
    match.isNegated || (isGeneric && words.length > 1)
      ? []
      : words.slice(match.start, match.end).filter(isContentWord);
  const literalWeight = (match.isNeed ? WEIGHTS.needLiteral : WEIGHTS.literal) / literals.length;
  const isLiteralDirect = !match.isNeed && literals.length === 1;
  // A top-level concept such as `food` is too wide to stand in for one of its kinds.
  const broaderIds = concepts
    .flatMap(({ broader }) => broader)
    .filter((id) => getConcept(id).broader.length > 0);
  const relatedIds = concepts.flatMap(({ related }) => related);
  return {
    type: concepts.every(({ isPreference }) => isPreference) ? 'preference' : 'concept',
    alternatives: [
      ...toAlternatives(match.conceptIds, WEIGHTS.concept, true),
      ...literals.map((word) =>
        createAlternative([stemWord(word)], literalWeight, isLiteralDirect),
      ),
      ...toAlternatives(relatedIds, WEIGHTS.related, false),
      ...toAlternatives(broaderIds, WEIGHTS.broader, false),
    ],
  };
}

/** An unknown word may be a proper name, as typed or with one typing error. */
function listNameAlternatives(word: string): Alternative[] {
  return [
    createAlternative([stemWord(word)], WEIGHTS.literal),
    createAlternative(listUnique(listFuzzyTerms(word)), WEIGHTS.fuzzy),
  ].filter(({ terms }) => terms.length > 0);
}

/** `preferenceIds` are concepts from an earlier question. They reorder matches but make none. */
export function parseSearchQuery(text: string, preferenceIds: string[] = []): SearchQuery {
  const typedWords = splitWords(text);
  const words = typedWords.map(correctTravelWord);
  const matches = matchConcepts(words, 'question');
  const listTypedAlternatives = (candidates: string[]): Alternative[] =>
    typedWords
      .filter((typedWord, index) => candidates.includes(words[index]) && !isKnownWord(typedWord))
      .flatMap(listNameAlternatives);

  const conceptClauses = matches.map((match) => {
    const clause = createConceptClause(match, words);
    const typedAlternatives = listTypedAlternatives(words.slice(match.start, match.end));
    return { ...clause, alternatives: [...clause.alternatives, ...typedAlternatives] };
  });
  const wordWeight = matches.length > 0 ? WEIGHTS.incidentalWord : WEIGHTS.literal;
  const wordClauses = listUnique(listUnmatchedWords(words, matches)).map((word): Clause => {
    const typedAlternatives = listTypedAlternatives([word]);
    return {
      type: typedAlternatives.length > 0 ? 'name' : 'word',
      alternatives: [createAlternative([stemWord(word)], wordWeight), ...typedAlternatives],
    };
  });
  const preferenceClauses = preferenceIds.map((id): Clause => ({
    type: 'word',
    alternatives: [createAlternative([toConceptTerm(id)], WEIGHTS.carriedPreference)],
  }));
  return [...conceptClauses, ...wordClauses, ...preferenceClauses].slice(0, MAX_CLAUSE_COUNT);
}
