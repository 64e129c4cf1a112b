import { z } from 'zod';

import { HOUR_SECONDS, type CallableContract } from '../common';

/** Called after a Google sign-in, which may have replaced an unverified registration. */
export const syncSessionRevocationContract = {
  name: 'syncSessionRevocation',
  request: z.object({}),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 100, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;
