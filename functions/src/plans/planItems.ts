import { PLAN_ITEM_QUERY_LIMIT } from '@wayleaf/domain';
import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

export function queryPlanItems(planId: string, ownerId: string): Query {
  return firestore
    .collection(`plans/${planId}/items`)
    .where('ownerId', '==', ownerId)
    .limit(PLAN_ITEM_QUERY_LIMIT);
}
