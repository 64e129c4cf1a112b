import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  BIO_MAX_LENGTH,
  INTERESTS,
  USERNAME_MAX_LENGTH,
  USERNAME_MIN_LENGTH,
} from '@wayleaf/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('accounts');

const PROFILE = { bio: '', avatarMediaId: null, homeCountry: 'GB', interests: ['food'] };
const MEDIA_TOKEN = 'a'.repeat(32);
const SERVER_FIELDS = [
  ['role', 'moderator'],
  ['status', 'active'],
  ['followerCount', 9],
  ['followingCount', 9],
  ['sessionsValidAfter', 0],
];

const getReference = (uid, path) => doc(getDatabase(uid), path);
const updateOwner = (fields, uid = 'owner') => updateDoc(getReference(uid, 'users/owner'), fields);
const createRecord = (fields = {}, uid = 'newcomer') =>
  setDoc(getReference(uid, 'users/newcomer'), {
    authId: 'newcomer',
    createdAt: serverTimestamp(),
    ...fields,
  });

function renameOwner(username, { claim = { uid: 'owner' }, releasesPrevious = true } = {}) {
  const batch = writeBatch(getDatabase('owner'));
  batch.update(getReference('owner', 'users/owner'), { username });
  if (claim) batch.set(getReference('owner', `usernames/${username}`), claim);
  if (releasesPrevious) batch.delete(getReference('owner', 'usernames/owner'));
  return batch.commit();
}

beforeEach(() =>
  seedDocuments({
    'users/owner': { authId: 'owner', username: 'owner', ...PROFILE },
    'usernames/owner': { uid: 'owner' },
    'usernames/other': { uid: 'other' },
  }),
);

describe('reading users', () => {
  it('allows a signed-in user to search by username prefix', () => {
    const users = collection(getDatabase('other'), 'users');
    return assertSucceeds(getDocs(query(users, where('username', '>=', 'ow'), limit(20))));
  });

  it('refuses a signed-out reader', () => assertFails(getDoc(getReference(null, 'users/owner'))));
});

describe('creating a user', () => {
  it('allows a record without a profile', () => assertSucceeds(createRecord()));

  it('allows a complete record with its username claim', () => {
    const batch = writeBatch(getDatabase('newcomer'));
    batch.set(getReference('newcomer', 'usernames/ada'), { uid: 'newcomer' });
    batch.set(getReference('newcomer', 'users/newcomer'), {
      ...PROFILE,
      authId: 'newcomer',
      createdAt: serverTimestamp(),
      username: 'ada',
    });
    return assertSucceeds(batch.commit());
  });

  it.each(['other', null])('refuses uid=%s', (uid) => assertFails(createRecord({}, uid)));

  it.each([
    ...SERVER_FIELDS,
    ['isPremium', true],
    ['authId', 'other'],
    ['createdAt', new Date(0)],
    ['bio', 'Part of a profile'],
  ])('refuses %s=%p', (field, value) => assertFails(createRecord({ [field]: value })));

  it('refuses an account that is being deleted', async () => {
    await seedDocuments({ 'accountDeletions/newcomer': {} });
    await assertFails(createRecord());
  });
});

describe('updating a user', () => {
  it.each([
    ['a bio at the limit', { bio: 'x'.repeat(BIO_MAX_LENGTH) }],
    ['a bio of emoji at the limit', { bio: '🌍'.repeat(BIO_MAX_LENGTH / 2) }],
    ['every interest', { interests: [...INTERESTS] }],
    ['an own avatar', { avatarMediaId: `public/owner/${MEDIA_TOKEN}` }],
    ['terms accepted now', { termsAcceptedAt: serverTimestamp() }],
  ])('allows %s', (_, fields) => assertSucceeds(updateOwner(fields)));

  it.each([
    ['a bio above the limit', { bio: 'x'.repeat(BIO_MAX_LENGTH + 1) }],
    ['a bio of emoji above the limit', { bio: '🌍'.repeat(BIO_MAX_LENGTH / 2 + 1) }],
    ['no interest', { interests: [] }],
    ['an unknown interest', { interests: ['other'] }],
    ['a repeated interest', { interests: ['art', 'art'] }],
    ['a country name', { homeCountry: 'France' }],
    ["another user's media key", { avatarMediaId: `public/other/${MEDIA_TOKEN}` }],
    ['a private media key', { avatarMediaId: `private/owner/${MEDIA_TOKEN}` }],
    ['backdated terms', { termsAcceptedAt: new Date(0) }],
    ['another authId', { authId: 'other' }],
    ['an unknown field', { email: 'owner@example.test' }],
  ])('refuses %s', (_, fields) => assertFails(updateOwner(fields)));

  it.each(SERVER_FIELDS)('refuses the server field %s', (field, value) =>
    assertFails(updateOwner({ [field]: value })),
  );

  it.each(['other', 'moderator', null])('refuses uid=%s', (uid) =>
    assertFails(updateOwner({ bio: 'Hello' }, uid)),
  );

  it.each(['suspended', 'deleted'])('refuses an owner with status=%s', async (status) => {
    await seedDocuments({
      'users/owner': { authId: 'owner', username: 'owner', ...PROFILE, status },
    });
    await assertFails(updateOwner({ bio: 'Hello' }));
  });

  it('refuses an owner whose session was revoked', async () => {
    const sessionsValidAfter = Math.floor(Date.now() / 1000) + 60;
    await seedDocuments({
      'users/owner': { authId: 'owner', username: 'owner', ...PROFILE, sessionsValidAfter },
    });
    await assertFails(updateOwner({ bio: 'Hello' }));
  });

  it.each(['owner', 'other', null])('refuses deletion by uid=%s', (uid) =>
    assertFails(deleteDoc(getReference(uid, 'users/owner'))),
  );
});

describe('usernames', () => {
  it.each([USERNAME_MIN_LENGTH, USERNAME_MAX_LENGTH])(
    'allows a rename to %i characters',
    (length) => assertSucceeds(renameOwner('a'.repeat(length))),
  );

  it.each(['a'.repeat(USERNAME_MIN_LENGTH - 1), 'a'.repeat(USERNAME_MAX_LENGTH + 1), 'Ada', 'a-b'])(
    'refuses a rename to %s',
    (username) => assertFails(renameOwner(username)),
  );

  it('refuses a name that another user holds', () => assertFails(renameOwner('other')));

  it('refuses a rename without a claim', () => assertFails(renameOwner('ada', { claim: null })));

  it('refuses a rename that keeps the previous claim', () =>
    assertFails(renameOwner('ada', { releasesPrevious: false })));

  it('refuses a claim with an unknown field', () =>
    assertFails(renameOwner('ada', { claim: { uid: 'owner', note: '' } })));

  it.each(['owner', 'other', null])('refuses a claim without a rename by uid=%s', (uid) =>
    assertFails(setDoc(getReference(uid, 'usernames/spare'), { uid: 'owner' })),
  );

  it.each(['owner', 'other', null])('refuses the release of a name in use by uid=%s', (uid) =>
    assertFails(deleteDoc(getReference(uid, 'usernames/owner'))),
  );

  it('allows a signed-in user to read a claim', () =>
    assertSucceeds(getDoc(getReference('other', 'usernames/owner'))));

  it('refuses a signed-out reader', () =>
    assertFails(getDoc(getReference(null, 'usernames/owner'))));

  it('refuses a list', () => assertFails(getDocs(collection(getDatabase('owner'), 'usernames'))));
});

describe('emailCodes', () => {
  it('refuses a read', () => assertFails(getDoc(getReference('owner', 'emailCodes/hash'))));

  it('refuses a write', () =>
    assertFails(setDoc(getReference('owner', 'emailCodes/hash'), { attemptCount: 0 })));
});
