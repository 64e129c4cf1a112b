import { listUnique } from '@wayleaf/domain';

import { matchConcepts } from '../../search/conceptMatches';
import { getConcept } from '../../search/vocabulary';
import { isContentWord } from '../../search/words';
import type { Question } from './interpretQuestion';
import type { MoneyRequest } from './money';
import { compilePatterns } from './patterns';

const FOLLOW_UP_PATTERN = compilePatterns(`
  ^(?:ok |okay |thanks |great )?(?:and|also|or|then|but|what about|how about|what if|same), ^(?:in|for|to|into|with)(?: \\w+){1,3}$,
  ^(?:anything|something|somewhere) \\w+er$, instead$`);
const MORE_PATTERN = compilePatterns(`
  (?:anything|something|what|where|anywhere|somewhere) else$, ^(?:and |any |show me |give me |tell me )?(?:some )?(?:more|others?|another)(?: one| ones| options| ideas| places| please)?$`);
const DAY_COUNT_PATTERN = compilePatterns(
  '^(?:(?:and|or|make|it|that|what|how|about|for|in|just|only) )*\\w+ (?:days?|week)(?: instead)?$',
);

function listPreferenceIds({ correctedText, preferenceIds }: Question): string[] {
  const conceptIds = matchConcepts(correctedText.split(' '), 'question').flatMap(
    (match) => match.conceptIds,
  );
  return listUnique([...preferenceIds, ...conceptIds.filter((id) => getConcept(id).isPreference)]);
}

function mergeMoneyRequests(previous: MoneyRequest, next: MoneyRequest): MoneyRequest {
  if (next.currencyCodes.length > 1) return next;
  // "And 20 pounds?" replaces the source currency; "and in pounds?" replaces the target.
  const currencyCodes =
    next.amount === null
      ? [...previous.currencyCodes.slice(0, 1), ...next.currencyCodes]
      : [...next.currencyCodes, ...previous.currencyCodes.slice(next.currencyCodes.length)];
  return { amount: next.amount ?? previous.amount, currencyCodes: listUnique(currencyCodes) };
}

/** Completes `next` from `previous`, whose reply cited `citedIds`, if it reads as a follow-up. */
export function resolveFollowUp(next: Question, previous: Question, citedIds: string[]): Question {
  const { correctedText, money, phrase } = next;
  if (previous.topic === 'unsupported') return next;
  if (MORE_PATTERN.test(correctedText) && !next.destination) {
    return { ...previous, excludedIds: [...previous.excludedIds, ...citedIds] };
  }
  const destination = next.destination ?? previous.destination;
  if (previous.topic === 'itinerary' && DAY_COUNT_PATTERN.test(correctedText)) {
    return { ...next, topic: 'itinerary', isTentative: false, destination };
  }
  const hasSubject = correctedText.split(' ').some((word) => word !== '' && isContentWord(word));
  const isFollowUp = FOLLOW_UP_PATTERN.test(correctedText) || (!hasSubject && next.isTentative);
  if (!isFollowUp)
    return /(?<!is |are )\bthere\b/.test(correctedText) ? { ...next, destination } : next;

  if (previous.topic === 'currency' && (money.amount !== null || money.currencyCodes.length > 0)) {
    return { ...previous, destination, money: mergeMoneyRequests(previous.money, money) };
  }
  const isPhraseFollowUp = phrase.english || (phrase.languageName && !phrase.isUnknownPhrase);
  if (previous.topic === 'phrases' && isPhraseFollowUp) {
    const languageName = phrase.languageName ?? previous.phrase.languageName;
    return {
      ...previous,
      destination,
      phrase: { ...(phrase.english ? phrase : previous.phrase), languageName },
    };
  }
  if (!hasSubject && next.destination) {
    return {
      ...previous,
      destination,
      money: { ...previous.money, currencyCodes: previous.money.currencyCodes.slice(0, 1) },
      phrase: { ...previous.phrase, languageName: null },
      excludedIds: [],
    };
  }
  if (next.topic !== 'recommendation' || previous.topic !== 'recommendation')
    return { ...next, destination };
  // "Anything cheaper?" narrows the earlier request; "and for dinner?" keeps only its preferences.
  const matches = matchConcepts(correctedText.split(' '), 'question');
  const isNarrowing =
    matches.length > 0 &&
    matches.every(({ conceptIds }) => conceptIds.every((id) => getConcept(id).isPreference));
  if (!isNarrowing) return { ...next, destination, preferenceIds: listPreferenceIds(previous) };
  return {
    ...previous,
    destination,
    searchText: `${next.searchText} ${previous.searchText}`,
    correctedText: `${correctedText} ${previous.correctedText}`,
  };
}
