import type { CitySummary } from '@wayleaf/domain';
import { subHours } from 'date-fns/subHours';

import { firestore } from '../../functions/src/common/firestore';
import { buildInsightDocument } from '../../functions/src/compose/insightDocument';
import { findVisit } from '../../functions/src/compose/visits';
import { updateSearchEntry } from '../../functions/src/search/searchEntries';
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

async function seedInsight(source: SeedInsight, city: CitySummary, now: Date): Promise<void> {
  const { id, authorId, place, category, title, body, rating, fileNames } = source;
  const media = await Promise.all(
    fileNames.map((fileName) =>
      uploadInsightMedia(deriveMediaId('public', authorId, `${id}/${fileName}`), fileName),
    ),
  );
  const reference = firestore.doc(`insights/${id}`);
  // Saves and reports outlive a second run, so the fields that follow from them are kept.
  const { saveCount = 0, status = 'published' } = (await reference.get()).data() ?? {};
  const visit = await firestore.runTransaction(
    (transaction) => findVisit(transaction, authorId, city.id),
    { readOnly: true },
  );
  const document = buildInsightDocument({
    ...visit,
    author: getTravelerSummary(authorId),
    city,
    placeName: place.name,
    lat: place.lat,
    lng: place.lng,
    category,
    title,
    body,
    rating,
    media,
    status,
    saveCount,
    createdAt: subHours(now, getAgeHours(id)).getTime(),
  });
  await reference.set(document, { mergeFields: Object.keys(document) });
  await updateSearchEntry(id);
}

/** Runs after the trips are stored, because they confirm each author's visits. */
export async function seedInsights(now: Date): Promise<void> {
  for (const cityInsights of CITY_INSIGHTS) {
    const city = await resolveCity(cityInsights);
    await Promise.all(cityInsights.insights.map((insight) => seedInsight(insight, city, now)));
  }
}
