import { listUnmatchedWords, matchConcepts, type ConceptMatch } from '../../search/conceptMatches';
import { isKnownWord } from '../../search/spelling';
import { listAncestorIds } from '../../search/vocabulary';
import {
  COMMAND_PATTERN,
  INSTRUCTION_PATTERN,
  KNOWLEDGE_PATTERN,
  OPEN_REQUEST_PATTERN,
  OTHER_FIELD_PATTERN,
  PERSONAL_AFFAIRS_PATTERN,
  PLACE_PATTERN,
  SUGGESTION_PATTERN,
} from './intentPatterns';
import { compilePatterns } from './patterns';

/** `possible` is settled by search: it is a request only if travelers wrote about exactly that. */
export type TravelIntent = 'clear' | 'possible' | 'none';

const WEIGHTED_PATTERNS: [RegExp, number][] = [
  [OPEN_REQUEST_PATTERN, 3],
  [PLACE_PATTERN, 2],
  [SUGGESTION_PATTERN, 1],
  [KNOWLEDGE_PATTERN, -3],
  [INSTRUCTION_PATTERN, -3],
  [COMMAND_PATTERN, -3],
  [OTHER_FIELD_PATTERN, -3],
  [PERSONAL_AFFAIRS_PATTERN, -5],
];
const IMPERSONAL_QUESTION_WEIGHT = -2;
const CLEAR_SCORE = 3;
const POSSIBLE_SCORE = 2;
const MAX_OPEN_REQUEST_EXTRA_WORDS = 3;
const MAX_DESTINATION_EXTRA_WORDS = 1;

const COURTESY_PREFIX =
  /^(?:(?:hey|hi|ok|please|(?:can|could|would|will) you|i (?:need|want) you to) )+/;
const QUESTION_PATTERN = compilePatterns(`
  ^(?:what|whats|which|how|hows|who|whos|when|whens|why|is|are|am|do|does|did|can|could|will),
  ^(?:would|should|has|have|tell|give|show|list|name|get|look up|search)`);
const PERSONAL_PATTERN = compilePatterns(
  'i, im, we, us, our, where, there, here, safe, a problem, allowed, welcome, accessible',
);
const FIRST_PERSON_PATTERN = compilePatterns('i, we');
const TRAVEL_VERB_PATTERN = compilePatterns(`
  (?:i|we|to) (?:get|find|go|see|visit|avoid|escape|beat|reach|meet|spend|take|bring|join|try|taste|entertain|experience),
  safe, a problem, allowed, welcome, worth, here, there`);
const CHOICE_PATTERN = compilePatterns(
  '^(?:show|list|name) .*some, ^(?:what|which) (?!is|are|do|does|was)\\w+',
);
/** Asking for the best of these is about a destination, which the best book or song is not. */
const OUTING_CONCEPT_IDS = [
  'food',
  'drinks',
  'nightlife',
  'outdoors',
  'art',
  'sights',
  'market',
  'events',
  'view',
];

/** From 0, for a passing mention of a travel concept, to 3, for a text about nothing else. */
function scoreVocabulary(matches: ConceptMatch[], unmatchedCount: number): number {
  if (unmatchedCount === 0) return 3;
  if (matches.some(({ isNeed }) => isNeed) || matches.length >= unmatchedCount) return 2;
  return unmatchedCount > 2 * matches.length ? 0 : 1;
}

function isAboutOuting(matches: ConceptMatch[]): boolean {
  return matches
    .flatMap(({ conceptIds }) => [...conceptIds, ...conceptIds.flatMap(listAncestorIds)])
    .some((id) => OUTING_CONCEPT_IDS.includes(id));
}

/** Weighs the evidence that a text asks for a place, an activity or practical help. */
export function assessTravelIntent(
  { searchText, correctedText }: { searchText: string; correctedText: string },
  hasDestination: boolean,
): TravelIntent {
  const text = correctedText.replace(COURTESY_PREFIX, '');
  const words = text.split(' ');
  const matches = matchConcepts(words, 'question');
  const unmatchedWords = listUnmatchedWords(words, matches);
  const unmatchedCount = unmatchedWords.length;
  const isQuestion = QUESTION_PATTERN.test(text);
  const asksForOuting =
    isAboutOuting(matches) &&
    (SUGGESTION_PATTERN.test(text)
      ? unmatchedCount <= 2
      : CHOICE_PATTERN.test(text) && unmatchedCount <= 1);
  const isImpersonal =
    isQuestion &&
    !asksForOuting &&
    ![OPEN_REQUEST_PATTERN, PLACE_PATTERN, PERSONAL_PATTERN].some((pattern) => pattern.test(text));
  // Spelling correction can erase a signal: it turns "crypto" into "crypt".
  const weights = WEIGHTED_PATTERNS.filter(
    ([pattern]) => pattern.test(text) || pattern.test(searchText),
  ).map(([, weight]) => weight);
  const phrasingScore = weights.reduce(
    (sum, weight) => sum + weight,
    isImpersonal ? IMPERSONAL_QUESTION_WEIGHT : 0,
  );
  const hasRequestPhrasing = weights.some((weight) => weight > 0);
  const hasUnrelatedPhrasing = weights.some((weight) => weight < 0);
  const hasNeed = matches.some(({ isNeed }) => isNeed);

  const isAboutDestination =
    hasDestination &&
    !hasUnrelatedPhrasing &&
    unmatchedCount <= MAX_DESTINATION_EXTRA_WORDS &&
    (hasRequestPhrasing || isAboutOuting(matches) || FIRST_PERSON_PATTERN.test(text));
  if (isAboutDestination) return 'clear';

  // Phrasing alone also fits "where can I find a notary", so the subject must be travel too.
  const hasTravelSubject =
    isAboutOuting(matches) ||
    hasNeed ||
    unmatchedWords.filter(isKnownWord).length <=
      (OPEN_REQUEST_PATTERN.test(text) ? MAX_OPEN_REQUEST_EXTRA_WORDS : 0);
  const score =
    phrasingScore +
    (matches.length > 0
      ? scoreVocabulary(matches, unmatchedCount) + Number(!isQuestion || hasDestination)
      : 0);
  const isRequest = hasRequestPhrasing || hasNeed || unmatchedCount === 0;
  if (score >= CLEAR_SCORE && hasTravelSubject && isRequest) return 'clear';
  // A stated need may come with an unrelated reason: "I have an interview and no clean shirt".
  if (hasNeed && !isQuestion && FIRST_PERSON_PATTERN.test(text) && score >= 0) return 'possible';
  // A travel word in a question about something else ("who invented pizza") is not worth a search.
  if (hasUnrelatedPhrasing && !hasRequestPhrasing && !hasNeed) return 'none';
  // In "how do I knit a scarf", the travel word is the lesser part of a question about a task.
  const isOtherTask =
    isQuestion &&
    !hasRequestPhrasing &&
    !hasNeed &&
    matches.length > 0 &&
    unmatchedWords.filter(isKnownWord).length >= matches.length &&
    !TRAVEL_VERB_PATTERN.test(text);
  if (isOtherTask) return 'none';
  if (matches.length > 0) return score >= POSSIBLE_SCORE ? 'possible' : 'none';
  // The words may still name a place or a dish, and a name makes up for an impersonal question.
  return score >= (words.every(isKnownWord) ? 0 : IMPERSONAL_QUESTION_WEIGHT) ? 'possible' : 'none';
}
