import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  DAY_STORIES_MAX_LENGTH,
  PHOTO_CAPTION_MAX_LENGTH,
  TRIP_ROUTE_MAX_LENGTH,
  TRIP_STORY_MAX_LENGTH,
  TRIP_TITLE_MAX_LENGTH,
} from '@wayleaf/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { LISBON } from '../support/fixtures/cities';
import { buildPhoto, buildTrip } from '../support/fixtures/trips';
import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('trips');

const OTHER_MEDIA_ID = `private/other/${'a'.repeat(32)}`;
const SLUR = 'Retarded';
const PUBLIC_FILTERS = { ownerId: 'owner', visibility: 'public', moderationStatus: 'visible' };

const toDocument = ({ id: _id, ...fields }) => ({ ...fields, createdAt: serverTimestamp() });
const createTrip = (fields, ownerId = 'owner') => toDocument(buildTrip(ownerId, fields));
const createPhoto = (fields, ownerId = 'owner') =>
  toDocument(buildPhoto(ownerId, { tripId: 'trip', ...fields }));

const readAs = (uid, path) => getDoc(doc(getDatabase(uid), path));
const setAs = (uid, path, fields) => setDoc(doc(getDatabase(uid), path), fields);
const updateAs = (uid, path, fields) => updateDoc(doc(getDatabase(uid), path), fields);
const deleteAs = (uid, path) => deleteDoc(doc(getDatabase(uid), path));

function listAs(uid, path, filters) {
  const clauses = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(getDatabase(uid), path), ...clauses));
}

function seedTripWithPhoto(tripFields) {
  return seedDocuments({ 'trips/trip': createTrip(tripFields), 'photos/photo': createPhoto() });
}

describe.each([
  ['a trip', (uid) => readAs(uid, 'trips/trip')],
  ['a photo', (uid) => readAs(uid, 'photos/photo')],
  ["a trip's photos", (uid) => listAs(uid, 'photos', { ownerId: 'owner', tripId: 'trip' })],
])('reading %s', (_, read) => {
  test('is allowed for the owner of a private, hidden trip', async () => {
    await seedTripWithPhoto({ moderationStatus: 'hidden' });
    await assertSucceeds(read('owner'));
  });

  test('is allowed for another user when the trip is public', async () => {
    await seedTripWithPhoto({ visibility: 'public' });
    await assertSucceeds(read('other'));
  });

  test('is refused when signed out', async () => {
    await seedTripWithPhoto({ visibility: 'public' });
    await assertFails(read(null));
  });

  test('is refused for another user after the trip turns private', async () => {
    await seedTripWithPhoto({ visibility: 'public' });
    await updateAs('owner', 'trips/trip', { visibility: 'private' });
    await assertFails(read('other'));
  });

  test('is refused for another user when the trip is hidden', async () => {
    await seedTripWithPhoto({ visibility: 'public', moderationStatus: 'hidden' });
    await assertFails(read('other'));
  });

  test.each(['suspended', 'deleted'])('is refused when the owner is %s', async (status) => {
    await seedTripWithPhoto({ visibility: 'public' });
    await seedDocuments({ 'users/owner': { status } });
    await assertFails(read('other'));
  });
});

describe("another user's view", () => {
  test('includes a list of public, visible trips', async () => {
    await assertSucceeds(listAs('other', 'trips', PUBLIC_FILTERS));
  });

  test('excludes a list that could contain private trips', async () => {
    await assertFails(listAs('other', 'trips', { ownerId: 'owner' }));
  });

  test('excludes unassigned photos', async () => {
    await assertFails(listAs('other', 'photos', { ownerId: 'owner', tripId: null }));
  });

  test("excludes leftover photos after reusing a deleted trip's id", async () => {
    await seedTripWithPhoto({ visibility: 'public' });
    await deleteAs('owner', 'trips/trip');
    await setAs('other', 'trips/trip', createTrip({ visibility: 'public' }, 'other'));
    await assertFails(readAs('other', 'photos/photo'));
  });

  test("excludes a photo that names someone else's public trip", async () => {
    await seedTripWithPhoto({ visibility: 'public' });
    await setAs('other', 'photos/attached', createPhoto({}, 'other'));
    await assertFails(readAs('owner', 'photos/attached'));
  });
});

describe.each([
  ['trips', createTrip, { title: 'Renamed' }],
  ['photos', createPhoto, { caption: 'Tram 28' }],
])('writing %s', (collectionName, createDocument, changes) => {
  const newPath = `${collectionName}/new`;
  const storedPath = `${collectionName}/stored`;
  const operations = [
    ['create', (uid) => setAs(uid, newPath, createDocument())],
    ['update', (uid) => updateAs(uid, storedPath, changes)],
    ['delete', (uid) => deleteAs(uid, storedPath)],
  ];
  beforeEach(() => seedDocuments({ [storedPath]: createDocument() }));

  test.each(operations)('allows the owner to %s', (_, write) => assertSucceeds(write('owner')));
  test.each(operations)('refuses another user to %s', (_, write) => assertFails(write('other')));
  test.each(operations)('refuses to %s when signed out', (_, write) => assertFails(write(null)));

  test('allows the same save twice', async () => {
    const document = createDocument();
    await setAs('owner', newPath, document);
    await assertSucceeds(setAs('owner', newPath, document));
  });

  test("refuses to overwrite another user's document", async () => {
    await assertFails(setAs('other', storedPath, createDocument({}, 'other')));
  });

  test('refuses a change of owner', async () => {
    await assertFails(updateAs('owner', storedPath, { ownerId: 'other' }));
  });

  test('refuses an unknown field', async () => {
    await assertFails(updateAs('owner', storedPath, { sponsored: true }));
  });

  test('refuses a suspended owner', async () => {
    await seedDocuments({ 'users/owner': { status: 'suspended' } });
    await assertFails(setAs('owner', newPath, createDocument()));
  });
});

describe('trip fields', () => {
  const createDayStories = (length) => ({ '2026-05-01': 'a'.repeat(length) });

  test('accepts every field at its limit', async () => {
    const trip = createTrip({
      visibility: 'public',
      title: '😀'.repeat(TRIP_TITLE_MAX_LENGTH / 2),
      story: '東'.repeat(TRIP_STORY_MAX_LENGTH),
      dayStories: createDayStories(DAY_STORIES_MAX_LENGTH),
      timeRange: { from: 1, to: 2 },
      manualRoute: { startDate: '2024-02-29', endDate: '2024-02-29', cities: [LISBON] },
    });
    const cities = Array(TRIP_ROUTE_MAX_LENGTH).fill(LISBON);
    await assertSucceeds(setAs('owner', 'trips/new', { ...trip, cities }));
  });

  test.each([
    ['a blank title', { title: '  ' }],
    ['a title over the limit', { title: `${'😀'.repeat(TRIP_TITLE_MAX_LENGTH / 2)}a` }],
    ['a story over the limit', { story: 'a'.repeat(TRIP_STORY_MAX_LENGTH + 1) }],
    ['day stories over the limit', { dayStories: createDayStories(DAY_STORIES_MAX_LENGTH + 1) }],
    ['a day story without a date', { dayStories: { monday: 'a' } }],
    ['a route over the limit', { cities: Array(TRIP_ROUTE_MAX_LENGTH + 1).fill(LISBON) }],
    ['a date that does not exist', { startDate: '2026-02-30' }],
    ['an end before the start', { endDate: '2026-04-30' }],
    ['a time range with an unknown field', { timeRange: { from: 1, to: 2, note: 'a' } }],
    ['a malformed country code', { countryCodes: ['Portugal'] }],
    ["another user's media as the cover", { coverMediaId: OTHER_MEDIA_ID }],
    ['a slur in a public title', { visibility: 'public', title: SLUR }],
    ['a slur in a public day story', { visibility: 'public', dayStories: { '2026-05-01': SLUR } }],
    ['a moderation status', { moderationStatus: 'hidden' }],
  ])('refuses %s', (_, fields) =>
    assertFails(setAs('owner', 'trips/new', { ...createTrip(), ...fields })),
  );

  test('refuses the owner to restore a hidden trip', async () => {
    await seedTripWithPhoto({ moderationStatus: 'hidden' });
    await assertFails(updateAs('owner', 'trips/trip', { moderationStatus: 'visible' }));
  });
});

describe('photo fields', () => {
  test('accepts a caption at its limit', async () => {
    const caption = 'a'.repeat(PHOTO_CAPTION_MAX_LENGTH);
    await assertSucceeds(setAs('owner', 'photos/new', createPhoto({ caption })));
  });

  test('accepts whole degrees', async () => {
    await assertSucceeds(setAs('owner', 'photos/new', createPhoto({ lat: 51, lng: 0 })));
  });

  test.each([
    ['a caption over the limit', { caption: 'a'.repeat(PHOTO_CAPTION_MAX_LENGTH + 1) }],
    ['a slur in the caption', { caption: SLUR }],
    ['unrounded coordinates', { lat: 38.7312 }],
    ["another user's media", { mediaId: OTHER_MEDIA_ID }],
    ['public media', { mediaId: `public/owner/${'a'.repeat(32)}` }],
    ['an unknown status', { status: 'featured' }],
  ])('refuses %s', (_, fields) => assertFails(setAs('owner', 'photos/new', createPhoto(fields))));
});

describe('stats', () => {
  test.each([
    ['owner', 'private'],
    ['owner', 'public'],
    ['other', 'public'],
  ])('allows %s to read the %s stats', (uid, audience) =>
    assertSucceeds(readAs(uid, `users/owner/stats/${audience}`)),
  );

  test.each([
    ['other', 'private'],
    ['moderator', 'private'],
    [null, 'public'],
  ])('refuses %s to read the %s stats', (uid, audience) =>
    assertFails(readAs(uid, `users/owner/stats/${audience}`)),
  );

  test('allows the owner to list them', () =>
    assertSucceeds(listAs('owner', 'users/owner/stats', {})));

  test('refuses a list', () => assertFails(listAs('other', 'users/owner/stats', {})));

  test('refuses the owner to write them', () =>
    assertFails(setAs('owner', 'users/owner/stats/public', { totals: { tripCount: 99 } })));

  test('refuses the owner to delete them', () =>
    assertFails(deleteAs('owner', 'users/owner/stats/public')));
});
