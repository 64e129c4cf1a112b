import { getFollowPath } from '@wayleaf/domain';

import { createBlock, deleteBlock } from '@/services/social/blocks';
import { createFollow, deleteFollow } from '@/services/social/follows';

import { firestore } from '../../functions/src/common/firestore';
import { endFollowsOnBlock } from '../../functions/src/social';
import { isBlocked, isFollowing } from '../../functions/src/social/relationships';
import { createTestBackend } from '../support/backend';
import { readDocument, removeDocument } from '../support/database';
import { recordFollowEvents } from '../support/fixtures/followEvents';
import { seedBlock, seedFollow } from '../support/fixtures/social';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

let follower;
let followee;
let backend;
let pair;

beforeEach(async () => {
  [follower, followee] = await Promise.all([createTestUser(), createTestUser()]);
  backend = await createTestBackend(follower);
  pair = { followerId: follower.id, followeeId: followee.id };
});

async function readCounts() {
  const { followingCount } = await readDocument(`users/${follower.id}`);
  const { followerCount } = await readDocument(`users/${followee.id}`);
  return { followingCount, followerCount };
}

const waitForCounts = (followingCount, followerCount) =>
  waitUntil(async () => expect(await readCounts()).toEqual({ followingCount, followerCount }));

describe('follow counts', () => {
  test('stay right when an event repeats', async () => {
    const { deliverCreation } = await recordFollowEvents(backend, pair);
    await deliverCreation();
    await deliverCreation();

    expect(await readCounts()).toEqual({ followingCount: 1, followerCount: 1 });
  });

  test('stay right when the creation event arrives after the deletion event', async () => {
    const { deliverCreation, deliverDeletion } = await recordFollowEvents(backend, pair);
    await deleteFollow(backend, pair);
    await deliverDeletion();
    await deliverCreation();

    expect(await readCounts()).toEqual({ followingCount: 0, followerCount: 0 });
  });

  test('stay right when events run concurrently with new follows', async () => {
    const { deliverCreation, deliverDeletion } = await recordFollowEvents(backend, pair);
    const others = await Promise.all([createTestUser(), createTestUser()]);
    await Promise.all([
      deliverCreation(),
      deliverDeletion(),
      ...others.map(({ id }) => seedFollow(id, followee.id)),
    ]);

    await waitForCounts(1, 3);
  });

  test('are not written to a deleted account', async () => {
    await removeDocument(`users/${follower.id}`);
    await seedFollow(follower.id, followee.id);
    await waitUntil(async () =>
      expect(await readDocument(`users/${followee.id}`)).toMatchObject({ followerCount: 1 }),
    );

    expect(await readDocument(`users/${follower.id}`)).toBeNull();
  });
});

test('accepts a repeated follow', async () => {
  await createFollow(backend, pair);
  await createFollow(backend, pair);

  expect(await isFollowing(follower.id, followee.id)).toBe(true);
});

describe('a block', () => {
  test('ends follows in both directions', async () => {
    await Promise.all([createFollow(backend, pair), seedFollow(followee.id, follower.id)]);
    await createBlock(backend, follower.id, followee.id);

    expect(await readDocument(getFollowPath(follower.id, followee.id))).toBeNull();
    await waitUntil(async () =>
      expect(await readDocument(getFollowPath(followee.id, follower.id))).toBeNull(),
    );
  });

  test('applies to the server helpers at once, in either direction', async () => {
    await createFollow(backend, pair);
    await seedBlock(followee.id, follower.id);

    expect(await isFollowing(follower.id, followee.id)).toBe(false);
    expect(await isBlocked(follower.id, followee.id)).toBe(true);
  });

  test('refuses a new follow with a message', async () => {
    await seedBlock(followee.id, follower.id);

    await expect(createFollow(backend, pair)).rejects.toMatchObject({
      details: { userMessage: "You can't follow this traveler." },
    });
  });

  test('keeps a follow made after the unblock when its event arrives late', async () => {
    await createBlock(backend, follower.id, followee.id);
    const block = await firestore.doc(`users/${follower.id}/blockedUsers/${followee.id}`).get();
    await deleteBlock(backend, follower.id, followee.id);
    await createFollow(backend, pair);
    const params = { uid: follower.id, blockedUserId: followee.id };
    await endFollowsOnBlock.run({ data: block, params });

    expect(await isFollowing(follower.id, followee.id)).toBe(true);
  });
});
