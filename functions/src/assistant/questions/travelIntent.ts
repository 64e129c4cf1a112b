import { listUnmatchedWords, matchConcepts, type ConceptMatch } from '../../search/conceptMatches';
import { isKnownWord } from '../../search/spelling';
import {
  COMMAND_PATTERN,
  INSTRUCTION_PATTERN,
  KNOWLEDGE_PATTERN,
  LOCAL_PATTERN,
  OPEN_REQUEST_PATTERN,
  OTHER_FIELD_PATTERN,
  PERSONAL_AFFAIRS_PATTERN,
  PLACE_PATTERN,
  QUESTION_PATTERN,
  SUGGESTION_PATTERN,
} from './intentPatterns';
import { compilePatterns, containsPhrase } from './patterns';
import {
  hasOtherSubject,
  isAboutOuting,
  isNameLookup,
  isStatementAboutFood,
  mayContainName,
} from './subject';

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
const LOCATING_PATTERNS = [OPEN_REQUEST_PATTERN, PLACE_PATTERN, LOCAL_PATTERN];
const IMPERSONAL_QUESTION_WEIGHT = -2;
const CLEAR_SCORE = 3;
const POSSIBLE_SCORE = 2;
const MAX_OPEN_REQUEST_EXTRA_WORDS = 3;
const MAX_DESTINATION_EXTRA_WORDS = 1;

const COURTESY_PREFIX =
  /^(?:(?:hey|hi|ok|please|(?:can|could|would|will) you|i (?:need|want) you to) )+/;
const PERSONAL_PATTERN = compilePatterns(
  'i, im, we, us, our, where, there, here, safe, a problem, allowed, welcome, accessible',
);
const FIRST_PERSON_PATTERN = compilePatterns('i, we');
/** "Are the museums free" is about those of the city, which "are museums useful" is not. */
const DEFINITE_SUBJECT_PATTERN = compilePatterns('^(?:is|are) the(?!.* (?:on|off)$)');
const CHOICE_PATTERN = compilePatterns(
  '^(?:show|list|name) .*some, ^(?:what|which) (?!is|are|do|does|was)\\w+',
);

/** From 0, for a passing mention of a travel concept, to 3, for a text about nothing else. */
function scoreVocabulary(matches: ConceptMatch[], unmatchedCount: number): number {
  if (unmatchedCount === 0) return 3;
  if (matches.some(({ isNeed }) => isNeed) || matches.length >= unmatchedCount) return 2;
  return unmatchedCount > 2 * matches.length ? 0 : 1;
}

export function namesOtherField(text: string): boolean {
  return OTHER_FIELD_PATTERN.test(text) || PERSONAL_AFFAIRS_PATTERN.test(text);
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
  const isLocated = LOCATING_PATTERNS.some((pattern) => pattern.test(text));
  const isImpersonal =
    isQuestion &&
    !asksForOuting &&
    !isLocated &&
    !PERSONAL_PATTERN.test(text) &&
    !(DEFINITE_SUBJECT_PATTERN.test(text) && matches.length > 0 && unmatchedCount === 0);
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
  if (isNameLookup(searchText) && !hasRequestPhrasing) return 'possible';

  if (isStatementAboutFood(text, matches) && !hasDestination && !isLocated) return 'none';
  const isAnchored = hasDestination || hasNeed || isLocated;
  const isOffTopic = matches.length > 0 ? hasOtherSubject(text, matches) : !mayContainName(text);
  if (isOffTopic && !isAnchored) return 'none';
  // Neither a travel word nor "best" outweighs unrelated phrasing: "who invented the best pizza".
  const statesNeed = hasNeed && !isQuestion;
  if (hasUnrelatedPhrasing && !isLocated && !statesNeed) return 'none';
  // "Where can I check my credit score" asks for no place, whereas "where can I buy vitamins" does.
  if (namesOtherField(text) && containsPhrase(text, 'my') && !hasNeed && !isAboutOuting(matches))
    return 'none';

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
  if (statesNeed && FIRST_PERSON_PATTERN.test(text) && score >= 0) return 'possible';
  if (matches.length > 0) return score >= POSSIBLE_SCORE ? 'possible' : 'none';
  // The words may still name a place or a dish, and a name makes up for an impersonal question.
  return score >= (words.every(isKnownWord) ? 0 : IMPERSONAL_QUESTION_WEIGHT) ? 'possible' : 'none';
}
