import type { InsightIndex } from './insightIndex';
import type { SearchEntry } from './searchEntries';
import { isKnownWord } from './spelling';
import { listPrefixTerms } from './terms';
import { isContentWord, splitWords } from './words';

/** A longer text is a sentence, not the start of a name. */
const MAX_WORD_COUNT = 4;

export interface PlaceCompletions {
  entries: SearchEntry[];
  /** The last word is no English word, so it is more likely unfinished than meant as typed. */
  isPreferred: boolean;
}

/** Entries whose `placeName` has, for each word of `text`, a word that starts with it. */
export async function findPlaceCompletions(
  index: InsightIndex,
  text: string,
  limit: number,
): Promise<PlaceCompletions> {
  const words = splitWords(text);
  const [term] = listPrefixTerms(words.filter(isContentWord));
  if (!term || words.length > MAX_WORD_COUNT) return { entries: [], isPreferred: false };

  const candidates = await index.fetchEntries(term, limit);
  const entries = candidates.filter(({ placeName }) => {
    const nameWords = splitWords(placeName);
    return words.every((word) => nameWords.some((nameWord) => nameWord.startsWith(word)));
  });
  return { entries, isPreferred: !isKnownWord(words[words.length - 1]) };
}
