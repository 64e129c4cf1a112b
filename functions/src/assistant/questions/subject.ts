import { listUnmatchedWords, type ConceptMatch } from '../../search/conceptMatches';
import { isKnownWord } from '../../search/spelling';
import { getConcept, listAncestorIds } from '../../search/vocabulary';
import { createWordSet, stemWord } from '../../search/words';
import { QUESTION_PATTERN, SUGGESTION_PATTERN } from './intentPatterns';
import { compilePatterns } from './patterns';

const NAME_LOOKUP_PATTERN =
  /^(?:tell (?:me|us) (?:more )?about|what is|whats) (?:the )?(?<subject>\w+(?: \w+){0,3})$/;
const FOOD_CONCEPT_IDS = ['food', 'drinks'];
/** Asking for the best of these is about a destination, which the best book or song is not. */
const OUTING_CONCEPT_IDS = [
  ...FOOD_CONCEPT_IDS,
  'nightlife',
  'outdoors',
  'art',
  'sights',
  'market',
  'events',
  'view',
];

/** Verbs of a traveler's requests. They name no subject, so the vocabulary omits them. */
const TRAVEL_VERB_STEMS = createStemSet(`
  access arrive attend avoid beat book bring browse catch celebrate check cool discover enter
  entertain escape experience explore hang head hear hire hit join kill leave listen make meet
  offer open order pick reach relax rent reserve ride sample send serve sit skip spend stay stop
  stretch taste travel treat wait wander watch
`);
/** Qualifiers, companions and generic nouns, which fit a request for any subject. */
const MODIFIER_STEMS = createStemSet(`
  allowed amazing authentic awesome beautiful big close dad daughter easy excellent famous first
  fresh hour husband main mom mother mum partner plan problem quick real route safe selection
  small son special table ticket tip trip unique unusual week welcome wife
`);
const FIRST_PERSON_START_PATTERN = compilePatterns('^(?:i|id|im|we|wed|were|my|our)');
/** Captures the verb of a question about the user's own action. */
const ACTION_VERB_PATTERN =
  /^(?:how to|(?:how (?:do|can)|can|should) i|do i (?:need|have) to) (\w+)/;
const DETERMINER_START_PATTERN = compilePatterns('^(?:my|our|the|this)');
const STATEMENT_PATTERN = compilePatterns(
  '^(?:i|we|my|our|this|that|theres?), ^the .* (?:is|are|was|has)',
);

function createStemSet(spaceSeparatedWords: string): Set<string> {
  return new Set([...createWordSet(spaceSeparatedWords)].map(stemWord));
}

function hasAnyConcept({ conceptIds }: ConceptMatch, expectedIds: string[]): boolean {
  return [...conceptIds, ...conceptIds.flatMap(listAncestorIds)].some((id) =>
    expectedIds.includes(id),
  );
}

export function isAboutOuting(matches: ConceptMatch[]): boolean {
  return matches.some((match) => hasAnyConcept(match, OUTING_CONCEPT_IDS));
}

/** Dictionary words that neither the vocabulary nor the phrasing of a request accounts for. */
function listUnexplainedWords(text: string, matches: ConceptMatch[]): string[] {
  return listUnmatchedWords(text.split(' '), matches).filter(
    (word) =>
      isKnownWord(word) &&
      ![TRAVEL_VERB_STEMS, MODIFIER_STEMS].some((stems) => stems.has(stemWord(word))),
  );
}

/** In "the best flour for cookies", the subject comes first and the travel word only qualifies it. */
function startsWithOtherSubject(text: string, matches: ConceptMatch[]): boolean {
  const words = text.split(' ');
  const [firstUnexplainedWord] = listUnexplainedWords(text, matches);
  const wordIndex = words.indexOf(firstUnexplainedWord);
  const separators = words.slice(wordIndex + 1, matches[0].start).join(' ');
  // "Handmade tiles" and "a bowl of noodles" are about their last word.
  return wordIndex >= 0 && wordIndex < matches[0].start && !['', 'of'].includes(separators);
}

/** "How do I unclog a toilet" asks about an action that is not a traveler's. */
function hasOtherVerb(text: string, matches: ConceptMatch[]): boolean {
  const [, verb] = ACTION_VERB_PATTERN.exec(text) ?? [];
  return (
    listUnmatchedWords(text.split(' '), matches).includes(verb) &&
    !TRAVEL_VERB_STEMS.has(stemWord(verb))
  );
}

/** "My cake sank" reports on food and asks for none, whereas "my hair is too long" implies a need. */
export function isStatementAboutFood(text: string, matches: ConceptMatch[]): boolean {
  const subject = DETERMINER_START_PATTERN.test(text) && matches.find(({ start }) => start === 1);
  if (!subject || subject.isNeed || SUGGESTION_PATTERN.test(text)) return false;
  const isDiet = subject.conceptIds.some((id) => getConcept(id).isPreference);
  return STATEMENT_PATTERN.test(text) && hasAnyConcept(subject, FOOD_CONCEPT_IDS) && !isDiet;
}

/** Without a travel word, only a text that may name a place or a dish is worth a search. */
export function mayContainName(text: string): boolean {
  if (hasOtherVerb(text, [])) return false;
  const isFragment = !QUESTION_PATTERN.test(text) && !STATEMENT_PATTERN.test(text);
  return isFragment || SUGGESTION_PATTERN.test(text) || !text.split(' ').every(isKnownWord);
}

/** Whether `text` asks about a proper name and nothing else, as in "tell me about Belém Tower". */
export function isNameLookup(text: string): boolean {
  const subject = NAME_LOOKUP_PATTERN.exec(text)?.groups?.subject;
  return subject !== undefined && !subject.split(' ').every(isKnownWord);
}

/** Whether the travel words in `text` are incidental. `matches` must not be empty. */
export function hasOtherSubject(text: string, matches: ConceptMatch[]): boolean {
  if (hasOtherVerb(text, matches)) return true;
  const isSuggestionRequest = SUGGESTION_PATTERN.test(text);
  const isRequest = isSuggestionRequest || QUESTION_PATTERN.test(text);
  // A statement or a wish may give circumstances first: "we want to end the day with a cocktail".
  if (!isRequest || FIRST_PERSON_START_PATTERN.test(text)) return false;
  if (startsWithOtherSubject(text, matches)) return true;
  return !isSuggestionRequest && listUnexplainedWords(text, matches).length >= matches.length;
}
