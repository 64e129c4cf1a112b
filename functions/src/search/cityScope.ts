import type { City } from '@wayleaf/domain';

import { findCityByName } from '../geo/cities';
import { isKnownWord } from './spelling';
import { splitWords } from './words';

export interface CityScope {
  city: City;
  /** The search text without the city's name. */
  remainingText: string;
}

const NAME_WORD_COUNTS = [3, 2, 1];

/** Finds a city that is named at the end or the start of `text`. A longer name wins. */
export async function findCityScope(text: string): Promise<CityScope | null> {
  const words = text.split(/[\s,]+/).filter(Boolean);
  for (const wordCount of NAME_WORD_COUNTS.filter((count) => count <= words.length)) {
    for (const start of [words.length - wordCount, 0]) {
      const name = words.slice(start, start + wordCount).join(' ');
      // Many ordinary words, such as "nice" and "bar", are also the name of some town.
      const isOrdinaryWord = wordCount === 1 && splitWords(name).every(isKnownWord);
      if (isOrdinaryWord && words[start - 1]?.toLowerCase() !== 'in') continue;
      const city = await findCityByName(name);
      if (city) return { city, remainingText: words.toSpliced(start, wordCount).join(' ') };
    }
  }
  return null;
}
