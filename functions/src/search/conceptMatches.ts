import { listUnique } from '@wayleaf/domain';

import { getVocabulary, type VocabularyPhrase } from './vocabulary';
import { createWordSet, isContentWord, stemWord } from './words';

export interface ConceptMatch {
  /** The match covers the words from index `start` up to, but not including, `end`. */
  start: number;
  end: number;
  conceptIds: string[];
  isNeed: boolean;
  isNegated: boolean;
}

type TextType = 'insight' | 'question';

const NEGATIONS = createWordSet(`
  no not non without never avoid avoiding away dont doesnt isnt arent cant cannot hate hates escape
  skip nothing less fewer zero
`);
const NEGATION_SCOPE_LENGTH = 3;

function findPhrases(words: string[], stems: string[], textType: TextType): VocabularyPhrase[] {
  const phrases = (getVocabulary().phrasesByStems.get(stems.join(' ')) ?? []).filter(
    ({ isNeed }) => textType === 'question' || !isNeed,
  );
  const exactPhrases = phrases.filter((phrase) => phrase.words.join() === words.join());
  if (exactPhrases.length > 0) return exactPhrases;
  // An inflection is never shorter than its base form, so "even" is not a form of "evening".
  return phrases.filter((phrase) =>
    phrase.words.every((word, index) => word.length <= words[index].length),
  );
}

function createMatch(words: string[], start: number, phrases: VocabularyPhrase[]): ConceptMatch {
  const precedingWords = words.slice(Math.max(0, start - NEGATION_SCOPE_LENGTH), start);
  const isNeed = phrases.some((phrase) => phrase.isNeed);
  const isNegated =
    !isNeed &&
    precedingWords.some((word) => NEGATIONS.has(word)) &&
    phrases.some(({ concept }) => concept.opposite);
  const conceptIds = phrases.map(({ concept }) => (isNegated && concept.opposite) || concept.id);
  const end = start + phrases[0].words.length;
  return { start, end, conceptIds: listUnique(conceptIds), isNeed, isNegated };
}

/** Finds vocabulary phrases. One inside a longer one is dropped, so "hot dog" is not about dogs. */
export function matchConcepts(words: string[], textType: TextType): ConceptMatch[] {
  const { maxPhraseLength } = getVocabulary();
  const stems = words.map(stemWord);
  const matches: ConceptMatch[] = [];
  for (let start = 0; start < words.length; start++) {
    const minEnd = Math.max(start, matches.at(-1)?.end ?? 0) + 1;
    for (let end = Math.min(words.length, start + maxPhraseLength); end >= minEnd; end--) {
      if (end === start + 1 && !isContentWord(words[start])) break;
      const phrases = findPhrases(words.slice(start, end), stems.slice(start, end), textType);
      if (phrases.length === 0) continue;
      matches.push(createMatch(words, start, phrases));
      break;
    }
  }
  return matches;
}

/** The content words that no match covers. */
export function listUnmatchedWords(words: string[], matches: ConceptMatch[]): string[] {
  return words.filter(
    (word, index) =>
      isContentWord(word) && !matches.some(({ start, end }) => index >= start && index < end),
  );
}
