import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  profileSchema,
  photoCaptionSchema,
  SLUR_MESSAGE,
  tripStorySchema,
  tripTitleSchema,
  dayStorySchema,
} from '@wayleaf/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { buildPhoto, buildTrip } from '../support/fixtures/trips';
import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('moderation');
const getReference = (uid, path) => doc(getDatabase(uid), path);

describe.each(['reports', 'restrictions'])('%s', (name) => {
  const record = { reporterId: 'owner', targetOwnerId: 'other', status: 'open' };
  beforeEach(() => seedDocuments({ [`${name}/target_owner`]: record }));

  test('allows a moderator to list', async () => {
    await assertSucceeds(getDocs(collection(getDatabase('moderator'), name)));
  });

  test.each(['owner', 'other', null])('denies uid %s reads', async (uid) => {
    await assertFails(getDoc(getReference(uid, `${name}/target_owner`)));
  });

  test.each(['owner', 'moderator'])('denies uid %s writes', async (uid) => {
    const reference = getReference(uid, `${name}/target_owner`);
    await assertFails(setDoc(getReference(uid, `${name}/new_${uid}`), record));
    await assertFails(updateDoc(reference, { status: 'resolved' }));
    await assertFails(deleteDoc(reference));
  });
});

describe('a hidden trip', () => {
  const seedHiddenTrip = (visibility) =>
    seedDocuments({
      'trips/hidden': buildTrip('owner', { visibility, moderationStatus: 'hidden' }),
    });

  test('is readable by a moderator but not by a traveler', async () => {
    await seedHiddenTrip('public');
    await assertSucceeds(getDoc(getReference('moderator', 'trips/hidden')));
    await assertFails(getDoc(getReference('other', 'trips/hidden')));
  });

  test('is not readable by a moderator once it is private', async () => {
    await seedHiddenTrip('private');
    await assertFails(getDoc(getReference('moderator', 'trips/hidden')));
  });
});

describe('word filter', () => {
  const PROFILE = { authId: 'owner', username: 'owner', homeCountry: 'GB', interests: ['food'] };

  function createDocument(name, { id, ...fields }) {
    const reference = getReference('owner', `${name}/${id}`);
    return setDoc(reference, { ...fields, createdAt: serverTimestamp() });
  }
  const createTrip = (fields) =>
    createDocument('trips', buildTrip('owner', { visibility: 'public', ...fields }));

  function changeUsername(username) {
    return writeBatch(getDatabase('owner'))
      .update(getReference('owner', 'users/owner'), { username })
      .set(getReference('owner', `usernames/${username}`), { uid: 'owner' })
      .commit();
  }

  beforeEach(() => seedDocuments({ 'users/owner': PROFILE }));

  describe.each([
    [
      'bio',
      profileSchema.shape.bio,
      (bio) => updateDoc(getReference('owner', 'users/owner'), { bio }),
    ],
    ['trip title', tripTitleSchema, (title) => createTrip({ title })],
    ['trip story', tripStorySchema, (story) => createTrip({ story })],
    [
      'day story',
      dayStorySchema,
      (text) => createTrip({ dayStories: { '2026-05-01': 'Rain', '2026-05-02': text } }),
    ],
    [
      'caption',
      photoCaptionSchema,
      (caption) => createDocument('photos', buildPhoto('owner', { caption })),
    ],
  ])('%s', (_, schema, writeText) => {
    test('refuses a slur in the form and in the rules', async () => {
      const text = 'Kikes\neverywhere';
      expect(schema.safeParse(text).error.issues[0].message).toBe(SLUR_MESSAGE);
      await assertFails(writeText(text));
    });

    test('allows place names in the form and in the rules', async () => {
      const text = 'Scunthorpe, Niger, Šmartno ob Paki, Chinkapook, Fagà';
      expect(schema.safeParse(text).success).toBe(true);
      await assertSucceeds(writeText(text));
    });
  });

  test('refuses a slur in a username', async () => {
    const { error } = profileSchema.shape.username.safeParse('bigfaggot99');
    expect(error.issues[0].message).toBe(SLUR_MESSAGE);
    await assertFails(changeUsername('bigfaggot99'));
  });

  test('allows a place name as a username', async () => {
    await assertSucceeds(changeUsername('nigeria_pakistan'));
  });
});
