import {
  getTargetKey,
  isActiveUser,
  moderateContentContract,
  type ModerationAction,
  type ReportTarget,
  type User,
} from '@wayleaf/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { createCallableError } from '../common/errors';
import { firestore, toEntity } from '../common/firestore';
import {
  getTargetOwnerId,
  getTargetReference,
  queryOpenReports,
  toInsightVisibility,
} from './targets';

function getTargetFields(
  { targetType }: ReportTarget,
  action: ModerationAction,
  owner: User,
): Record<string, string | null> {
  const isRestricted = action === 'restrict';
  if (targetType === 'trip') return { moderationStatus: isRestricted ? 'hidden' : 'visible' };
  if (targetType === 'insight') {
    if (isRestricted) return toInsightVisibility('moderator');
    return toInsightVisibility(isActiveUser(owner) ? null : 'suspension');
  }
  if (isRestricted && owner.role === 'moderator') {
    throw createCallableError('failed-precondition', `User ${owner.id} has role=moderator.`, {
      userMessage: "A moderator's account can't be suspended.",
    });
  }
  return { status: isRestricted ? 'suspended' : 'active' };
}

/** The reports about a deleted target are resolved too, and the target is left as it is. */
async function applyAction(
  transaction: Transaction,
  target: ReportTarget,
  action: ModerationAction,
  moderatorId: string,
): Promise<void> {
  const snapshot = await transaction.get(getTargetReference(target));
  const openReports = await transaction.get(queryOpenReports(target).select());
  const targetOwnerId = getTargetOwnerId(target, snapshot);
  if (targetOwnerId) {
    const owner = toEntity<User>(await transaction.get(firestore.doc(`users/${targetOwnerId}`)));
    transaction.update(snapshot.ref, getTargetFields(target, action, owner));
  }

  const now = FieldValue.serverTimestamp();
  const restriction = firestore.doc(`restrictions/${getTargetKey(target)}`);
  if (targetOwnerId && action === 'restrict') {
    transaction.set(restriction, { ...target, targetOwnerId, moderatorId, createdAt: now });
  } else {
    transaction.delete(restriction);
  }
  for (const report of openReports.docs) {
    transaction.update(report.ref, { status: 'resolved', resolution: action, resolvedAt: now });
  }
}

export const moderateContent = defineCallable(
  moderateContentContract,
  async ({ action, ...target }, moderator) => {
    await firestore.runTransaction((transaction) =>
      applyAction(transaction, target, action, moderator.id),
    );
    return {};
  },
  { requiresModerator: true },
);
