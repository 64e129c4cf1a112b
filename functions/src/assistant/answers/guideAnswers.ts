import {
  formatCalendarDate,
  formatLocalTime,
  getCountryName,
  getEntryTreatyStatement,
} from '@wayleaf/domain';

import { describeDrivingSide } from '../../guides/factSentences';
import { factsByCountry } from '../../guides/content';
import { rankCollection } from '../../search/ranking';
import { parseSearchQuery } from '../../search/searchQuery';
import { compilePatterns } from '../questions/patterns';
import {
  formatCountry,
  joinSentences,
  splitSentences,
  type Answer,
  type AnswerSources,
} from './answer';

const MAX_SENTENCE_COUNT = 2;
/** Mains of 100 to 127 V are interchangeable for most devices, as are those of 220 to 240 V. */
const MAX_COMPATIBLE_VOLTAGE_GAP = 30;
const TIPPING_PATTERN = /\b(tip|tips|tipping|tipped|gratuity|service charge)\b/i;
const GENERAL_PATTERN = compilePatterns(`
  etiquette, customs, culture, cultural, manners, taboos?, rude, donts, faux pas, around, transport\\w*, transit`);

/** The sentences of `texts` that best answer `searchText`, in their original order. */
export function selectSentences(searchText: string, texts: (string | undefined)[]): string[] {
  const sentences = texts.flatMap((text) => splitSentences(text ?? ''));
  const items = sentences.map((body) => ({
    title: '',
    placeName: '',
    category: 'other' as const,
    body,
  }));
  const hits = rankCollection(parseSearchQuery(searchText), items).slice(0, MAX_SENTENCE_COUNT);
  return sentences.filter((sentence) => hits.some(({ item }) => item.body === sentence));
}

function listCityTexts(
  { question, guide }: AnswerSources,
  names: ('customs' | 'tickets')[],
): string[] {
  const notes = question.destination?.isCountry ? null : guide.cityNotes;
  return notes ? names.map((name) => notes[name]) : [];
}

function composeSectionAnswer(
  { question, guide }: AnswerSources,
  sentences: string[],
  overview: string,
): Answer {
  const placeName = question.destination?.isCountry
    ? getCountryName(guide.countryCode)
    : guide.city.name;
  if (sentences.length > 0) return { text: `${placeName}: ${joinSentences(sentences)}` };
  const isGeneral = GENERAL_PATTERN.test(question.correctedText) || !guide.entrySource;
  return {
    text: `${isGeneral ? `${placeName}:` : `The guide to ${placeName} doesn't cover exactly that. It says:`} ${overview}`,
  };
}

export function answerCulture(sources: AnswerSources): Answer {
  const { question, guide } = sources;
  const texts = [guide.sections.culture, ...listCityTexts(sources, ['customs'])];
  const sentences = TIPPING_PATTERN.test(question.correctedText)
    ? texts.flatMap(splitSentences).filter((sentence) => TIPPING_PATTERN.test(sentence))
    : selectSentences(question.searchText, texts);
  return composeSectionAnswer(sources, sentences, guide.sections.culture);
}

export function answerTransport(sources: AnswerSources): Answer {
  const {
    question: { correctedText, searchText },
    guide,
  } = sources;
  if (/\bairport\b/.test(correctedText)) {
    const text = guide.cityNotes?.airport ?? "I don't have notes on the airport yet.";
    return { text: `${guide.city.name}: ${text}` };
  }
  if (/\b(side of the road|drive on)\b/.test(correctedText)) {
    return {
      text: `${getCountryName(guide.countryCode)}: ${describeDrivingSide(factsByCountry[guide.countryCode])}`,
    };
  }
  const texts = [...listCityTexts(sources, ['tickets']), guide.sections.transport];
  const sentences = GENERAL_PATTERN.test(correctedText) ? [] : selectSentences(searchText, texts);
  return composeSectionAnswer(sources, sentences, texts[0]);
}

export function answerEntry({ guide, homeCountryCode }: AnswerSources): Answer {
  const { countryCode, sections, entrySource } = guide;
  const countryName = getCountryName(countryCode);
  const treatyStatement = getEntryTreatyStatement(homeCountryCode, countryCode);
  return {
    text: joinSentences([
      !(treatyStatement ?? sections.entry).startsWith(countryName) && `${countryName}:`,
      treatyStatement,
      sections.entry,
      entrySource &&
        `This was written on ${formatCalendarDate(entrySource.writtenOn)} and rules change, so check the official page: ${entrySource.officialUrl}`,
    ]),
  };
}

export function answerEmergency({ guide }: AnswerSources): Answer {
  return {
    text: `Emergency numbers in ${formatCountry(guide.countryCode)}. ${guide.sections.emergency}`,
    highlights: guide.emergencyNumbers.map(({ number }) => number),
  };
}

export function answerElectricity({ guide, homeCountryCode }: AnswerSources): Answer {
  const homePlugTypes = factsByCountry[homeCountryCode]?.plugTypes ?? [];
  const isComparable = homePlugTypes.length > 0 && guide.plugTypes.length > 0;
  const hasSharedType = homePlugTypes.some((type) => guide.plugTypes.includes(type));
  const homeVoltages = factsByCountry[homeCountryCode]?.voltages ?? [];
  const voltageGaps = homeVoltages.flatMap((homeVoltage) =>
    guide.voltages.map((voltage) => Math.abs(voltage - homeVoltage)),
  );
  return {
    text: joinSentences([
      `${getCountryName(guide.countryCode)}: ${guide.sections.electricity}`,
      isComparable &&
        !hasSharedType &&
        `Plugs from ${formatCountry(homeCountryCode)} are of another type, so bring an adapter.`,
      voltageGaps.some((gap) => gap > MAX_COMPATIBLE_VOLTAGE_GAP) &&
        `At home you have ${homeVoltages.join(' or ')} V, so check each device's label.`,
    ]),
    highlights: guide.voltages.map((voltage) => `${voltage} V`),
  };
}

export function answerTimeZone({ question, guide: { city }, now }: AnswerSources): Answer {
  const time = formatLocalTime(now, city.timeZone);
  if (!time) return { text: `${city.name} is in the time zone ${city.timeZone}.` };
  const [zoneName, offset] = (['long', 'shortOffset'] as const).map(
    (timeZoneName) =>
      new Intl.DateTimeFormat('en-GB', { timeZone: city.timeZone, timeZoneName })
        .formatToParts(now)
        .find(({ type }) => type === 'timeZoneName')?.value,
  );
  return {
    text: joinSentences([
      `It's ${time} in ${city.name}, ${getCountryName(city.countryCode)}: ${zoneName} (${city.timeZone}, ${offset}).`,
      question.destination?.isCountry &&
        'Some countries have several time zones, so name a city to be sure.',
    ]),
    highlights: [time],
  };
}
