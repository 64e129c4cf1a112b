import { fetchAllPhotos } from '@/services/trips/photos';
import { createManualTrip, deleteTrip, fetchTrip } from '@/services/trips/trips';
import {
  deletePhotos,
  movePhotos,
  relocatePhotos,
  saveTripsAndPhotos,
} from '@/services/trips/tripWrites';

import { firestore } from '../../functions/src/common/firestore';
import { recomputeStats } from '../../functions/src/stats/recomputeStats';
import { unassignTripPhotos } from '../../functions/src/trips/unassignPhotosOnTripDelete';
import { createTestBackend } from '../support/backend';
import { createTestId, readDocument, removeDocument, writeDocument } from '../support/database';
import { LISBON, PORTO, ROME } from '../support/fixtures/cities';
import { buildPhoto, seedTrip } from '../support/fixtures/trips';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const LISBON_PHOTO = { city: LISBON, localDateTime: '2026-05-01T09:00:00' };
const PORTO_PHOTO = { city: PORTO, localDateTime: '2026-05-03T09:00:00' };
const ROME_PHOTO = { city: ROME, localDateTime: '2026-05-10T09:00:00' };

let user;
beforeEach(async () => {
  user = await createTestUser();
});

const getStatsSnapshot = (audience) => firestore.doc(`users/${user.id}/stats/${audience}`).get();
const readTotals = async (audience) => (await getStatsSnapshot(audience)).get('totals');

describe('stats', () => {
  test('count private and hidden trips for the owner only', async () => {
    await seedTrip(user.id, { visibility: 'public' });
    await seedTrip(user.id, { cities: [ROME] });
    await seedTrip(user.id, { cities: [PORTO], visibility: 'public', moderationStatus: 'hidden' });
    await recomputeStats(user.id);
    expect(await readTotals('private')).toMatchObject({ tripCount: 3, cityCount: 3 });
    expect((await getStatsSnapshot('public')).data()).toMatchObject({
      totals: { tripCount: 1 },
      countries: [{ countryCode: 'PT' }],
      cities: [{ name: 'Lisbon' }],
    });
  });

  test('leave the public document unwritten when a private trip is added', async () => {
    await seedTrip(user.id, { visibility: 'public' });
    await recomputeStats(user.id);
    const { updateTime } = await getStatsSnapshot('public');
    await seedTrip(user.id, { cities: [ROME] });
    await recomputeStats(user.id);
    expect((await getStatsSnapshot('public')).updateTime).toEqual(updateTime);
  });

  test('are right after repeated, reordered and concurrent events', async () => {
    const { trip } = await seedTrip(user.id, { visibility: 'public' });
    const reference = firestore.doc(`trips/${trip.id}`);
    const first = await reference.update({ photoCount: 1 });
    await recomputeStats(user.id, first.writeTime);
    const second = await reference.update({ photoCount: 2 });
    const events = [second, first, second];
    await Promise.all(events.map(({ writeTime }) => recomputeStats(user.id, writeTime)));
    expect(await readTotals('public')).toMatchObject({ tripCount: 1, photoCount: 2 });
  });

  test('drop a trip from the public document when it turns private', async () => {
    const { trip } = await seedTrip(user.id, { visibility: 'public' });
    await recomputeStats(user.id);
    await writeDocument(`trips/${trip.id}`, { visibility: 'private' });
    await waitUntil(async () =>
      expect(await readTotals('public')).toMatchObject({ tripCount: 0, cityCount: 0 }),
    );
  });

  test('ignore a malformed city', async () => {
    const { trip } = await seedTrip(user.id);
    await writeDocument(`trips/${trip.id}`, { cities: [LISBON, null, { id: 7 }] });
    await recomputeStats(user.id);
    expect(await readTotals('private')).toMatchObject({ cityCount: 1, distanceKm: 0 });
  });

  test('are not written for a deleted account', async () => {
    await writeDocument(`users/${user.id}`, { status: 'deleted' });
    await seedTrip(user.id);
    await recomputeStats(user.id);
    expect((await getStatsSnapshot('private')).exists).toBe(false);
  });
});

describe('editing photos', () => {
  let backend;
  beforeEach(async () => {
    backend = await createTestBackend(user);
  });

  test('saves an addition once when the save is repeated', async () => {
    const { trip } = await seedTrip(user.id, {}, [LISBON_PHOTO]);
    const photos = [buildPhoto(user.id, { ...PORTO_PHOTO, tripId: trip.id })];
    await saveTripsAndPhotos(backend, { newTrips: [], photos });
    await saveTripsAndPhotos(backend, { newTrips: [], photos });
    expect(await fetchTrip(backend, trip.id)).toMatchObject({
      endDate: '2026-05-03',
      cities: [LISBON, PORTO],
      photoCount: 2,
    });
  });

  test('saves a new trip with 200 photos in one batch', async () => {
    const trip = { id: createTestId(), ownerId: user.id, title: 'Rome', visibility: 'private' };
    const photos = Array.from({ length: 200 }, () => buildPhoto(user.id, { tripId: trip.id }));
    await saveTripsAndPhotos(backend, { newTrips: [trip], photos });
    expect(await fetchTrip(backend, trip.id)).toMatchObject({ photoCount: 200 });
  });

  test('updates both trips when a photo moves', async () => {
    const source = await seedTrip(user.id, {}, [LISBON_PHOTO, PORTO_PHOTO]);
    const target = await seedTrip(user.id, {}, [ROME_PHOTO]);
    await movePhotos(backend, [source.photos[1]], target.trip.id);
    expect(await fetchTrip(backend, source.trip.id)).toMatchObject({ cities: [LISBON] });
    expect(await fetchTrip(backend, target.trip.id)).toMatchObject({ cities: [PORTO, ROME] });
  });

  test('puts an unassigned photo into a trip', async () => {
    const { trip } = await seedTrip(user.id, {}, [LISBON_PHOTO]);
    const photos = [buildPhoto(user.id, PORTO_PHOTO)];
    await saveTripsAndPhotos(backend, { newTrips: [], photos });
    await movePhotos(backend, photos, trip.id);
    expect(await fetchTrip(backend, trip.id)).toMatchObject({ cities: [LISBON, PORTO] });
  });

  test('does not delete a photo that has moved since it was selected', async () => {
    const { photos } = await seedTrip(user.id, {}, [LISBON_PHOTO]);
    const target = await seedTrip(user.id, {}, [ROME_PHOTO]);
    await movePhotos(backend, photos, target.trip.id);
    await deletePhotos(backend, photos);
    expect((await readDocument(`photos/${photos[0].id}`)).tripId).toBe(target.trip.id);
  });

  test('updates the countries when a photo is relocated', async () => {
    const { trip, photos } = await seedTrip(user.id, {}, [LISBON_PHOTO, PORTO_PHOTO]);
    await relocatePhotos(backend, [photos[1]], ROME);
    expect((await fetchTrip(backend, trip.id)).countryCodes).toEqual(['PT', 'IT']);
  });

  test('counts right when two devices delete photos at once', async () => {
    const { trip, photos } = await seedTrip(user.id, {}, [LISBON_PHOTO, PORTO_PHOTO, ROME_PHOTO]);
    const secondBackend = await createTestBackend(user);
    await Promise.all([
      deletePhotos(backend, [photos[0]]),
      deletePhotos(secondBackend, [photos[1]]),
    ]);
    expect(await readDocument(`trips/${trip.id}`)).toMatchObject({ photoCount: 1, cities: [ROME] });
  });

  test("keeps a manual trip's route when photos come and go", async () => {
    const manualRoute = { startDate: '2026-04-01', endDate: '2026-04-02', cities: [ROME] };
    const trip = { id: createTestId(), ownerId: user.id, title: 'Rome', visibility: 'private' };
    await createManualTrip(backend, { ...trip, manualRoute });
    const photos = [buildPhoto(user.id, { tripId: trip.id })];
    await saveTripsAndPhotos(backend, { newTrips: [], photos });
    await deletePhotos(backend, photos);
    expect(await fetchTrip(backend, trip.id)).toMatchObject(manualRoute);
  });
});

describe('a large trip', () => {
  async function seedLargeTrip(photoCount) {
    const { trip } = await seedTrip(user.id, { photoCount });
    const batch = firestore.batch();
    for (let index = 0; index < photoCount; index++) {
      const photo = { ownerId: user.id, tripId: trip.id, takenAt: index };
      batch.set(firestore.collection('photos').doc(), photo);
    }
    await batch.commit();
    return trip;
  }

  test('deleting a trip unassigns more photos than one transaction holds', async () => {
    const trip = await seedLargeTrip(450);
    const backend = await createTestBackend(user);
    await deleteTrip(backend, trip.id);
    const remaining = firestore.collection('photos').where('tripId', '==', trip.id).count();
    await waitUntil(async () => expect((await remaining.get()).data().count).toBe(0));
    expect(await fetchAllPhotos(backend, { ownerId: user.id, tripId: null })).toHaveLength(450);
  });
});

describe('a late deletion event', () => {
  test('leaves the photos of a trip that the owner saved again', async () => {
    const { trip, photos } = await seedTrip(user.id, {}, [LISBON_PHOTO]);
    await unassignTripPhotos(user.id, trip.id);
    expect((await readDocument(`photos/${photos[0].id}`)).tripId).toBe(trip.id);
  });

  test('unassigns the photos when another user has reused the id', async () => {
    const { trip, photos } = await seedTrip(user.id, {}, [LISBON_PHOTO]);
    await removeDocument(`trips/${trip.id}`);
    await seedTrip((await createTestUser()).id, { id: trip.id });
    await unassignTripPhotos(user.id, trip.id);
    expect((await readDocument(`photos/${photos[0].id}`)).tripId).toBeNull();
  });
});
