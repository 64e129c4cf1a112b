import {
  listUnique,
  proposeItineraryContract,
  type Category,
  type Insight,
  type ItineraryProposal,
} from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { firestore, toEntity } from '../common/firestore';
import { fetchCity } from '../geo/fetchCity';
import { takeUnblockedInsights } from '../search/blockedAuthors';
import { listInsightCategories, proposeStops, STOPS_PER_DAY } from './itineraryStops';

/** Allows for repeated places, low ratings and blocked authors. */
const CANDIDATES_PER_STOP = 2;
const MAX_CANDIDATES_PER_CATEGORY = 120;

async function fetchTopInsights(
  cityId: string,
  category: Category,
  limit: number,
): Promise<Insight[]> {
  const { docs } = await firestore
    .collection('insights')
    .where('status', '==', 'published')
    .where('cityId', '==', cityId)
    .where('category', '==', category)
    .orderBy('rankScore', 'desc')
    .limit(limit)
    .get();
  return docs.map((document) => toEntity<Insight>(document));
}

export const proposeItinerary = defineCallable(
  proposeItineraryContract,
  async ({ cityId, dayCount, interests }, user) => {
    const [{ composeCityGuide }, city] = await Promise.all([
      import('../guides/composeGuide'),
      fetchCity(cityId),
    ]);
    const { sights } = await composeCityGuide(city);
    const categories = listInsightCategories(listUnique(interests));
    const stopCount = dayCount * STOPS_PER_DAY;

    /** `needsMore` is true if insights fill less than every stop although a category has more. */
    async function proposeFromTop(
      limit: number,
    ): Promise<{ proposal: ItineraryProposal; needsMore: boolean }> {
      const pages = await Promise.all(
        categories.map((category) => fetchTopInsights(cityId, category, limit)),
      );
      const candidates = pages.flat();
      const insights = await takeUnblockedInsights(
        user.id,
        candidates,
        Math.max(1, candidates.length),
      );
      const proposal = proposeStops({ insights, sights }, dayCount, interests);
      const insightStops = proposal.stopsByDay.flat().filter(({ insightId }) => insightId);
      const hasFullPage = pages.some((page) => page.length === limit);
      return { proposal, needsMore: hasFullPage && insightStops.length < stopCount };
    }

    // The categories take turns, so each usually supplies an equal share of the stops.
    const maxLimit = Math.min(stopCount * CANDIDATES_PER_STOP, MAX_CANDIDATES_PER_CATEGORY);
    const shareLimit = Math.ceil((stopCount * CANDIDATES_PER_STOP) / categories.length);
    const { proposal, needsMore } = await proposeFromTop(Math.min(shareLimit, maxLimit));
    return needsMore && shareLimit < maxLimit
      ? (await proposeFromTop(maxLimit)).proposal
      : proposal;
  },
  { memory: '512MiB' },
);
