// `searchTerms` holds word stems as they are, and the three marked kinds of term below.

const MIN_FUZZY_WORD_LENGTH = 5;
const MAX_FUZZY_WORD_LENGTH = 14;

export function toConceptTerm(conceptId: string): string {
  return `#${conceptId}`;
}

export function isConceptTerm(term: string): boolean {
  return term.startsWith('#');
}

/** A query can have one `array-contains` filter, so a conjunction needs a term of its own. */
export function listPairTerms(conceptTerms: string[]): string[] {
  return conceptTerms.flatMap((second, index) =>
    conceptTerms.slice(0, index).map((first) => [first, second].sort().join('')),
  );
}

/** The word and its one-letter deletions. Two words one typing error apart share such a term. */
export function listFuzzyTerms(word: string): string[] {
  if (word.length < MIN_FUZZY_WORD_LENGTH || word.length > MAX_FUZZY_WORD_LENGTH) return [];
  const letters = [...word];
  const deletions = letters.map((_, index) => letters.filter((__, other) => other !== index));
  return [letters, ...deletions].map((variant) => `~${variant.join('')}`);
}
