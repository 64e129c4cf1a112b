import { z } from 'zod';

import {
  DAY_SECONDS,
  documentIdSchema,
  HOUR_SECONDS,
  type CallableContract,
  type RateLimit,
} from '../common';
import { insightContentSchema } from './insightContent';

/** Counts new insights only, so edits and repeats of a stored post are free. */
export const NEW_INSIGHT_RATE_LIMIT: RateLimit = { maxCalls: 50, windowSeconds: DAY_SECONDS };

export const publishInsightContract = {
  name: 'publishInsight',
  request: insightContentSchema.extend({ insightId: documentIdSchema }),
  response: z.custom<{ insightId: string }>(),
  rateLimit: { maxCalls: 200, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;

export const deleteInsightContract = {
  name: 'deleteInsight',
  request: z.object({ insightId: documentIdSchema }),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 200, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;
