import { HOUR_MS } from '@wayleaf/domain';
import { getAuth } from 'firebase-admin/auth';

import {
  deleteAccount,
  requestDataExport,
  resumeAccountDeletions,
} from '../../functions/src/accountData';
import { eraseAccount, runDeletionJob } from '../../functions/src/accountData/deletion/deletionJob';
import { hashIdentifier } from '../../functions/src/accounts/hashIdentifier';
import { adminApp, firestore } from '../../functions/src/common/firestore';
import { listObjects, putObject } from '../../functions/src/media/objectStore';
import { runCallable } from '../support/callables';
import { findDocuments, readDocument, removeDocument, writeDocument } from '../support/database';
import { seedFullAccount, seedReport } from '../support/fixtures/accountData';
import { seedInsight } from '../support/fixtures/insights';
import { removeModerationRecords } from '../support/fixtures/social';
import { createUserInOnboarding } from '../support/fixtures/accounts';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const SUBCOLLECTIONS = ['items', 'stats', 'blockedUsers'];

/** Returns every document path and media key whose name or content identifies `user`. */
async function findTraces({ id, username, email }) {
  const rootNames = (await firestore.listCollections()).map((collection) => collection.id);
  const snapshots = await Promise.all(
    [...rootNames, ...SUBCOLLECTIONS].map((name) => firestore.collectionGroup(name).get()),
  );
  const identifiers = [id, username, email, hashIdentifier(email)];
  const paths = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const text = document.ref.path + JSON.stringify(document.data());
      return identifiers.some((identifier) => text.includes(identifier));
    })
    .map(({ ref }) => ref.path);
  const pages = await Promise.all([listObjects(`public/${id}`), listObjects(`private/${id}`)]);
  return [...paths, ...pages.flatMap(({ objects }) => objects.map(({ key }) => key))];
}

const readJob = (user) => readDocument(`accountDeletions/${user.id}`);
const finishJob = (user) => runDeletionJob(user.id, Date.now() + 3 * HOUR_MS);

async function deleteAndWait(user) {
  await runCallable(deleteAccount, user, {});
  await waitUntil(async () => expect(await readJob(user)).toHaveProperty('erasedAt'));
}

describe('deleting a user who has every kind of record', () => {
  let account;
  beforeAll(async () => {
    account = await seedFullAccount();
    await deleteAndWait(account.user);
  });
  afterAll(() => removeModerationRecords(account.friend.id));

  test('leaves only the job record in all collections and the media store', async () => {
    expect(await findTraces(account.user)).toEqual([`accountDeletions/${account.user.id}`]);
  });

  test('deletes the Auth user', async () => {
    await expect(getAuth(adminApp).getUser(account.user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test("corrects a friend's follow counts", async () => {
    await waitUntil(async () =>
      expect(await readDocument(`users/${account.friend.id}`)).toMatchObject({
        followerCount: 0,
        followingCount: 0,
      }),
    );
  });

  test("lowers the save count of a friend's insight", async () => {
    const { insight } = account.friendContent;
    expect(await readDocument(`insights/${insight.id}`)).toMatchObject({ saveCount: 0 });
  });

  test("unlinks a friend's plan item and keeps its place", async () => {
    await waitUntil(async () => {
      const items = await findDocuments(`plans/${account.content.planOfOther.id}/items`);
      expect(items).toMatchObject([{ insightId: null, placeName: 'Jardim' }]);
      expect(await findDocuments('saves', { userId: account.friend.id })).toEqual([]);
    });
  });

  test("keeps the user's decisions as a moderator in force", async () => {
    const restrictions = await findDocuments('restrictions', { targetOwnerId: account.friend.id });
    expect(restrictions).toMatchObject([{ moderatorId: null }]);
  });

  test("keeps a friend's media", async () => {
    expect((await listObjects(`private/${account.friend.id}/`)).objects).toHaveLength(2);
  });

  test('refuses a callable with an unexpired token', async () => {
    await expect(runCallable(requestDataExport, account.user, {})).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

/** Fails in this process only: an error in one of the emulator's triggers would restart them all. */
async function eraseUntilMediaStep(user) {
  await writeDocument(`users/${user.id}`, { status: 'deleted' });
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    MEDIA_SECRET_ACCESS_KEY: 'wrong',
  });
  await expect(eraseAccount(user.id)).rejects.toThrow('status=403');
  environment.restore();
}

test('leaves no trace when a deletion that was interrupted halfway is resumed', async () => {
  const { user, friend, content } = await seedFullAccount();
  await eraseUntilMediaStep(user);
  expect(await readDocument(`insights/${content.insight.id}`)).toBeNull();
  expect(await readDocument(`trips/${content.trip.id}`)).not.toBeNull();

  await writeDocument(`accountDeletions/${user.id}`, { erasedAt: new Date(0) });
  await resumeAccountDeletions.run({});

  expect(await findTraces(user)).toEqual([]);
  await removeModerationRecords(friend.id);
});

test('removes the profile before the call returns', async () => {
  const user = await createTestUser();
  await runCallable(deleteAccount, user, {});
  expect((await readDocument(`users/${user.id}`))?.username).toBeUndefined();
});

test('keeps the job record while an ID token can be valid', async () => {
  const user = await createTestUser();
  await deleteAndWait(user);
  await runDeletionJob(user.id, Date.now() + 1.5 * HOUR_MS);
  expect(await readJob(user)).not.toBeNull();
});

test('removes an upload that finished after the first run', async () => {
  const user = await createTestUser();
  await deleteAndWait(user);
  await putObject(`private/${user.id}/late`, Buffer.from('photo'), 'image/jpeg');

  await finishJob(user);

  expect((await listObjects(`private/${user.id}/`)).objects).toEqual([]);
});

test("publishes a hidden insight whose last open report was the user's", async () => {
  const [user, author] = await Promise.all([createTestUser(), createTestUser()]);
  const insight = await seedInsight(author, {
    status: 'hidden',
    hiddenBy: 'reports',
    createdAt: 0,
  });
  await seedReport(user, insight, 'open');

  await deleteAndWait(user);

  expect(await readDocument(`insights/${insight.id}`)).toMatchObject({ status: 'published' });
  await removeDocument(`insights/${insight.id}`);
});

test('deletes a suspended user', async () => {
  const user = await createTestUser({ status: 'suspended' });
  await deleteAndWait(user);
  expect(await readDocument(`users/${user.id}`)).toBeNull();
});

test('deletes a user who has not finished onboarding', async () => {
  const user = await createUserInOnboarding();
  await deleteAndWait(user);
  expect(await readDocument(`users/${user.id}`)).toBeNull();
});

test('refuses a sign-in that is more than 5 minutes old', async () => {
  const user = await createTestUser();
  const claims = { auth_time: Math.floor(Date.now() / 1000) - 310 };
  await expect(runCallable(deleteAccount, user, {}, claims)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ username: user.username });
});
