import { hashKey, type QueryKey } from '@tanstack/react-query';
import {
  isUpcomingPlan,
  listUnique,
  toCalendarDate,
  type CitySummary,
  type Plan,
  type Trip,
} from '@wayleaf/domain';

import { getCityGuideQueryOptions } from '@/hooks/guides/useCityGuide';
import { SAVED_GUIDES_KEY } from '@/hooks/guides/useSavedGuides';
import { getStatsQueryOptions } from '@/hooks/stats/useStats';
import {
  OFFLINE_THUMBNAIL_MAX_COUNT,
  syncOfflineThumbnails,
} from '@/services/media/offlineThumbnails';

import { eraseRevokedPlans } from './eraseRevokedPlans';
import { assertNotAborted, getPeriodRevision, syncEntry, type SyncContext } from './syncContext';
import { syncPlan, syncPlanList, type SyncedPlan } from './syncPlans';
import { listTripEntryKeys, readTripPhotos, syncTrip, syncTripList } from './syncTrips';

const GUIDE_REFRESH_DAYS = 7;
/** The user's own data whose query key does not name the user. */
const OWN_RESOURCES = ['blockedUserIds', 'firstUnassignedPhoto'];

/** Upcoming plans come first, so that they are complete before anything else is fetched. */
async function syncPlans(
  context: SyncContext,
  plans: Plan[],
): Promise<Record<'upcomingPlans' | 'otherPlans', SyncedPlan[]>> {
  const today = toCalendarDate(new Date());
  const syncedTipIds = new Set<string>();

  async function syncGroup(isUpcoming: boolean): Promise<SyncedPlan[]> {
    const syncedPlans = [];
    for (const plan of plans.filter((plan) => isUpcomingPlan(plan, today) === isUpcoming)) {
      syncedPlans.push(await syncPlan(context, plan, { isUpcoming, syncedTipIds }));
    }
    return syncedPlans;
  }

  return { upcomingPlans: await syncGroup(true), otherPlans: await syncGroup(false) };
}

/** Mirrors the saved guides and those of the plans' cities. Returns their keys. */
async function syncGuides(context: SyncContext, plans: Plan[]): Promise<QueryKey[]> {
  const savedCities: CitySummary[] = JSON.parse(
    (await context.storage.getItem(SAVED_GUIDES_KEY)) ?? '[]',
  );
  const cityIds = listUnique(
    [...savedCities, ...plans.map(({ city }) => city)].map(({ id }) => id),
  );
  const guides = cityIds.map((cityId) => getCityGuideQueryOptions(context.backend, cityId));
  for (const guide of guides)
    await syncEntry(context, guide, getPeriodRevision(GUIDE_REFRESH_DAYS));
  return guides.map(({ queryKey }) => queryKey);
}

/** Share stats needs these. A trigger writes them after a trip's save, so every sync reads them. */
function syncPublicStats(context: SyncContext): Promise<void> {
  const stats = getStatsQueryOptions(context.backend, { userId: context.uid, audience: 'public' });
  return syncEntry(context, stats, String(Date.now()));
}

function evictOtherEntries({ mirror, uid }: SyncContext, syncedKeys: QueryKey[]): Promise<void> {
  const syncedHashes = new Set(syncedKeys.map(hashKey));
  return mirror.evictEntries((queryKey) => {
    const [resource, parameters] = queryKey as [string, object];
    const isOwn = OWN_RESOURCES.includes(resource) || Object.values(parameters).includes(uid);
    return isOwn || syncedHashes.has(hashKey(queryKey));
  });
}

async function listPhotoMediaIds(context: SyncContext, trips: Trip[]): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const trip of trips) {
    if (mediaIds.length >= OFFLINE_THUMBNAIL_MAX_COUNT) break;
    for (const photo of (await readTripPhotos(context, trip.id)) ?? [])
      mediaIds.push(photo.mediaId);
  }
  return mediaIds;
}

/**
 * Copies what has changed in the user's trips, plans and guides into the mirror. The profile and
 * its private stats need no step: the first screen keeps them mirrored. Rejects when the server is
 * unreachable, before anything is evicted.
 */
export async function syncMirror(context: SyncContext): Promise<void> {
  const [plans, trips] = [await syncPlanList(context), await syncTripList(context)];
  const { upcomingPlans, otherPlans } = await syncPlans(context, plans);
  for (const trip of trips) await syncTrip(context, trip);
  await syncPublicStats(context);
  const guideKeys = await syncGuides(context, plans);

  await evictOtherEntries(context, [
    ...trips.flatMap(({ id }) => listTripEntryKeys(context, id)),
    ...[...upcomingPlans, ...otherPlans].flatMap(({ entryKeys }) => entryKeys),
    ...guideKeys,
  ]);
  await eraseRevokedPlans(context);

  const mediaIdsByPriority = [
    ...upcomingPlans.flatMap(({ tipMediaIds }) => tipMediaIds),
    ...(context.avatarMediaId ? [context.avatarMediaId] : []),
    ...trips.flatMap(({ coverMediaId }) => coverMediaId ?? []),
    ...otherPlans.flatMap(({ tipMediaIds }) => tipMediaIds),
    ...(await listPhotoMediaIds(context, trips)),
  ];
  assertNotAborted(context);
  await syncOfflineThumbnails(context, mediaIdsByPriority);
}
