import { AUTO_HIDE_REPORT_COUNT, type ReportReason, type ReportTarget } from '@wayleaf/domain';
import { subHours } from 'date-fns/subHours';

import { firestore } from '../../functions/src/common/firestore';
import {
  getTargetOwnerId,
  getTargetReference,
  toInsightVisibility,
} from '../../functions/src/moderation/targets';

interface SeedReports extends ReportTarget {
  reasons: ReportReason[];
}

const REPORTER_IDS = ['kenji', 'freya', 'deniz', 'amina'];

const REPORTED_TARGETS: SeedReports[] = [
  { targetType: 'insight', targetId: 'insight-47', reasons: ['false', 'false', 'spam'] },
  { targetType: 'trip', targetId: 'longtext-trams', reasons: ['spam'] },
  { targetType: 'insight', targetId: 'insight-13', reasons: ['spam', 'other'] },
  { targetType: 'user', targetId: 'tomas', reasons: ['offensive'] },
];

async function seedTargetReports(
  { reasons, ...target }: SeedReports,
  createdAt: Date,
): Promise<void> {
  const snapshot = await getTargetReference(target).get();
  const targetOwnerId = getTargetOwnerId(target, snapshot);
  if (!targetOwnerId) return;
  const reporterIds = REPORTER_IDS.filter((id) => id !== targetOwnerId);
  const batch = firestore.batch();
  reasons.forEach((reason, index) => {
    batch.set(firestore.doc(`reports/${target.targetId}_${reporterIds[index]}`), {
      ...target,
      targetOwnerId,
      insightId: target.targetType === 'insight' ? target.targetId : null,
      reporterId: reporterIds[index],
      reason,
      status: 'open',
      createdAt,
    });
  });
  if (reasons.length >= AUTO_HIDE_REPORT_COUNT) {
    batch.update(snapshot.ref, toInsightVisibility('reports'));
  }
  await batch.commit();
}

export async function seedReports(now: Date): Promise<void> {
  await Promise.all(
    REPORTED_TARGETS.map((target, index) =>
      seedTargetReports(target, subHours(now, 1 + 5 * index)),
    ),
  );
}
