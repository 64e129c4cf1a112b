// A term is a word stem as it is, or one of the marked kinds below.

/** Every insight has this term, so it counts and lists a whole scope. */
export const UNIVERSAL_TERM = '#';

const MIN_FUZZY_WORD_LENGTH = 5;
const MAX_FUZZY_WORD_LENGTH = 14;
const PREFIX_LENGTH = 4;

export function toConceptTerm(conceptId: string): string {
  return `#${conceptId}`;
}

export function isConceptTerm(term: string): boolean {
  return term.startsWith('#');
}

/** A query reads the insights of one term, so a conjunction needs a term of its own. */
export function toPairTerm(firstConceptTerm: string, secondConceptTerm: string): string {
  return [firstConceptTerm, secondConceptTerm].sort().join('');
}

/** Every two of `items`, each pair in the order of `items`. */
export function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((second, index) =>
    items.slice(0, index).map((first): [Item, Item] => [first, second]),
  );
}

/** The first `PREFIX_LENGTH` letters of each word that has as many. */
export function listPrefixTerms(words: string[]): string[] {
  return words
    .map((word) => [...word])
    .filter((letters) => letters.length >= PREFIX_LENGTH)
    .map((letters) => `^${letters.slice(0, PREFIX_LENGTH).join('')}`);
}

/** The word and its one-letter deletions. Two words one typing error apart share such a term. */
export function listFuzzyTerms(word: string): string[] {
  if (word.length < MIN_FUZZY_WORD_LENGTH || word.length > MAX_FUZZY_WORD_LENGTH) return [];
  const letters = [...word];
  const deletions = letters.map((_, index) => letters.filter((__, other) => other !== index));
  return [letters, ...deletions].map((variant) => `~${variant.join('')}`);
}
