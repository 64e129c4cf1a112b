import { DAY_SECONDS, type RateLimit } from '../common';

/** How many of one user's trips enter their followers' feeds. Later ones stay on the profile. */
export const FEED_TRIP_RATE_LIMIT: RateLimit = { maxCalls: 50, windowSeconds: DAY_SECONDS };

export type FeedContentType = 'insight' | 'trip';

/** `feedEntries/{followerId}_{contentType}_{contentId}`: one row of a user's Following feed. */
export interface FeedEntry {
  id: string;
  followerId: string;
  followeeId: string;
  contentType: FeedContentType;
  contentId: string;
  publishedAt: number;
}

/** `followeeCities/{followerId}_{followeeId}`: the cities of the followee's public trips. */
export interface FolloweeCities {
  id: string;
  followerId: string;
  followeeId: string;
  cityIds: string[];
}
