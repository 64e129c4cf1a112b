import { isDeepStrictEqual } from 'node:util';

import { FEED_TRIP_RATE_LIMIT, type FeedContentType } from '@wayleaf/domain';
import type { Timestamp } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';

import { enforceRateLimit } from '../common/rateLimit';
import type { DocumentChange } from '../common/snapshots';
import { FAN_OUT_TRIGGER_OPTIONS } from '../common/triggerOptions';
import { addToFollowerFeeds, getPublisherId, removeFromFollowerFeeds } from './feedEntries';
import { listCityIds, updateCitiesForAllFollowers } from './followeeCities';

/** A trip is new to followers when it turns public. Restored content keeps its original date. */
function getPublicationTime({ before, after }: DocumentChange): Timestamp {
  const wasPrivate = before.get('visibility') === 'private';
  return wasPrivate && after.updateTime ? after.updateTime : after.get('createdAt');
}

/** The app writes trips directly, so no callable limits them as `publishInsight` limits insights. */
async function isWithinTripLimit(ownerId: string): Promise<boolean> {
  try {
    await enforceRateLimit(ownerId, 'publishTrip', FEED_TRIP_RATE_LIMIT);
    return true;
  } catch (error) {
    if (error instanceof HttpsError && error.code === 'resource-exhausted') return false;
    throw error;
  }
}

export async function updateFeeds(
  contentType: FeedContentType,
  change: DocumentChange,
): Promise<void> {
  const previousPublisherId = getPublisherId(contentType, change.before);
  const publisherId = getPublisherId(contentType, change.after);
  if (publisherId === previousPublisherId) return;
  const content = { contentType, contentId: change.after.id };
  if (previousPublisherId) {
    await removeFromFollowerFeeds({ ...content, followeeId: previousPublisherId });
  }
  if (publisherId && (contentType === 'insight' || (await isWithinTripLimit(publisherId)))) {
    await addToFollowerFeeds({ ...content, followeeId: publisherId }, getPublicationTime(change));
  }
}

export const updateFolloweeCitiesOnStatsWrite = onDocumentWritten(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'users/{uid}/stats/public' },
  async ({ data, params }) => {
    if (!data || isDeepStrictEqual(listCityIds(data.before), listCityIds(data.after))) return;
    await updateCitiesForAllFollowers(params.uid);
  },
);
