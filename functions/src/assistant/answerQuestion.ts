import {
  normalizePlaceName,
  SUGGESTED_QUESTIONS,
  toCitySummary,
  type AssistantTopic,
  type ChatQuestion,
  type ChatReply,
  type City,
} from '@wayleaf/domain';

import { composeCityGuide } from '../guides/composeGuide';
import type { InsightIndex } from '../search/insightIndex';
import { isCloseHit } from '../search/ranking';
import { parseSearchQuery } from '../search/searchQuery';
import { joinSentences, type Answer, type AnswerSources, type TakeVisible } from './answers/answer';
import { findCitations } from './answers/citations';
import { answerCurrency } from './answers/currencyAnswer';
import {
  answerCulture,
  answerElectricity,
  answerEmergency,
  answerEntry,
  answerTimeZone,
  answerTransport,
} from './answers/guideAnswers';
import { answerItinerary } from './answers/itineraryAnswer';
import { answerPhrase } from './answers/phraseAnswer';
import { answerRecommendation } from './answers/recommendationAnswer';
import { describeUnknownPlace } from './answers/unknownPlace';
import { resolveFollowUp } from './questions/followUps';
import { interpretQuestion, type Question } from './questions/interpretQuestion';

export type ReplyContent = Omit<ChatReply, keyof ChatQuestion> &
  Pick<ChatReply, 'text' | 'insightIds'> & { question: Question };

export interface Conversation {
  selectedCity: City;
  previousReply: ReplyContent | null;
  homeCountryCode: string;
  now: Date;
  createIndex: (cityId: string) => InsightIndex;
  takeVisible: TakeVisible;
}

type GuideTopic = Exclude<AssistantTopic, 'recommendation' | 'itinerary' | 'unsupported'>;

const GUIDE_ANSWERS: Record<GuideTopic, (sources: AnswerSources) => Answer> = {
  culture: answerCulture,
  currency: answerCurrency,
  transport: answerTransport,
  phrases: answerPhrase,
  entry: answerEntry,
  emergency: answerEmergency,
  electricity: answerElectricity,
  timeZone: answerTimeZone,
};
const OFFER_TEXT =
  'I can help with places to go, getting around, customs, money, phrases, entry rules, plugs, local time and emergency numbers.';
const SUGGESTION_COUNT = 3;
const GREETING_PATTERN = /^(hi|hello|hey|good (morning|afternoon|evening)|help)( there)?$/;
const THANKS_PATTERN =
  /^(ok |okay |great |perfect )?(thanks|thank you)( a lot| so much| very much)?$/;

async function answerFromGuide(topic: GuideTopic, sources: AnswerSources): Promise<Answer> {
  const { searchText, money } = sources.question;
  const answer = { citesGuide: true, ...GUIDE_ANSWERS[topic](sources) };
  const text = joinSentences([describeUnknownPlace(sources), answer.text]);
  const query = parseSearchQuery(searchText);
  const isSelfContained =
    topic === 'phrases' ||
    topic === 'timeZone' ||
    money.currencyCodes.length > 0 ||
    query.every(({ type }) => type === 'word');
  const hits = isSelfContained ? [] : await findCitations(query, sources);
  return { ...answer, text, insightIds: hits.filter(isCloseHit).map(({ item }) => item.id) };
}

function composeAnswer(sources: AnswerSources): Promise<Answer | null> | null {
  const { topic } = sources.question;
  if (topic === 'unsupported') return null;
  if (topic === 'recommendation') return answerRecommendation(sources);
  if (topic === 'itinerary') return answerItinerary(sources);
  return answerFromGuide(topic, sources);
}

function introduceOffer(topic: AssistantTopic, { question, guide }: AnswerSources): string {
  if (GREETING_PATTERN.test(question.correctedText)) return 'Hello!';
  if (THANKS_PATTERN.test(question.correctedText)) return "You're welcome!";
  if (topic === 'unsupported')
    return "I only know what is in the city guides and in travelers' insights, and that isn't there.";
  const extent = question.excludedIds.length > 0 ? 'nothing more' : 'nothing';
  return `I found ${extent} on that for ${guide.city.name}, in the guide or from travelers.`;
}

function composeEmptyAnswer(topic: AssistantTopic, sources: AnswerSources): Answer {
  const otherQuestions = SUGGESTED_QUESTIONS.filter(
    (suggestion) => !sources.question.correctedText.startsWith(normalizePlaceName(suggestion)),
  );
  return {
    text: `${introduceOffer(topic, sources)} ${OFFER_TEXT}`,
    suggestions: otherQuestions.slice(0, SUGGESTION_COUNT),
  };
}

/** Composes the reply to `text` from the guide and the insights alone. It writes nothing. */
export async function answerQuestion(
  text: string,
  conversation: Conversation,
): Promise<ReplyContent> {
  const { selectedCity, previousReply, homeCountryCode, now, createIndex, takeVisible } =
    conversation;
  const standalone = await interpretQuestion(text, selectedCity, homeCountryCode);
  const question = previousReply
    ? resolveFollowUp(standalone, previousReply.question, [
        ...previousReply.insightIds,
        ...previousReply.sights.map(({ id }) => id),
      ])
    : standalone;
  const city = question.destination?.city ?? selectedCity;
  const guide = await composeCityGuide(city);
  const sources = {
    question,
    guide,
    index: createIndex(city.id),
    takeVisible,
    homeCountryCode,
    now,
  };
  const answer = await composeAnswer(sources);
  const topic = !answer && question.isTentative ? 'unsupported' : question.topic;
  return {
    highlights: [],
    insightIds: [],
    sights: [],
    citesGuide: false,
    suggestions: [],
    itineraryDayCount: null,
    ...(answer ?? composeEmptyAnswer(topic, sources)),
    topic,
    city: toCitySummary(city),
    question: { ...question, topic },
  };
}
