import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRulesTests } from '../support/rules';

const { getDatabase, seedDocuments } = setUpRulesTests('assistant');
const MESSAGE = { userId: 'owner', role: 'assistant', text: 'Hello' };
const SLOT = { userId: 'owner', quotaId: 'owner_1' };

const getMessage = (uid) => doc(getDatabase(uid), 'chatMessages/reply');
const listOwnerMessages = (uid) =>
  getDocs(query(collection(getDatabase(uid), 'chatMessages'), where('userId', '==', 'owner')));

beforeEach(() =>
  seedDocuments({ 'chatMessages/reply': MESSAGE, 'assistantQuotaSlots/owner_1_0': SLOT }),
);

test('the owner reads a message', () => assertSucceeds(getDoc(getMessage('owner'))));

test('the owner lists their messages', () => assertSucceeds(listOwnerMessages('owner')));

test('the owner deletes a message', () => assertSucceeds(deleteDoc(getMessage('owner'))));

test.each(['other', 'moderator', null])('%s cannot read, list or delete them', async (uid) => {
  await assertFails(getDoc(getMessage(uid)));
  await assertFails(listOwnerMessages(uid));
  await assertFails(deleteDoc(getMessage(uid)));
});

test('the owner cannot create or edit a message', async () => {
  await assertFails(setDoc(doc(getDatabase('owner'), 'chatMessages/new'), MESSAGE));
  await assertFails(updateDoc(getMessage('owner'), { text: 'Changed' }));
});

test('the owner cannot read, change or free a quota slot', async () => {
  const slot = doc(getDatabase('owner'), 'assistantQuotaSlots/owner_1_0');
  await assertFails(getDoc(slot));
  await assertFails(setDoc(slot, SLOT));
  await assertFails(deleteDoc(slot));
});
