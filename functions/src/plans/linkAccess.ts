import {
  isActiveUser,
  toUserSummary,
  type Plan,
  type SharedPlanResult,
  type SharedPlanSummary,
  type User,
} from '@wayleaf/domain';

import { fetchEntity, firestore, toEntity } from '../common/firestore';
import { isBlocked, isFollowing } from '../social/relationships';

export type LinkAccess =
  | { status: 'available'; plan: SharedPlanSummary }
  | { status: 'ownerSuspended' }
  | Exclude<SharedPlanResult, { status: 'available' }>;

/** Decides from the current plan, follow and blocks, so a revocation needs no trigger. */
export async function checkLinkAccess(shareToken: string, viewerId: string): Promise<LinkAccess> {
  const plansQuery = firestore.collection('plans').where('shareToken', '==', shareToken).limit(1);
  const [document] = (await plansQuery.get()).docs;
  if (document?.get('visibility') !== 'shared') return { status: 'invalid' };

  const { id, ownerId, name, city, startDate, days, itemCount, insightIds } =
    toEntity<Plan>(document);
  const [user, isFollower] = await Promise.all([
    fetchEntity<User>(`users/${ownerId}`),
    ownerId === viewerId || isFollowing(viewerId, ownerId),
  ]);
  if (user?.status === 'suspended') return { status: 'ownerSuspended' };
  if (!user || !isActiveUser(user)) return { status: 'invalid' };

  const owner = toUserSummary(user);
  if (!isFollower) {
    const hasBlock = await isBlocked(viewerId, ownerId);
    return hasBlock ? { status: 'invalid' } : { status: 'followRequired', owner };
  }
  const counts = { itemCount: itemCount ?? 0, insightIds: insightIds ?? [] };
  return {
    status: 'available',
    plan: { id, name, city, startDate, days, ...counts, shareToken, owner },
  };
}
