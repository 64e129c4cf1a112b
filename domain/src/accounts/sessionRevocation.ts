import { z } from 'zod';

import type { CallableContract } from '../common';

/** Called after a Google sign-in, which may have replaced an unverified registration. */
export const syncSessionRevocationContract = {
  name: 'syncSessionRevocation',
  request: z.object({}),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 100, windowSeconds: 3600 },
} satisfies CallableContract;
