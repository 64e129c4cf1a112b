import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  CATEGORIES,
  INSIGHT_PLACE_NAME_MAX_LENGTH,
  PLAN_MAX_DAYS,
  PLAN_NAME_MAX_LENGTH,
  PLAN_NOTE_MAX_LENGTH,
} from '@wayleaf/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { buildItemDocument, buildPlanDocument } from '../support/fixtures/plans';
import { setUpRulesTests } from '../support/rules';

const PLAN_PATH = 'plans/plan';
const ITEM_PATH = 'plans/plan/items/item';
const { getDatabase, seedDocuments } = setUpRulesTests('plans');
const getReference = (uid, path) => doc(getDatabase(uid), path);
const ownedByOwner = where('ownerId', '==', 'owner');

function createPlan(uid, fields = {}) {
  const now = serverTimestamp();
  const timestamps = { createdAt: now, updatedAt: now, placesUpdatedAt: now };
  const plan = buildPlanDocument('owner', { ...timestamps, ...fields });
  return setDoc(getReference(uid, 'plans/new'), plan);
}
const updatePlan = (uid, fields = { name: 'New name' }) =>
  updateDoc(getReference(uid, PLAN_PATH), { updatedAt: serverTimestamp(), ...fields });
const createItem = (uid, fields = {}) =>
  setDoc(getReference(uid, 'plans/plan/items/new'), buildItemDocument('owner', 'plan', fields));

function moveItemInBatch(uid) {
  return writeBatch(getDatabase(uid))
    .update(getReference(uid, ITEM_PATH), { day: 3 })
    .update(getReference(uid, PLAN_PATH), { updatedAt: serverTimestamp() })
    .commit();
}

beforeEach(() =>
  seedDocuments({
    [PLAN_PATH]: buildPlanDocument('owner', { visibility: 'shared', shareToken: 'token' }),
    [ITEM_PATH]: buildItemDocument('owner', 'plan'),
    'follows/other_owner': { followerId: 'other', followeeId: 'owner' },
    'saves/insight_owner': { insightId: 'insight', userId: 'owner' },
    'planViewers/token_other': { viewerId: 'other', ownerId: 'owner', shareToken: 'token' },
  }),
);

const WRITES = [
  ['create a plan', createPlan],
  ['update a plan', updatePlan],
  ['delete a plan', (uid) => deleteDoc(getReference(uid, PLAN_PATH))],
  ['create an item', createItem],
  ['update an item', (uid) => updateDoc(getReference(uid, ITEM_PATH), { day: 2 })],
  ['update an item with its plan', moveItemInBatch],
  ['delete an item', (uid) => deleteDoc(getReference(uid, ITEM_PATH))],
];
const READS = [
  ['read a shared plan', (uid) => getDoc(getReference(uid, PLAN_PATH))],
  ['list plans', (uid) => getDocs(query(collection(getDatabase(uid), 'plans'), ownedByOwner))],
  ['read an item', (uid) => getDoc(getReference(uid, ITEM_PATH))],
  ['list items', (uid) => getDocs(query(collectionGroup(getDatabase(uid), 'items'), ownedByOwner))],
];

test.each([...READS, ...WRITES])('only the owner may %s', async (_, runOperation) => {
  for (const uid of ['other', 'moderator', null]) await assertFails(runOperation(uid));
  await assertSucceeds(runOperation('owner'));
});

test('a suspended owner may not write', async () => {
  await seedDocuments({ 'users/owner': { status: 'suspended' } });
  for (const [, runOperation] of WRITES) await assertFails(runOperation('owner'));
});

test('a plan cannot be found by its token', () => {
  const plans = collection(getDatabase('other'), 'plans');
  return assertFails(getDocs(query(plans, where('shareToken', '==', 'token'))));
});

test("a user may not add an item of their own to another user's plan", () =>
  assertFails(createItem('other', { ownerId: 'other' })));

test('a plan at the limits is accepted', () =>
  assertSucceeds(
    createPlan('owner', { name: '旅'.repeat(PLAN_NAME_MAX_LENGTH), days: PLAN_MAX_DAYS }),
  ));

test.each([
  { name: 'x'.repeat(PLAN_NAME_MAX_LENGTH + 1) },
  { name: '  ' },
  { days: 0 },
  { days: PLAN_MAX_DAYS + 1 },
  { startDate: 'soon' },
  { cityId: 'elsewhere' },
  { ownerId: 'other' },
  { createdAt: new Date(0) },
  { visibility: 'public' },
  { shareToken: 'chosen' },
  { itemCount: 5 },
  { insightIds: ['insight'] },
  { isPremium: true },
])('a plan with %j is refused', async (fields) => {
  await assertFails(createPlan('owner', fields));
  await assertFails(updatePlan('owner', fields));
});

test('a plan cannot be created as shared', () =>
  assertFails(createPlan('owner', { visibility: 'shared' })));

test('an item at the limits is accepted', () =>
  assertSucceeds(
    createItem('owner', {
      placeName: 'x'.repeat(INSIGHT_PLACE_NAME_MAX_LENGTH),
      note: 'x'.repeat(PLAN_NOTE_MAX_LENGTH),
      day: PLAN_MAX_DAYS,
    }),
  ));

test('an item of every category is accepted', async () => {
  for (const category of CATEGORIES) await assertSucceeds(createItem('owner', { category }));
});

test.each([
  ['a long place name', { placeName: 'x'.repeat(INSIGHT_PLACE_NAME_MAX_LENGTH + 1) }],
  ['a long note', { note: 'x'.repeat(PLAN_NOTE_MAX_LENGTH + 1) }],
  ['day 0', { day: 0 }],
  ['a day beyond the maximum', { day: PLAN_MAX_DAYS + 1 }],
  ['latitude 91', { lat: 91 }],
  ['an unknown category', { category: 'shopping' }],
  ['a path as its insight id', { insightId: 'a/b' }],
  ["another plan's id", { planId: 'other' }],
  ['an unknown field', { sponsored: true }],
])('an item with %s is refused', (_, fields) => assertFails(createItem('owner', fields)));

test.each([
  ['owner', 'saves/insight_owner'],
  ['other', 'planViewers/token_other'],
])('%s has no access to %s', async (uid, path) => {
  await assertFails(getDoc(getReference(uid, path)));
  await assertFails(setDoc(getReference(uid, path), {}));
  await assertFails(deleteDoc(getReference(uid, path)));
});
