import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

export type DocumentChange = Change<DocumentSnapshot>;

/** A deleted user or insight can remain as a record with `status: 'deleted'`. */
export function isMissingOrDeleted(snapshot: DocumentSnapshot): boolean {
  return !snapshot.exists || snapshot.get('status') === 'deleted';
}

export function hasChangedFields(
  { before, after }: DocumentChange,
  fields: readonly string[],
): boolean {
  return fields.some((field) => !isDeepStrictEqual(before.get(field), after.get(field)));
}
