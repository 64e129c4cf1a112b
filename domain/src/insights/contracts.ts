import { z } from 'zod';

import { createTextSchema, type CallableContract } from '../common';
import type { Insight } from './insight';

export const INSIGHT_QUERY_MIN_LENGTH = 2;
export const INSIGHT_QUERY_MAX_LENGTH = 100;
export const INSIGHT_SEARCH_MAX_RESULTS = 20;

export const searchInsightsContract = {
  name: 'searchInsights',
  request: z.object({
    query: createTextSchema({ min: INSIGHT_QUERY_MIN_LENGTH, max: INSIGHT_QUERY_MAX_LENGTH }),
  }),
  /** Published insights, best match first. */
  response: z.custom<{ insights: Insight[] }>(),
  rateLimit: { maxCalls: 60, windowSeconds: 60 },
} satisfies CallableContract;
