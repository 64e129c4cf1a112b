import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('social');
const getReference = (uid, path) => doc(getDatabase(uid), path);

const FOLLOW_PATH = 'follows/owner_other';
const BLOCK_PATH = 'users/owner/blockedUsers/other';
const FOLLOW = { followerId: 'owner', followeeId: 'other', createdAt: serverTimestamp() };
const BLOCK = { blockedUserId: 'other', createdAt: serverTimestamp() };

describe('follows', () => {
  test('allows the follower to create a follow', async () => {
    await assertSucceeds(setDoc(getReference('owner', FOLLOW_PATH), FOLLOW));
  });

  test.each([
    ['the followee', 'other', FOLLOW_PATH, {}],
    ['a signed-out user', null, FOLLOW_PATH, {}],
    ['a second id for one pair', 'owner', 'follows/owner_other2', {}],
    ['a self-follow', 'owner', 'follows/owner_owner', { followeeId: 'owner' }],
    ['a missing followee', 'owner', 'follows/owner_missing', { followeeId: 'missing' }],
    ['an unknown field', 'owner', FOLLOW_PATH, { isPremium: true }],
    ['a client timestamp', 'owner', FOLLOW_PATH, { createdAt: new Date(0) }],
  ])('denies creation with %s', async (_, uid, path, fields) => {
    await assertFails(setDoc(getReference(uid, path), { ...FOLLOW, ...fields }));
  });

  test.each([
    ['the follower blocked the followee', { [BLOCK_PATH]: BLOCK }],
    ['the followee blocked the follower', { 'users/other/blockedUsers/owner': BLOCK }],
    ['the follower is suspended', { 'users/owner': { username: 'owner', status: 'suspended' } }],
    ['the followee is suspended', { 'users/other': { username: 'other', status: 'suspended' } }],
    ['the followee has no profile', { 'users/other': { authId: 'other' } }],
    ['the follow exists', { [FOLLOW_PATH]: FOLLOW }],
  ])('denies a write when %s', async (_, documents) => {
    await seedDocuments(documents);
    await assertFails(setDoc(getReference('owner', FOLLOW_PATH), FOLLOW));
  });

  test('allows only the follower to delete a follow', async () => {
    await seedDocuments({ [FOLLOW_PATH]: FOLLOW });
    await assertFails(deleteDoc(getReference('other', FOLLOW_PATH)));
    await assertSucceeds(deleteDoc(getReference('owner', FOLLOW_PATH)));
  });

  test('allows deleting a missing follow', async () => {
    await assertSucceeds(deleteDoc(getReference('owner', FOLLOW_PATH)));
  });

  test('allows only signed-in users to read follows', async () => {
    await assertSucceeds(getDocs(collection(getDatabase('other'), 'follows')));
    await assertFails(getDocs(collection(getDatabase(null), 'follows')));
  });
});

describe('blockedUsers', () => {
  test('allows the owner to create a block', async () => {
    await assertSucceeds(setDoc(getReference('owner', BLOCK_PATH), BLOCK));
  });

  test.each([
    ['read', getDoc],
    ['delete', deleteDoc],
  ])('allows the owner to %s a block', async (_, sendRequest) => {
    await seedDocuments({ [BLOCK_PATH]: BLOCK });
    await assertSucceeds(sendRequest(getReference('owner', BLOCK_PATH)));
  });

  test.each(['other', 'moderator', null])('denies uid %s all access', async (uid) => {
    await seedDocuments({ [BLOCK_PATH]: BLOCK });
    const reference = getReference(uid, BLOCK_PATH);
    await assertFails(setDoc(reference, BLOCK));
    await assertFails(getDoc(reference));
    await assertFails(deleteDoc(reference));
  });

  test.each([
    ['an unknown field', 'other', { note: 'text' }],
    ['a blockedUserId that differs from the id', 'other', { blockedUserId: 'moderator' }],
    ['the owner as target', 'owner', { blockedUserId: 'owner' }],
    ['a missing user', 'missing', { blockedUserId: 'missing' }],
  ])('denies a block with %s', async (_, id, fields) => {
    const reference = getReference('owner', `users/owner/blockedUsers/${id}`);
    await assertFails(setDoc(reference, { ...BLOCK, ...fields }));
  });
});

describe.each(['feedEntries', 'followeeCities'])('%s', (name) => {
  const listRecords = (uid) =>
    getDocs(query(collection(getDatabase(uid), name), where('followerId', '==', 'owner')));

  test('allows only the follower to read', async () => {
    await assertSucceeds(listRecords('owner'));
    await assertFails(listRecords('other'));
    await assertFails(listRecords(null));
  });

  test('denies the follower writes', async () => {
    await seedDocuments({ [`${name}/stored`]: FOLLOW });
    await assertFails(setDoc(getReference('owner', `${name}/new`), FOLLOW));
    await assertFails(deleteDoc(getReference('owner', `${name}/stored`)));
  });
});
