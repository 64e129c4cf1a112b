import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { createCallableError } from '../common/errors';

export function assertAuthor(insight: DocumentSnapshot, uid: string): void {
  if (insight.get('authorId') === uid) return;
  throw createCallableError(
    'permission-denied',
    `User ${uid} is not the author of insightId=${insight.id}.`,
  );
}
