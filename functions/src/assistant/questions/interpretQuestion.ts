import { COUNTRIES, type AssistantTopic, type City } from '@wayleaf/domain';

import { getCurrencyCode } from '../../guides/currencies';
import { createSpellingCorrector } from '../../search/spelling';
import { getVocabulary } from '../../search/vocabulary';
import { splitWords } from '../../search/words';
import { findDestination } from './destination';
import { findGuideTopic, TOPIC_WORDS } from './guideTopics';
import { CURRENCY_UNITS, parseMoneyRequest, type MoneyRequest } from './money';
import { removePhrase } from './patterns';
import {
  LANGUAGE_NAMES,
  parseMeaningRequest,
  parsePhraseRequest,
  type PhraseRequest,
} from './phraseRequest';
import { assessTravelIntent } from './travelIntent';

/** What was asked. A reply stores it, so that the next question can build on it. */
export interface Question {
  topic: AssistantTopic;
  /** True when the topic holds only if search finds a direct match. */
  isTentative: boolean;
  /** Normalized, without the destination's name. */
  searchText: string;
  /** `searchText` with its spelling corrected. */
  correctedText: string;
  /** Null when the question names no city or country. */
  destination: { city: City; isCountry: boolean } | null;
  money: MoneyRequest;
  phrase: PhraseRequest;
  /** Preferences from earlier questions, such as `vegan`. */
  preferenceIds: string[];
  /** Insights and sights that earlier replies cited, when the user asks for more. */
  excludedIds: string[];
}

const correctSpelling = createSpellingCorrector([
  ...TOPIC_WORDS,
  ...getVocabulary().words,
  ...LANGUAGE_NAMES,
  ...CURRENCY_UNITS,
]);
const countryWords = new Set(COUNTRIES.flatMap(({ name }) => splitWords(name)));

/** Keeps country names, since "georgia" would otherwise become the language "georgian". */
const correctWord = (word: string): string =>
  countryWords.has(word) ? word : correctSpelling(word);

const correctText = (text: string): string => splitWords(text).map(correctWord).join(' ');

function classifyText(
  searchText: string,
  money: MoneyRequest,
  hasDestination: boolean,
): Pick<Question, 'topic' | 'isTentative'> {
  const correctedText = correctText(searchText);
  const guideTopic = findGuideTopic(correctedText, money, hasDestination);
  if (guideTopic) return { topic: guideTopic, isTentative: false };
  const intent = assessTravelIntent({ searchText, correctedText }, hasDestination);
  return {
    topic: intent === 'none' ? 'unsupported' : 'recommendation',
    isTentative: intent === 'possible',
  };
}

/** Interprets `text` without regard to earlier questions. */
export async function interpretQuestion(
  text: string,
  selectedCity: City,
  homeCountryCode: string,
): Promise<Question> {
  const fullText = splitWords(text).join(' ');
  const meaningRequest = parseMeaningRequest(fullText);
  const named = meaningRequest ? null : await findDestination(text, selectedCity);
  const shortText = named
    ? removePhrase(removePhrase(fullText, named.phrase), `${named.phrase}s`)
    : fullText;
  const localCountryCode = (named?.city ?? selectedCity).countryCode;
  const money = parseMoneyRequest(
    text,
    [homeCountryCode, localCountryCode].map(getCurrencyCode),
    (word) => (named?.phrase.split(' ').includes(word) ? word : correctWord(word)),
  );

  const { topic } = classifyText(shortText, money, named !== null);
  const isAboutPlaces = ['recommendation', 'transport', 'unsupported'].includes(topic);
  const destination = named?.isAmbiguous && isAboutPlaces ? null : named;
  const searchText = destination ? shortText : fullText;
  const correctedText = correctText(searchText);
  return {
    ...(meaningRequest
      ? { topic: 'phrases', isTentative: false }
      : classifyText(searchText, money, destination !== null)),
    searchText,
    correctedText,
    destination: destination && { city: destination.city, isCountry: destination.isCountry },
    money,
    phrase: meaningRequest ?? parsePhraseRequest(correctedText),
    preferenceIds: [],
    excludedIds: [],
  };
}
