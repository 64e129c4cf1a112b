import { z } from 'zod';

import { HOUR_SECONDS, type CallableContract } from '../common';

/** The maximum age of the ID token's `auth_time` for `deleteAccount`. */
export const RECENT_SIGN_IN_SECONDS = 5 * 60;

export const deleteAccountContract = {
  name: 'deleteAccount',
  request: z.object({}),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 20, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;
