import {
  DAY_MS,
  getFollowPath,
  isTripPublic,
  type FeedContentType,
  type FeedEntry,
  type Trip,
} from '@wayleaf/domain';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { writeInPages } from '../common/pagedWrites';

/** How many of a followee's latest insights, and of their latest trips, a new follow adds. */
const BACKFILL_COUNT = 20;
/** Counted from the write, so that a new follow also shows posts that are older than this. */
const ENTRY_TTL_MS = 365 * DAY_MS;

export type FeedContent = Pick<FeedEntry, 'followeeId' | 'contentType' | 'contentId'>;

const feedEntries = firestore.collection('feedEntries');

const computeExpiryTime = (): Date => new Date(Date.now() + ENTRY_TTL_MS);

function getEntryReference(followerId: string, content: FeedContent): DocumentReference {
  return feedEntries.doc(`${followerId}_${content.contentType}_${content.contentId}`);
}

/** The author's id when the insight is published or the trip is public, otherwise null. */
export function getPublisherId(
  contentType: FeedContentType,
  snapshot: DocumentSnapshot,
): string | null {
  if (contentType === 'insight') {
    return snapshot.get('status') === 'published' ? snapshot.get('authorId') : null;
  }
  return isTripPublic(toEntity<Trip>(snapshot)) ? snapshot.get('ownerId') : null;
}

async function isPublished(transaction: Transaction, content: FeedContent): Promise<boolean> {
  const { contentType, contentId, followeeId } = content;
  const snapshot = await transaction.get(firestore.doc(`${contentType}s/${contentId}`));
  return getPublisherId(contentType, snapshot) === followeeId;
}

export function addToFollowerFeeds(content: FeedContent, publishedAt: Timestamp): Promise<void> {
  const follows = firestore.collection('follows').where('followeeId', '==', content.followeeId);
  return writeInPages(follows, async (transaction, page) => {
    if (!(await isPublished(transaction, content))) return;
    for (const follow of page) {
      const followerId: string = follow.get('followerId');
      const entry = { ...content, followerId, publishedAt, expiresAt: computeExpiryTime() };
      transaction.set(getEntryReference(followerId, content), entry);
    }
  });
}

export function removeFromFollowerFeeds(content: FeedContent): Promise<void> {
  const entries = feedEntries
    .where('contentId', '==', content.contentId)
    .where('contentType', '==', content.contentType)
    .where('followeeId', '==', content.followeeId);
  return writeInPages(entries, async (transaction, page) => {
    if (await isPublished(transaction, content)) return;
    for (const entry of page) transaction.delete(entry.ref);
  });
}

async function hasFollow(
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  return (await transaction.get(firestore.doc(getFollowPath(followerId, followeeId)))).exists;
}

function queryPublishedContent(contentType: FeedContentType, authorId: string): Query {
  if (contentType === 'insight') {
    return firestore
      .collection('insights')
      .where('authorId', '==', authorId)
      .where('status', '==', 'published');
  }
  return firestore
    .collection('trips')
    .where('ownerId', '==', authorId)
    .where('visibility', '==', 'public')
    .where('moderationStatus', '==', 'visible');
}

/** Keeps existing entries, whose `publishedAt` can be later than the content's `createdAt`. */
export function backfillFeed(
  followerId: string,
  followeeId: string,
  contentType: FeedContentType,
): Promise<void> {
  const latestContent = queryPublishedContent(contentType, followeeId)
    .orderBy('createdAt', 'desc')
    .select('createdAt')
    .limit(BACKFILL_COUNT);
  return firestore.runTransaction(async (transaction) => {
    if (!(await hasFollow(transaction, followerId, followeeId))) return;
    const { docs } = await transaction.get(latestContent);
    if (docs.length === 0) return;
    const entries = docs.map((document) => ({
      followerId,
      followeeId,
      contentType,
      contentId: document.id,
      publishedAt: document.get('createdAt'),
      expiresAt: computeExpiryTime(),
    }));
    const storedEntries = await transaction.getAll(
      ...entries.map((entry) => getEntryReference(followerId, entry)),
    );
    storedEntries.forEach((stored, index) => {
      if (!stored.exists) transaction.set(stored.ref, entries[index]);
    });
  });
}

export function removeFolloweeFromFeed(followerId: string, followeeId: string): Promise<void> {
  const entries = feedEntries
    .where('followerId', '==', followerId)
    .where('followeeId', '==', followeeId);
  return writeInPages(entries, async (transaction, page) => {
    if (await hasFollow(transaction, followerId, followeeId)) return;
    for (const entry of page) transaction.delete(entry.ref);
  });
}
