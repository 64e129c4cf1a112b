import { COUNTRIES, getDistanceKm, type City } from '@wayleaf/domain';
import { countries, type TCountryCode } from 'countries-list';

import { findCityByName } from '../../geo/cities';
import { composeCityGuide } from '../../guides/composeGuide';
import { contentByCountry } from '../../guides/content';
import { matchConcepts } from '../../search/conceptMatches';
import { correctTravelWord, findClosestWord, isKnownWord } from '../../search/spelling';
import { getVocabulary } from '../../search/vocabulary';
import { createWordSet, isContentWord, splitWords } from '../../search/words';
import { containsPhrase } from './patterns';
import { LANGUAGE_NAMES } from './phraseRequest';

export interface NamedDestination {
  /** For a country: the selected city if it lies there, or else the country's main city. */
  city: City;
  isCountry: boolean;
  /** The normalized words that name it. */
  phrase: string;
  /** True when the words may equally name a place or an outing within the selected city. */
  isAmbiguous: boolean;
}

interface Mention {
  phrase: string;
  preposition: string | null;
  isCapitalized: boolean;
  nextWord: string;
}

const MAX_NAME_WORD_COUNT = 4;
const MIN_MISSPELLED_NAME_LENGTH = 5;
const LARGE_CITY_POPULATION = 200_000;
const SAME_CITY_RADIUS_KM = 12;
const DAY_TRIP_RADIUS_KM = 120;
const PLACE_PREPOSITIONS = createWordSet(
  'in into to for at of about visit visiting enter around does is',
);
const ORIGIN_PATTERN = /\b(from|citizen of|live in|born in)( the)?$/;

const countryCodeByName = new Map([
  ...COUNTRIES.flatMap(({ code, name, aliases }) =>
    [name, ...aliases].map((alias): [string, string] => [splitWords(alias).join(' '), code]),
  ),
  ...Object.entries({ 'the us': 'US', 'the states': 'US', korea: 'KR' }),
]);
const countryNames = [...countryCodeByName.keys()];

async function findMainCity(countryCode: string, selectedCity: City): Promise<City | null> {
  if (countryCode === selectedCity.countryCode) return selectedCity;
  const name =
    contentByCountry.get(countryCode)?.cities[0]?.name ??
    countries[countryCode as TCountryCode].capital;
  return findCityByName(name, countryCode);
}

/** Whether the selected city's guide uses the name, as Lisbon's does for its district Belém. */
async function isLocalName(phrase: string, selectedCity: City): Promise<boolean> {
  const { cityNotes, sights } = await composeCityGuide(selectedCity);
  const localText = [cityNotes?.neighbourhoods, ...sights.map(({ name }) => name)].join(' ');
  return containsPhrase(splitWords(localText).join(' '), phrase);
}

/** Many ordinary words and typing errors are also the name of some town. */
function isCredibleCityName({ phrase, preposition, isCapitalized }: Mention, city: City): boolean {
  const words = phrase.split(' ');
  const isLarge = city.population >= LARGE_CITY_POPULATION;
  const isOwnName = containsPhrase(splitWords(city.name).join(' '), phrase);
  if (!words.every(isKnownWord)) return preposition ? isOwnName || isLarge : isOwnName && isLarge;
  if (!isOwnName || !preposition) return false;
  if (isCapitalized) return true;
  return isLarge && words.some(isContentWord) && (preposition === 'in' || words.length > 1);
}

async function findNamedCity(
  mention: Mention,
  selectedCity: City,
): Promise<NamedDestination | null> {
  const { phrase, preposition } = mention;
  const city = await findCityByName(phrase);
  if (!city || !isCredibleCityName(mention, city)) return null;
  if (city.id === selectedCity.id) return { city, isCountry: false, phrase, isAmbiguous: false };

  const distanceKm = getDistanceKm(city, selectedCity);
  if (distanceKm < SAME_CITY_RADIUS_KM) return null;
  const isMinorTown =
    city.population < LARGE_CITY_POPULATION &&
    !contentByCountry.get(city.countryCode)?.cities.some(({ name }) => name === city.name);
  const isNearby = distanceKm < DAY_TRIP_RADIUS_KM;
  const isAmbiguous =
    (isNearby && preposition === 'to') ||
    (isMinorTown && preposition !== 'in') ||
    (preposition !== 'in' &&
      getVocabulary().words.has(correctTravelWord(phrase)) &&
      !mention.isCapitalized) ||
    (await isLocalName(phrase, selectedCity));
  return { city, isCountry: false, phrase, isAmbiguous };
}

async function findNamedCountry(
  phrase: string,
  name: string | null,
  selectedCity: City,
): Promise<NamedDestination | null> {
  const countryCode = countryCodeByName.get(name ?? '');
  const city = countryCode && (await findMainCity(countryCode, selectedCity));
  return city ? { city, isCountry: true, phrase, isAmbiguous: false } : null;
}

async function resolveMention(
  mention: Mention,
  selectedCity: City,
): Promise<NamedDestination | null> {
  const { phrase, preposition } = mention;
  if (LANGUAGE_NAMES.includes(phrase) && !countryCodeByName.has(phrase)) return null;
  const isSingleWord = !phrase.includes(' ');
  // "Turkey" and "china" are countries only where a place is expected.
  if (isSingleWord && isKnownWord(phrase) && !preposition) return null;
  // In "for turkey sandwiches" the word only qualifies the next one.
  const isQualifier =
    preposition === 'for' &&
    !mention.isCapitalized &&
    matchConcepts([mention.nextWord], 'question').length > 0;
  if (isSingleWord && isKnownWord(phrase) && isQualifier) return null;
  const mayBeMisspelled =
    isSingleWord &&
    preposition &&
    !isKnownWord(phrase) &&
    phrase.length >= MIN_MISSPELLED_NAME_LENGTH;
  return (
    (await findNamedCountry(phrase, phrase, selectedCity)) ??
    (await findNamedCity(mention, selectedCity)) ??
    (mayBeMisspelled
      ? findNamedCountry(phrase, findClosestWord(phrase, countryNames), selectedCity)
      : null)
  );
}

/** The first city or country that `text` names as a destination. A longer name wins. */
export async function findDestination(
  text: string,
  selectedCity: City,
): Promise<NamedDestination | null> {
  const words = splitWords(text.replace(/(?<=\p{L}{4})['’]s\b/gu, ''));
  const capitalizedWords = splitWords((text.match(/(?<= )\p{Lu}\p{Ll}+/gu) ?? []).join(' '));
  for (let start = 0; start < words.length; start++) {
    if (ORIGIN_PATTERN.test(words.slice(0, start).join(' '))) continue;
    const preposition = PLACE_PREPOSITIONS.has(words[start - 1]) ? words[start - 1] : null;
    const isCapitalized = capitalizedWords.includes(words[start]);
    for (let end = Math.min(words.length, start + MAX_NAME_WORD_COUNT); end > start; end--) {
      const phrase = words.slice(start, end).join(' ');
      const destination = await resolveMention(
        { phrase, preposition, isCapitalized, nextWord: words[end] ?? '' },
        selectedCity,
      );
      if (destination) return destination;
    }
  }
  return null;
}
