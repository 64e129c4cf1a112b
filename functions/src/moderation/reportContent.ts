import {
  AUTO_HIDE_REPORT_COUNT,
  isActiveUser,
  isTripPublic,
  reportContentContract,
  type ReportReason,
  type ReportTarget,
  type Trip,
  type User,
} from '@wayleaf/domain';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { createCallableError } from '../common/errors';
import { firestore, toEntity } from '../common/firestore';
import {
  getTargetOwnerId,
  getTargetReference,
  queryOpenReports,
  toInsightVisibility,
} from './targets';

/** An insight that awaits review still takes reports: the reporter may have loaded it earlier. */
function isReportable({ targetType }: ReportTarget, snapshot: DocumentSnapshot): boolean {
  if (targetType === 'insight') return snapshot.get('hiddenBy') !== 'moderator';
  if (targetType === 'trip') return isTripPublic(toEntity<Trip>(snapshot));
  return isActiveUser(toEntity<User>(snapshot));
}

async function fetchReportedOwnerId(target: ReportTarget, reporterId: string): Promise<string> {
  const snapshot = await getTargetReference(target).get();
  const ownerId = getTargetOwnerId(target, snapshot);
  if (ownerId === reporterId) {
    throw createCallableError('failed-precondition', `The caller owns ${snapshot.ref.path}.`, {
      userMessage: "You can't report yourself or your own posts.",
    });
  }
  // One error for missing and private targets, so that a private trip's id cannot be confirmed.
  if (!ownerId || !isReportable(target, snapshot)) {
    throw createCallableError('not-found', `${snapshot.ref.path} is missing or not public.`);
  }
  return ownerId;
}

/** A resolved report stays resolved, so its reporter cannot hide a restored insight again. */
async function createReportOnce(
  target: ReportTarget,
  reporterId: string,
  reason: ReportReason,
): Promise<string> {
  const targetOwnerId = await fetchReportedOwnerId(target, reporterId);
  const reportId = `${target.targetId}_${reporterId}`;
  return firestore.runTransaction(async (transaction) => {
    // Clients choose ids, so targets of different types can share one. No `targetId` has a colon.
    const [plain, prefixed] = await transaction.getAll(
      firestore.doc(`reports/${reportId}`),
      firestore.doc(`reports/${target.targetType}:${reportId}`),
    );
    if (prefixed.exists) return prefixed.id;
    if (plain.get('targetType') === target.targetType) return plain.id;
    const reference = plain.exists ? prefixed.ref : plain.ref;
    transaction.create(reference, {
      ...target,
      targetOwnerId,
      insightId: target.targetType === 'insight' ? target.targetId : null,
      reporterId,
      reason,
      status: 'open',
      createdAt: FieldValue.serverTimestamp(),
    });
    return reference.id;
  });
}

function hideInsightAtThreshold(target: ReportTarget): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const insight = await transaction.get(getTargetReference(target));
    // Reports take over from a suspension, so that lifting it does not publish the insight.
    if (insight.get('status') !== 'published' && insight.get('hiddenBy') !== 'suspension') return;
    const { size } = await transaction.get(queryOpenReports(target).limit(AUTO_HIDE_REPORT_COUNT));
    if (size < AUTO_HIDE_REPORT_COUNT) return;
    transaction.update(insight.ref, toInsightVisibility('reports'));
  });
}

export const reportContent = defineCallable(
  reportContentContract,
  async ({ reason, ...target }, user) => {
    const reportId = await createReportOnce(target, user.id, reason);
    if (target.targetType === 'insight') await hideInsightAtThreshold(target);
    return { reportId };
  },
);
