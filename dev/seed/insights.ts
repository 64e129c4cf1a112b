import {
  computeRankScore,
  isTripPublic,
  toCitySummary,
  type CitySummary,
  type Trip,
} from '@wayleaf/domain';
import { subHours } from 'date-fns/subHours';

import { firestore } from '../../functions/src/common/firestore';
import { buildSearchFields } from '../../functions/src/search/searchFields';
import { resolveCity } from './cities';
import { CITY_INSIGHTS } from './content/insights';
import type { SeedInsight } from './content/types';
import { createRandom } from './illustrations/random';
import { deriveMediaId, uploadInsightMedia } from './media';
import { getTravelerSummary } from './travelers';

/** Newest first. They open the feed with a mix of cities, categories and media types. */
const NEWEST_INSIGHT_IDS = [
  'insight-1',
  'insight-23',
  'insight-2',
  'insight-40',
  'insight-4',
  'insight-48',
  'insight-63',
  'insight-24',
  'insight-56',
  'insight-33',
];
const NEWEST_INTERVAL_HOURS = 5;
const MAX_AGE_HOURS = 45 * 24;

function getAgeHours(insightId: string): number {
  const index = NEWEST_INSIGHT_IDS.indexOf(insightId);
  if (index >= 0) return (index + 1) * NEWEST_INTERVAL_HOURS;
  const minAgeHours = (NEWEST_INSIGHT_IDS.length + 1) * NEWEST_INTERVAL_HOURS;
  return createRandom(insightId).getNumber(minAgeHours, MAX_AGE_HOURS);
}

function findVisitedMonth(authorId: string, cityId: string, trips: Trip[]): string | null {
  const visit = trips.find(
    (trip) => trip.ownerId === authorId && isTripPublic(trip) && trip.cityIds.includes(cityId),
  );
  return visit?.startDate.slice(0, 7) ?? null;
}

async function seedInsight(
  source: SeedInsight,
  city: CitySummary,
  trips: Trip[],
  now: Date,
): Promise<void> {
  const { id, authorId, place, category, title, body, rating, fileNames } = source;
  const media = await Promise.all(
    fileNames.map((fileName) =>
      uploadInsightMedia(deriveMediaId('public', authorId, `${id}/${fileName}`), fileName),
    ),
  );
  const reference = firestore.doc(`insights/${id}`);
  // Saves and reports outlive a second run, so the fields that follow from them are kept.
  const { saveCount = 0, status = 'published' } = (await reference.get()).data() ?? {};
  const createdAt = subHours(now, getAgeHours(id));
  const searchableFields = { title, body, placeName: place.name, category, city };
  await reference.set(
    {
      ...searchableFields,
      ...buildSearchFields(searchableFields),
      authorId,
      author: getTravelerSummary(authorId),
      cityId: city.id,
      lat: place.lat,
      lng: place.lng,
      rating,
      media,
      mediaIds: media.map(({ mediaId }) => mediaId),
      visitedMonth: findVisitedMonth(authorId, city.id, trips),
      status,
      saveCount,
      rankScore: computeRankScore(createdAt.getTime(), saveCount),
      createdAt,
    },
    { merge: true },
  );
}

export async function seedInsights(trips: Trip[], now: Date): Promise<void> {
  for (const cityInsights of CITY_INSIGHTS) {
    const city = toCitySummary(await resolveCity(cityInsights));
    await Promise.all(
      cityInsights.insights.map((insight) => seedInsight(insight, city, trips, now)),
    );
  }
}
