import { listUnique, splitIntoChunks, type Insight } from '@wayleaf/domain';

import { isBlocked } from '../social/relationships';

/**
 * The first `limit` insights without a block between `userId` and the author, in either direction.
 * Authors are checked one chunk at a time, so the usual cost is two reads per result.
 */
export async function takeUnblockedInsights<Item extends Pick<Insight, 'authorId'>>(
  userId: string,
  insights: Item[],
  limit: number,
): Promise<Item[]> {
  const isBlockedByAuthorId = new Map<string, boolean>();
  const unblocked: Item[] = [];
  for (const chunk of splitIntoChunks(insights, limit)) {
    const authorIds = listUnique(chunk.map(({ authorId }) => authorId));
    await Promise.all(
      authorIds
        .filter((authorId) => !isBlockedByAuthorId.has(authorId))
        .map(async (id) => isBlockedByAuthorId.set(id, await isBlocked(userId, id))),
    );
    unblocked.push(...chunk.filter(({ authorId }) => !isBlockedByAuthorId.get(authorId)));
    if (unblocked.length >= limit) break;
  }
  return unblocked.slice(0, limit);
}
