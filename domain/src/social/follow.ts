/** `follows/{followerId}_{followeeId}` */
export interface Follow {
  id: string;
  followerId: string;
  followeeId: string;
  createdAt: number;
}

export type FollowListName = 'followers' | 'following';

export function getFollowPath(followerId: string, followeeId: string): string {
  return `follows/${followerId}_${followeeId}`;
}

export function getBlockPath(blockerId: string, blockedUserId: string): string {
  return `users/${blockerId}/blockedUsers/${blockedUserId}`;
}
