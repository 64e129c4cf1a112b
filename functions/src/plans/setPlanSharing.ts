import { randomBytes } from 'node:crypto';

import { setPlanSharingContract } from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { createCallableError } from '../common/errors';
import { firestore } from '../common/firestore';

const SHARE_TOKEN_BYTES = 16;

const generateShareToken = (): string => randomBytes(SHARE_TOKEN_BYTES).toString('hex');

/** A shared plan keeps its token, so a retry does not invalidate a link that was already sent. */
export const setPlanSharing = defineCallable(setPlanSharingContract, ({ planId, isShared }, user) =>
  firestore.runTransaction(async (transaction) => {
    const plan = await transaction.get(firestore.doc(`plans/${planId}`));
    if (plan.get('ownerId') !== user.id) {
      throw createCallableError('not-found', `User ${user.id} owns no planId=${planId}.`);
    }
    const shareToken: string | null = isShared
      ? (plan.get('shareToken') ?? generateShareToken())
      : null;
    transaction.update(plan.ref, { visibility: isShared ? 'shared' : 'private', shareToken });
    return { shareToken };
  }),
);
