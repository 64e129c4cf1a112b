import {
  ASSISTANT_MAX_CITATIONS,
  CATEGORIES,
  DEFAULT_ITINERARY_DAY_COUNT,
  formatQuantity,
  PLAN_MAX_DAYS,
  type ProposedStop,
} from '@wayleaf/domain';

import { proposeStops, STOPS_PER_DAY } from '../itineraryStops';
import { findAmount } from '../questions/money';
import { joinNames, type Answer, type AnswerSources } from './answer';

const HOURS_PER_DAY = 24;
const DAYS_BY_UNIT: Record<string, number> = {
  hour: 1 / HOURS_PER_DAY,
  day: 1,
  night: 1,
  weekend: 2,
  week: 7,
};

function findDayCount(text: string): number {
  const [, quantity = '', unit] =
    /(\w+ )?(?:full )?\b(hour|day|night|weekend|week)s?\b/.exec(text) ?? [];
  if (!unit) return DEFAULT_ITINERARY_DAY_COUNT;
  return Math.min(PLAN_MAX_DAYS, Math.ceil((findAmount(quantity) ?? 1) * DAYS_BY_UNIT[unit]));
}

const describeStop = ({ placeName, insightId }: ProposedStop): string =>
  insightId ? placeName : `${placeName} (from the guide)`;

/** Null when the city has no insight or sight to visit. */
export async function answerItinerary({
  question,
  guide,
  index,
  takeVisible,
}: AnswerSources): Promise<Answer | null> {
  const dayCount = findDayCount(question.correctedText);
  const limit = 2 * dayCount * STOPS_PER_DAY;
  const insights = await takeVisible(await index.fetchTopInsights(limit), limit);
  const { stopsByDay, hasRunOut } = proposeStops(
    { insights, sights: guide.sights },
    dayCount,
    CATEGORIES,
  );
  const stops = stopsByDay.flat();
  if (stops.length === 0) return null;

  const dayLines = stopsByDay.flatMap((dayStops, dayIndex) =>
    dayStops.length > 0 ? `Day ${dayIndex + 1}: ${joinNames(dayStops.map(describeStop))}.` : [],
  );
  const paragraphs = [
    `Here is a route for ${formatQuantity(dayCount, 'day')} in ${guide.city.name}.`,
    ...dayLines,
    hasRunOut &&
      `I ran out of places after ${formatQuantity(stops.length, 'stop')}, so there is room for your own.`,
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    highlights: stopsByDay.map((_, dayIndex) => `Day ${dayIndex + 1}:`),
    insightIds: stops.flatMap(({ insightId }) => insightId ?? []).slice(0, ASSISTANT_MAX_CITATIONS),
    itineraryDayCount: dayCount,
  };
}
