import { z } from 'zod';

import { documentIdSchema, type CallableContract, type RateLimit } from '../common';
import { insightContentSchema } from './insightContent';

/** Counts new insights only, so edits and repeats of a stored post are free. */
export const NEW_INSIGHT_RATE_LIMIT: RateLimit = { maxCalls: 50, windowSeconds: 24 * 60 * 60 };

export const publishInsightContract = {
  name: 'publishInsight',
  request: insightContentSchema.extend({ insightId: documentIdSchema }),
  response: z.custom<{ insightId: string }>(),
  rateLimit: { maxCalls: 200, windowSeconds: 60 * 60 },
} satisfies CallableContract;

export const deleteInsightContract = {
  name: 'deleteInsight',
  request: z.object({ insightId: documentIdSchema }),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 200, windowSeconds: 60 * 60 },
} satisfies CallableContract;
