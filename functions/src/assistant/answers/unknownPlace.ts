import { isKnownWord } from '../../search/spelling';
import { TOPIC_WORDS } from '../questions/guideTopics';
import { compilePatterns } from '../questions/patterns';
import type { AnswerSources } from './answer';

/** Questions on these topics name no venue or dish, so an unknown name in them is a destination. */
const COUNTRY_FACT_TOPICS = ['entry', 'electricity', 'timeZone', 'emergency'];
const REGION_PATTERN = compilePatterns(
  'europe, asia, africa, (?:south|central|latin) america, caribbean, middle east, scandinavia',
);
const PLACE_WORD_PATTERN = /(?<=\b(?:in|to|for|is|does|visit|enter) )[a-z]+/g;
const TOPIC_TERM_PATTERN = compilePatterns('e?visas?, esta, etias, eta, schengen, gmt, utc, usb');

/** Says that the answer is for the selected city, when the question names an unresolved place. */
export function describeUnknownPlace({ question, guide }: AnswerSources): string | null {
  const { topic, destination, searchText } = question;
  if (destination || !COUNTRY_FACT_TOPICS.includes(topic)) return null;
  if (REGION_PATTERN.test(searchText))
    return `That differs by country, so this is for ${guide.city.name}.`;
  const hasUnknownName = (question.correctedText.match(PLACE_WORD_PATTERN) ?? []).some(
    (word) => !isKnownWord(word) && !TOPIC_WORDS.includes(word) && !TOPIC_TERM_PATTERN.test(word),
  );
  return hasUnknownName ? `I don't know that place, so this is for ${guide.city.name}.` : null;
}
