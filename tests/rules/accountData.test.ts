import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('accountdata');
const getReference = (uid, path) => doc(getDatabase(uid), path);

beforeEach(() =>
  seedDocuments({
    'dataExports/owner': { status: 'ready' },
    'accountDeletions/deleted': { requestedAt: new Date() },
    'accountDeletions/owner': { requestedAt: new Date() },
  }),
);

test('allows the owner to read their export', async () => {
  await assertSucceeds(getDoc(getReference('owner', 'dataExports/owner')));
});

test.each(['other', null])('denies uid %s the read of an export', async (uid) => {
  await assertFails(getDoc(getReference(uid, 'dataExports/owner')));
});

test('denies the read of a deletion job', async () => {
  await assertFails(getDoc(getReference('owner', 'accountDeletions/owner')));
});

describe.each(['dataExports', 'accountDeletions'])('%s', (name) => {
  test('denies listing', async () => {
    await assertFails(getDocs(collection(getDatabase('owner'), name)));
  });

  test('denies creating', async () => {
    await assertFails(setDoc(getReference('other', `${name}/other`), { status: 'ready' }));
  });

  test('denies updating', async () => {
    await assertFails(updateDoc(getReference('owner', `${name}/owner`), { status: 'failed' }));
  });

  test('denies deleting', async () => {
    await assertFails(deleteDoc(getReference('owner', `${name}/owner`)));
  });
});

test.each([
  ['deleted', assertFails],
  ['newcomer', assertSucceeds],
])('allows a new user record only without a deletion job (uid %s)', async (uid, assertResult) => {
  const record = { authId: uid, createdAt: serverTimestamp() };
  await assertResult(setDoc(getReference(uid, `users/${uid}`), record));
});
