import { openSharedPlanContract, type PlanItem, type SharedPlanSummary } from '@wayleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { firestore, toEntity } from '../common/firestore';
import { checkLinkAccess } from './linkAccess';
import { queryPlanItems } from './planItems';

/** Lists the plan under the viewer's "Shared with me". The record grants no access. */
async function recordViewer(plan: SharedPlanSummary, viewerId: string): Promise<void> {
  const { shareToken, owner } = plan;
  if (viewerId === owner.id) return;
  const reference = firestore.doc(`planViewers/${shareToken}_${viewerId}`);
  if ((await reference.get()).exists) return;
  const openedAt = FieldValue.serverTimestamp();
  await reference.set({ viewerId, ownerId: owner.id, shareToken, openedAt });
}

export const openSharedPlan = defineCallable(
  openSharedPlanContract,
  async ({ shareToken }, user) => {
    const access = await checkLinkAccess(shareToken, user.id);
    // A viewer is not told about the suspension.
    if (access.status === 'ownerSuspended') return { status: 'invalid' } as const;
    if (access.status !== 'available') return access;
    const { plan } = access;
    const [{ docs }] = await Promise.all([
      queryPlanItems(plan.id, plan.owner.id).get(),
      recordViewer(plan, user.id),
    ]);
    return { ...access, items: docs.map((document) => toEntity<PlanItem>(document)) };
  },
);
