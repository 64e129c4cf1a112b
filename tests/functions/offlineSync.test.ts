import { getDocsFromServer } from 'firebase/firestore';

import { eraseUnavailableTrip } from '@/hooks/offline/eraseUnavailableTrip';
import { syncMirror } from '@/hooks/offline/syncMirror';
import { readTripPhotos } from '@/hooks/offline/syncTrips';
import { getMirror } from '@/services/common/mirror';
import { createQueryClient } from '@/services/common/queryClient';
import { createQueryKey } from '@/services/common/queryKeys';
import { getOfflineThumbnailPath } from '@/services/media/offlineThumbnails';
import { updatePhotoCaption } from '@/services/trips/photos';

import { removeDocument, writeDocument } from '../support/database';
import { seedInsight } from '../support/fixtures/insights';
import { seedPlan } from '../support/fixtures/plans';
import { seedTrip } from '../support/fixtures/trips';
import { createMediaClient } from '../support/mediaStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { waitUntil } from '../support/waitUntil';

jest.mock('@/hooks/common/useStoredValue', () => ({}));
jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, getDocsFromServer: jest.fn(firestore.getDocsFromServer) };
});

let context;
beforeEach(async () => {
  const storage = createMemoryStorage();
  context = {
    ...(await createMediaClient()),
    storage,
    mirror: getMirror(storage),
    queryClient: createQueryClient(storage),
    signal: new AbortController().signal,
  };
});
afterEach(() => context.queryClient.clear());

const readEntry = (resource, parameters) =>
  context.mirror.readData(createQueryKey(resource, parameters));
const findThumbnail = (mediaId) =>
  context.mediaDevice.findFile(getOfflineThumbnailPath(context.uid, mediaId));
const seedTripOfYear = (year, photoFields = [{}]) =>
  seedTrip(context.uid, { updatedAt: new Date(Date.UTC(year, 0)) }, photoFields);

test('reads only the newest trip when nothing has changed', async () => {
  const [, , { trip }] = await Promise.all([2020, 2021, 2022].map((year) => seedTripOfYear(year)));
  await syncMirror(context);
  getDocsFromServer.mockClear();

  await syncMirror(context);

  const snapshots = await Promise.all(getDocsFromServer.mock.results.map(({ value }) => value));
  expect(snapshots.flatMap(({ docs }) => docs.map(({ id }) => id))).toEqual([trip.id]);
});

test('mirrors a caption that was written after the last sync', async () => {
  const { trip, photos } = await seedTripOfYear(2020);
  await syncMirror(context);
  await updatePhotoCaption(context.backend, photos[0], 'Tram 28');

  await syncMirror(context);

  expect(await readTripPhotos(context, trip.id)).toMatchObject([{ caption: 'Tram 28' }]);
});

test('mirrors the public stats', async () => {
  await writeDocument(`users/${context.uid}/stats/public`, { tripCount: 3 });

  await syncMirror(context);

  const stats = await readEntry('stats', { userId: context.uid, audience: 'public' });
  expect(stats).toMatchObject({ tripCount: 3 });
});

test('removes the entries and thumbnails of a deleted trip', async () => {
  const mediaId = await context.uploadPhoto('private');
  const { trip } = await seedTripOfYear(2020, [{ mediaId }]);
  await syncMirror(context);
  expect(await findThumbnail(mediaId)).not.toBeNull();
  await Promise.all([removeDocument(`trips/${trip.id}`), seedTripOfYear(2021)]);

  await syncMirror(context);

  expect(JSON.stringify([...context.storage.rows])).not.toContain(trip.id);
  expect(await findThumbnail(mediaId)).toBeNull();
});

test("mirrors a plan's tip with its thumbnail", async () => {
  const mediaId = await context.uploadPhoto('public');
  const media = [{ mediaId, type: 'photo' }];
  const insight = await seedInsight(context.user, { media, createdAt: 0 });
  await seedPlan(context.uid, { startDate: '2099-01-01' }, [{ insightId: insight.id }]);

  await syncMirror(context);

  expect(await readEntry('insight', { tipId: insight.id })).toMatchObject({ id: insight.id });
  expect(await findThumbnail(mediaId)).not.toBeNull();
  await removeDocument(`insights/${insight.id}`);
});

test('erases a shared plan that is no longer shared with the user', async () => {
  const shareToken = 'a'.repeat(32);
  const planKey = createQueryKey('sharedPlan', { shareToken });
  await context.mirror.writeData(planKey, { status: 'available' }, '1');

  await syncMirror(context);

  expect(await context.mirror.readData(planKey)).toBeUndefined();
});

test("erases the photos of another user's trip once it is unavailable", async () => {
  const group = { ownerId: 'other', tripId: 'trip' };
  await context.mirror.writeData(createQueryKey('photos', group), ['photo'], '1');
  context.queryClient.getQueryCache().subscribe((event) => eraseUnavailableTrip(context, event));

  context.queryClient.setQueryData(createQueryKey('trip', { tripId: 'trip' }), null);

  await waitUntil(async () => expect(await readEntry('photos', group)).toBeUndefined());
});
