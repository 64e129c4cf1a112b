import {
  buildItinerary,
  groupBy,
  normalizePlaceName,
  toInsightPlace,
  toSightPlace,
  type Category,
  type Insight,
  type ItineraryProposal,
  type ProposedStop,
  type Sight,
} from '@wayleaf/domain';

/** Below the limit of 6, which leaves time at each stop and room for the user's own. */
export const STOPS_PER_DAY = 4;
const MIN_STOP_RATING = 3;

/** Takes one of each category in turn, so that a popular category does not fill every day. */
function interleaveCategories(stops: ProposedStop[]): ProposedStop[] {
  return [...groupBy(stops, ({ category }) => category).values()]
    .flatMap((group) => group.map((stop, round) => ({ stop, round })))
    .sort((first, second) => first.round - second.round)
    .map(({ stop }) => stop);
}

/** An insight in the category `other` is often a practical tip, which is not a stop. */
export function listInsightCategories(interests: readonly Category[]): Category[] {
  return interests.filter((category) => category !== 'other');
}

/** Fills the days with `insights`, best first, and then with `sights`. Each place appears once. */
export function proposeStops(
  { insights, sights }: { insights: Insight[]; sights: Sight[] },
  dayCount: number,
  interests: readonly Category[],
): ItineraryProposal {
  const insightStops = insights
    .filter(({ category }) => listInsightCategories(interests).includes(category))
    .filter(({ rating }) => (rating ?? MIN_STOP_RATING) >= MIN_STOP_RATING)
    .map((insight) => ({ ...toInsightPlace(insight), id: insight.id, summary: insight.title }));
  const sightStops = sights
    .filter(({ category }) => interests.includes(category))
    .map((sight) => ({ ...toSightPlace(sight), id: sight.id, summary: sight.description }));
  const stopsByPlace = groupBy([insightStops, sightStops].flatMap(interleaveCategories), (stop) =>
    normalizePlaceName(stop.placeName),
  );
  const targetCount = dayCount * STOPS_PER_DAY;
  const stops = [...stopsByPlace.values()].map(([stop]) => stop).slice(0, targetCount);
  return {
    stopsByDay: buildItinerary(stops, dayCount).stopsByDay,
    hasRunOut: stops.length < targetCount,
  };
}
