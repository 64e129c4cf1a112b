import { doc, type DocumentReference } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';

export function getUserReference({ firestore }: Backend, userId: string): DocumentReference {
  return doc(firestore, 'users', userId);
}
