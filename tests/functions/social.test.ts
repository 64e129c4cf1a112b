import { FEED_TRIP_RATE_LIMIT, getFollowPath } from '@wayleaf/domain';

import { createBlock, deleteBlock } from '@/services/social/blocks';
import { fetchFollowedVisitPage } from '@/services/social/followedVisits';
import { fetchFollowingFeedPage } from '@/services/social/followingFeed';
import { createFollow, deleteFollow } from '@/services/social/follows';

import { firestore } from '../../functions/src/common/firestore';
import { enforceRateLimit } from '../../functions/src/common/rateLimit';
import {
  endFollowsOnBlock,
  updateFeedsOnTripWrite,
  updateFollowDataOnFollowWrite,
} from '../../functions/src/social';
import {
  addToFollowerFeeds,
  removeFromFollowerFeeds,
} from '../../functions/src/social/feedEntries';
import { isBlocked, isFollowing } from '../../functions/src/social/relationships';
import { createTestBackend } from '../support/backend';
import {
  createTestId,
  findDocuments,
  readDocument,
  removeDocument,
  writeDocument,
} from '../support/database';
import { seedInsight } from '../support/fixtures/insights';
import { seedBlock, seedFollow } from '../support/fixtures/social';
import { LISBON, ROME, seedTrip } from '../support/fixtures/trips';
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

const listEntries = () => findDocuments('feedEntries', { followerId: follower.id });
const waitForEntryCount = (count) =>
  waitUntil(async () => expect(await listEntries()).toHaveLength(count));

async function readCounts() {
  const { followingCount } = await readDocument(`users/${follower.id}`);
  const { followerCount } = await readDocument(`users/${followee.id}`);
  return { followingCount, followerCount };
}

const waitForCounts = (followingCount, followerCount) =>
  waitUntil(async () => expect(await readCounts()).toEqual({ followingCount, followerCount }));

async function followAndWait() {
  await createFollow(backend, pair);
  await waitForCounts(1, 1);
}

/** Returns functions that deliver the events of a follow that was created and then deleted. */
async function recordFollowEvents() {
  const reference = firestore.doc(getFollowPath(follower.id, followee.id));
  const missing = await reference.get();
  await createFollow(backend, pair);
  const stored = await reference.get();
  const deliverEvent = (before, after) =>
    updateFollowDataOnFollowWrite.run({ data: { before, after } });
  return {
    deliverCreation: () => deliverEvent(missing, stored),
    deliverDeletion: () => deliverEvent(stored, missing),
  };
}

describe('follow counts', () => {
  test('stay right when an event repeats', async () => {
    const { deliverCreation } = await recordFollowEvents();
    await deliverCreation();
    await deliverCreation();

    expect(await readCounts()).toEqual({ followingCount: 1, followerCount: 1 });
  });

  test('stay right when the creation event arrives after the deletion event', async () => {
    const { deliverCreation, deliverDeletion } = await recordFollowEvents();
    await deleteFollow(backend, pair);
    await deliverDeletion();
    await deliverCreation();

    expect(await readCounts()).toEqual({ followingCount: 0, followerCount: 0 });
  });

  test('stay right when events run concurrently with new follows', async () => {
    const { deliverCreation, deliverDeletion } = await recordFollowEvents();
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

describe('the Following feed', () => {
  async function fetchTitles(cursor = null) {
    const { items, nextCursor } = await fetchFollowingFeedPage(backend, follower.id, cursor);
    return { titles: items.map((post) => (post.insight ?? post.trip).title), nextCursor };
  }
  const seedPublicTrip = async (fields) =>
    (await seedTrip(followee.id, { visibility: 'public', ...fields })).trip;

  test('is backfilled on follow with public content only, newest first', async () => {
    await Promise.all([
      seedInsight(followee, { title: 'Oldest', createdAt: 1000 }),
      seedPublicTrip({ title: 'Middle', createdAt: new Date(2000) }),
      seedInsight(followee, { title: 'Newest', createdAt: 3000 }),
      seedInsight(followee, { status: 'hidden' }),
      seedPublicTrip({ moderationStatus: 'hidden' }),
      seedTrip(followee.id),
    ]);
    await followAndWait();

    expect((await fetchTitles()).titles).toEqual(['Newest', 'Middle', 'Oldest']);
    expect(await listEntries()).toHaveLength(3);
  });

  test('puts a trip first when it turns public', async () => {
    const { trip } = await seedTrip(followee.id, { title: 'Trip', createdAt: new Date(1000) });
    await followAndWait();
    await seedInsight(followee, { title: 'Insight', createdAt: 2000 });
    await writeDocument(`trips/${trip.id}`, { visibility: 'public' });
    await waitForEntryCount(2);

    expect((await fetchTitles()).titles).toEqual(['Trip', 'Insight']);
  });

  test("omits a traveler's 51st public trip of the day", async () => {
    await followAndWait();
    await enforceRateLimit(followee.id, 'publishTrip', FEED_TRIP_RATE_LIMIT, 50);
    const reference = firestore.doc(`trips/${createTestId()}`);
    const before = await reference.get();
    await seedPublicTrip({ id: reference.id });
    await updateFeedsOnTripWrite.run({ data: { before, after: await reference.get() } });

    expect(await listEntries()).toEqual([]);
  });

  test('omits private, hidden and deleted content at once, and then its entries', async () => {
    const [trip, hidden, deleted] = await Promise.all([
      seedPublicTrip(),
      seedInsight(followee, { createdAt: 1000 }),
      seedInsight(followee, { createdAt: 1000 }),
    ]);
    await followAndWait();
    await writeDocument(`trips/${trip.id}`, { visibility: 'private' });
    await writeDocument(`insights/${hidden.id}`, { status: 'hidden' });
    await writeDocument(`insights/${deleted.id}`, { status: 'deleted' });

    expect((await fetchTitles()).titles).toEqual([]);
    await waitForEntryCount(0);
  });

  test('is emptied on unfollow and not refilled by a late follow event', async () => {
    await seedPublicTrip();
    const { deliverCreation } = await recordFollowEvents();
    await waitForEntryCount(1);
    await deleteFollow(backend, pair);
    await waitForEntryCount(0);
    await deliverCreation();

    expect(await listEntries()).toEqual([]);
  });

  test('ignores late publication events that contradict the stored trip', async () => {
    const [publicTrip, { trip: privateTrip }] = await Promise.all([
      seedPublicTrip(),
      seedTrip(followee.id),
    ]);
    await followAndWait();
    const content = { followeeId: followee.id, contentType: 'trip' };
    await addToFollowerFeeds({ ...content, contentId: privateTrip.id }, new Date());
    await removeFromFollowerFeeds({ ...content, contentId: publicTrip.id });

    expect(await listEntries()).toMatchObject([{ contentId: publicTrip.id }]);
  });

  test('has pages of 20 without repeats', async () => {
    const titles = Array.from({ length: 21 }, (_, index) => `Insight ${index}`);
    // The entries are written directly, because 21 fan-out triggers would only slow the test.
    await Promise.all(
      titles.map(async (title, index) => {
        const { id: contentId } = await seedInsight(followee, { title, createdAt: 1000 });
        const entry = {
          ...pair,
          contentType: 'insight',
          contentId,
          publishedAt: new Date(100 - index),
        };
        await writeDocument(`feedEntries/${contentId}`, entry);
      }),
    );
    const firstPage = await fetchTitles();

    expect(firstPage.titles).toEqual(titles.slice(0, 20));
    expect(await fetchTitles(firstPage.nextCursor)).toEqual({
      titles: ['Insight 20'],
      nextCursor: null,
    });
  });
});

describe('followed visitors', () => {
  async function fetchTripTitles({ id: cityId }) {
    const { items } = await fetchFollowedVisitPage(backend, follower.id, cityId, null);
    return items.map(({ trip }) => trip.title);
  }
  const waitForTripTitles = (city, titles) =>
    waitUntil(async () => expect(await fetchTripTitles(city)).toEqual(titles));

  beforeEach(async () => {
    await createFollow(backend, pair);
    await seedTrip(followee.id, { cities: [ROME] });
    await seedTrip(followee.id, { visibility: 'public', title: 'Trams' });
    await waitForTripTitles(LISBON, ['Trams']);
  });

  test('do not include the cities of private trips', async () => {
    expect(await findDocuments('followeeCities', { followerId: follower.id })).toMatchObject([
      { cityIds: [LISBON.id] },
    ]);
  });

  test('do not include a suspended traveler', async () => {
    await writeDocument(`users/${followee.id}`, { status: 'suspended' });

    expect(await fetchTripTitles(LISBON)).toEqual([]);
  });

  test('do not include an unfollowed traveler', async () => {
    await deleteFollow(backend, pair);

    await waitForTripTitles(LISBON, []);
  });
});
