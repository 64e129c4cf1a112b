import { fetchPhotoPage } from '@/services/trips/photos';
import { fetchTripPage } from '@/services/trips/trips';

import { buildTrip } from '../support/fixtures/trips';
import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('tripPages');

const createVisitorBackend = () => ({
  auth: { currentUser: { uid: 'other' } },
  firestore: getDatabase('other'),
});

function seedCollection(collectionName, documentCount, fields) {
  const paths = Array.from({ length: documentCount }, (_, index) => `${collectionName}/${index}`);
  return seedDocuments(Object.fromEntries(paths.map((path) => [path, fields])));
}

test.each([50, 500])('a profile with %i trips opens with 20 trip reads', async (tripCount) => {
  await seedCollection('trips', tripCount, buildTrip('owner', { visibility: 'public' }));
  const page = await fetchTripPage(createVisitorBackend(), 'owner', null);
  expect(page.items).toHaveLength(20);
});

test.each([200, 2000])('a trip with %i photos opens with 60 photo reads', async (photoCount) => {
  const group = { ownerId: 'owner', tripId: 'trip' };
  await seedDocuments({ 'trips/trip': buildTrip('owner', { visibility: 'public' }) });
  await seedCollection('photos', photoCount, { ...group, takenAt: 0 });
  const page = await fetchPhotoPage(createVisitorBackend(), group, null);
  expect(page.items).toHaveLength(60);
});
