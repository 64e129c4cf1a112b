import { listUnique, proposeItineraryContract, type Category, type Insight } from '@wayleaf/domain';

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
    const limit = Math.min(
      dayCount * STOPS_PER_DAY * CANDIDATES_PER_STOP,
      MAX_CANDIDATES_PER_CATEGORY,
    );
    const categories = listInsightCategories(listUnique(interests));
    const [{ composeCityGuide }, city, pages] = await Promise.all([
      import('../guides/composeGuide'),
      fetchCity(cityId),
      Promise.all(categories.map((category) => fetchTopInsights(cityId, category, limit))),
    ]);
    const candidates = pages.flat();
    const [insights, { sights }] = await Promise.all([
      takeUnblockedInsights(user.id, candidates, Math.max(1, candidates.length)),
      composeCityGuide(city),
    ]);
    return proposeStops({ insights, sights }, dayCount, interests);
  },
  { memory: '512MiB' },
);
