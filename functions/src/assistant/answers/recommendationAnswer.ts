import { ASSISTANT_MAX_CITATIONS, listUnique, type Insight, type Sight } from '@wayleaf/domain';

import { listUnmatchedWords, matchConcepts } from '../../search/conceptMatches';
import { isCloseHit, isDirectHit, rankCollection, type SearchHit } from '../../search/ranking';
import { parseSearchQuery, type SearchQuery } from '../../search/searchQuery';
import { compilePatterns } from '../questions/patterns';
import { OPEN_REQUEST_PATTERN } from '../questions/intentPatterns';
import {
  joinNames,
  joinSentences,
  splitSentences,
  type Answer,
  type AnswerSources,
} from './answer';
import { findCitations, selectCitations } from './citations';
import { selectSentences } from './guideAnswers';

const MAX_QUOTE_LENGTH = 180;
const MAX_POOR_RATING = 2;
const TOP_INSIGHT_LIMIT = 20;
const OPEN_CONCEPT_IDS = ['sights', 'touristy', 'performance'];
const OPEN_WORD_PATTERN = compilePatterns(`
  activit\\w+, tips?, bored, explore, travel\\w*, trip, vacation\\w*, destinations?, experiences?, stuff, exciting, main, miss, seeing, check, offer, next, spend, head`);
const NEIGHBOURHOOD_PATTERN = compilePatterns(
  'neighbou?rhoods?, districts?, areas? (?:\\w+ ){0,3}stay, where (?:\\w+ ){0,2}stay',
);

/** Whether the text asks what there is to do, and for nothing in particular. */
function isOpenRequest(text: string): boolean {
  const words = text.split(' ');
  const matches = matchConcepts(words, 'question');
  return (
    OPEN_REQUEST_PATTERN.test(text) &&
    matches.every(({ conceptIds }) => conceptIds.every((id) => OPEN_CONCEPT_IDS.includes(id))) &&
    listUnmatchedWords(words, matches).every((word) => OPEN_WORD_PATTERN.test(word))
  );
}

async function findTopCitations(sources: AnswerSources): Promise<SearchHit<Insight>[]> {
  const insights = await sources.index.fetchTopInsights(TOP_INSIGHT_LIMIT);
  const hits = insights
    .filter(
      ({ category, rating }) => category !== 'other' && (rating ?? Infinity) > MAX_POOR_RATING,
    )
    .map((item) => ({ item, score: 0, coverage: 1 }));
  return selectCitations(hits, sources);
}

/** Without a `query`, every sight matches, in the guide's order. */
function findSights(query: SearchQuery | null, sights: Sight[]): SearchHit<Sight>[] {
  if (!query) return sights.map((item) => ({ item, score: 0, coverage: 1 }));
  const items = sights.map((sight) => ({
    sight,
    title: '',
    placeName: sight.name,
    body: sight.description,
    category: sight.category,
  }));
  // A sight that is only free or quiet is no answer to "a cheap dinner".
  const subjectClauses = query.filter(({ type }) => type === 'concept');
  const candidates =
    subjectClauses.length > 0
      ? items.filter((item) => rankCollection(subjectClauses, [item]).length > 0)
      : items;
  return rankCollection(query, items)
    .filter(({ item }) => candidates.includes(item))
    .map((hit) => ({ ...hit, item: hit.item.sight }));
}

/** Close sights fill the room that direct insights leave; the others are a last resort. */
function selectSights(
  sightHits: SearchHit<Sight>[],
  insightHits: SearchHit<Insight>[],
): SearchHit<Sight>[] {
  const closeHits = sightHits.filter(isCloseHit);
  const usedCount = insightHits.some(isDirectHit) ? insightHits.length : 0;
  const candidates = closeHits.length > 0 || insightHits.length > 0 ? closeHits : sightHits;
  return candidates.slice(0, ASSISTANT_MAX_CITATIONS - usedCount);
}

function describeInsights(insights: Insight[], searchText: string): string {
  const [{ placeName, body, rating }] = insights;
  const [sentence = splitSentences(body)[0]] = selectSentences(searchText, [body]);
  const quote =
    sentence.length > MAX_QUOTE_LENGTH
      ? `${[...sentence]
          .slice(0, MAX_QUOTE_LENGTH)
          .join('')
          .replace(/\s+\S*$/, '')}…`
      : sentence;
  const isPoor = rating !== null && rating <= MAX_POOR_RATING;
  const otherNames = listUnique(insights.map((insight) => insight.placeName)).slice(1);
  return joinSentences([
    `Of ${placeName}, a traveler${isPoor ? ` who rated it ${rating} out of 5` : ''} writes: “${quote}”`,
    otherNames.length > 0 && `See also ${joinNames(otherNames)}.`,
  ]);
}

function describeSights(hits: SearchHit<Sight>[]): string {
  const names = joinNames(hits.map(({ item }) => item.name));
  return isCloseHit(hits[0])
    ? `From the Wayleaf guide: ${names}.`
    : `The closest in the Wayleaf guide: ${names}.`;
}

function introduceInsights(hits: SearchHit<Insight>[], cityName: string): string {
  if (!isDirectHit(hits[0])) return `I found no exact match in ${cityName}, but this comes close.`;
  const directCount = hits.filter(isDirectHit).length;
  return `I found ${['one tip', 'two tips', 'three tips'][directCount - 1]} for ${cityName}.`;
}

/** Null when neither the insights nor the guide has anything relevant. */
export async function answerRecommendation(sources: AnswerSources): Promise<Answer | null> {
  const { question, guide } = sources;
  const query = parseSearchQuery(question.searchText, question.preferenceIds);
  const isOpen = isOpenRequest(question.correctedText);
  const hits = isOpen ? await findTopCitations(sources) : await findCitations(query, sources);
  const insights = hits.map(({ item }) => item);
  const unseenSights = guide.sights.filter(
    ({ id, name }) =>
      !question.excludedIds.includes(id) && !insights.some(({ placeName }) => placeName === name),
  );
  const sightHits = selectSights(findSights(isOpen ? null : query, unseenSights), hits);
  const sights = sightHits.map(({ item }) => item);
  const neighbourhoods =
    NEIGHBOURHOOD_PATTERN.test(question.correctedText) && guide.cityNotes?.neighbourhoods;
  // One shared ordinary word, as in "roll a die" and "chorizo rolls", is no evidence of a request.
  const isConvincingHit = query.every(({ type }) => type === 'word') ? isCloseHit : isDirectHit;
  const hasAnswer = question.isTentative
    ? hits.some(isConvincingHit) || sightHits.some(isCloseHit)
    : hits.length + sights.length > 0;
  if (!hasAnswer && !neighbourhoods) return null;

  const paragraphs = [
    neighbourhoods && `From the Wayleaf guide: ${neighbourhoods}`,
    hits.length > 0
      ? `${introduceInsights(hits, guide.city.name)} ${describeInsights(insights, question.searchText)}`
      : !neighbourhoods &&
        `I found no ${question.excludedIds.length > 0 ? 'more ' : ''}traveler tips for that in ${guide.city.name}.`,
    sights.length > 0 && describeSights(sightHits),
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    highlights: [...insights.map(({ placeName }) => placeName), ...sights.map(({ name }) => name)],
    insightIds: insights.map(({ id }) => id),
    sights,
    citesGuide: Boolean(neighbourhoods),
  };
}
