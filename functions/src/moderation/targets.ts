import type { ReportTarget } from '@wayleaf/domain';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';
import { isMissingOrDeleted } from '../common/snapshots';

/** `insights.hiddenBy`, which decides what undoes the hiding. */
export type HiddenBy = 'reports' | 'moderator' | 'suspension';

export function getTargetReference({ targetType, targetId }: ReportTarget): DocumentReference {
  return firestore.doc(`${targetType}s/${targetId}`);
}

/** Null when the target is missing or deleted. */
export function getTargetOwnerId(
  { targetType }: ReportTarget,
  snapshot: DocumentSnapshot,
): string | null {
  if (isMissingOrDeleted(snapshot)) return null;
  if (targetType === 'user') return snapshot.id;
  return snapshot.get(targetType === 'insight' ? 'authorId' : 'ownerId');
}

export function queryOpenReports({ targetType, targetId }: ReportTarget): Query {
  return firestore
    .collection('reports')
    .where('targetId', '==', targetId)
    .where('targetType', '==', targetType)
    .where('status', '==', 'open');
}

/** The fields of an insight that is hidden for the given cause, or published for null. */
export function toInsightVisibility(hiddenBy: HiddenBy | null): Record<string, string | null> {
  return { status: hiddenBy ? 'hidden' : 'published', hiddenBy };
}
