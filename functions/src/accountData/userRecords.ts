import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

const createFieldQuery = (collection: string, field: string) => (uid: string) =>
  firestore.collection(collection).where(field, '==', uid);

/** The user's own records. An export has one file for each, and a deletion removes them. */
export const OWN_RECORDS = {
  photos: createFieldQuery('photos', 'ownerId'),
  trips: createFieldQuery('trips', 'ownerId'),
  planItems: (uid) => firestore.collectionGroup('items').where('ownerId', '==', uid),
  plans: createFieldQuery('plans', 'ownerId'),
  plansSharedWithMe: createFieldQuery('planViewers', 'viewerId'),
  insights: createFieldQuery('insights', 'authorId'),
  savedInsights: createFieldQuery('saves', 'userId'),
  assistantMessages: createFieldQuery('chatMessages', 'userId'),
  following: createFieldQuery('follows', 'followerId'),
  followers: createFieldQuery('follows', 'followeeId'),
  blockedUsers: (uid) => firestore.collection(`users/${uid}/blockedUsers`),
  stats: (uid) => firestore.collection(`users/${uid}/stats`),
  reports: createFieldQuery('reports', 'reporterId'),
  restrictions: createFieldQuery('restrictions', 'targetOwnerId'),
} satisfies Record<string, (uid: string) => Query>;

/** Derived records, and other users' records that name the user. These are never exported. */
export const RELATED_RECORDS = {
  usernames: createFieldQuery('usernames', 'uid'),
  searchEntries: createFieldQuery('searchEntries', 'authorId'),
  entriesInOwnFeed: createFieldQuery('feedEntries', 'followerId'),
  entriesInOtherFeeds: createFieldQuery('feedEntries', 'followeeId'),
  citiesOfFollowees: createFieldQuery('followeeCities', 'followerId'),
  citiesForFollowers: createFieldQuery('followeeCities', 'followeeId'),
  planViewers: createFieldQuery('planViewers', 'ownerId'),
  blocksByOthers: (uid) =>
    firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', uid),
  reportsByOthers: createFieldQuery('reports', 'targetOwnerId'),
  assistantQuotaSlots: createFieldQuery('assistantQuotaSlots', 'userId'),
  unreferencedMedia: createFieldQuery('unreferencedMedia', 'ownerId'),
  rateLimits: createFieldQuery('rateLimits', 'subject'),
} satisfies Record<string, (uid: string) => Query>;
