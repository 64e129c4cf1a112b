import { DAY_MS, FEED_TRIP_RATE_LIMIT } from '@wayleaf/domain';

import { fetchFollowedVisitPage } from '@/services/social/followedVisits';
import { fetchFollowingFeedPage } from '@/services/social/followingFeed';
import { createFollow, deleteFollow } from '@/services/social/follows';

import { firestore } from '../../functions/src/common/firestore';
import { enforceRateLimit } from '../../functions/src/common/rateLimit';
import {
  addToFollowerFeeds,
  removeFromFollowerFeeds,
} from '../../functions/src/social/feedEntries';
import { updateFeeds } from '../../functions/src/social/publicationTriggers';
import { createTestBackend } from '../support/backend';
import { createTestId, findDocuments, readDocument, writeDocument } from '../support/database';
import { LISBON, ROME } from '../support/fixtures/cities';
import { recordFollowEvents } from '../support/fixtures/followEvents';
import { seedInsight } from '../support/fixtures/insights';
import { seedTrip } from '../support/fixtures/trips';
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

/** The trigger writes the counts after the feed. */
async function followAndWait() {
  await createFollow(backend, pair);
  await waitUntil(async () => {
    expect(await readDocument(`users/${follower.id}`)).toMatchObject({ followingCount: 1 });
    expect(await readDocument(`users/${followee.id}`)).toMatchObject({ followerCount: 1 });
  });
}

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

  test('sets entries to expire a year after they are written, however old the post', async () => {
    await seedInsight(followee, { createdAt: 1000 });
    await followAndWait();
    await seedInsight(followee, { createdAt: 2000 });
    await waitForEntryCount(2);

    const { docs } = await firestore
      .collection('feedEntries')
      .where('followerId', '==', follower.id)
      .get();
    const lifetimesInDays = docs.map((entry) =>
      Math.round((entry.get('expiresAt').toMillis() - entry.updateTime.toMillis()) / DAY_MS),
    );
    expect(lifetimesInDays).toEqual([365, 365]);
  });

  test("omits a traveler's 51st public trip of the day", async () => {
    await followAndWait();
    await enforceRateLimit(followee.id, 'publishTrip', FEED_TRIP_RATE_LIMIT, 50);
    const reference = firestore.doc(`trips/${createTestId()}`);
    const before = await reference.get();
    await seedPublicTrip({ id: reference.id });
    await updateFeeds('trip', { before, after: await reference.get() });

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

  describe('after an unfollow', () => {
    let events;
    beforeEach(async () => {
      await seedPublicTrip();
      events = await recordFollowEvents(backend, pair);
      await waitForEntryCount(1);
      await deleteFollow(backend, pair);
    });

    test('is emptied', () => waitForEntryCount(0));

    test('is not refilled by a late follow event', async () => {
      await waitForEntryCount(0);
      await events.deliverCreation();

      expect(await listEntries()).toEqual([]);
    });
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
