import { z } from 'zod';

import { CATEGORIES, categorySchema, documentIdSchema, type CallableContract } from '../common';
import { PLAN_MAX_DAYS, type PlanPlace } from '../plans';

export const DEFAULT_ITINERARY_DAY_COUNT = 3;

/** An insight's place, or a sight from the guide when `insightId` is null. */
export interface ProposedStop extends PlanPlace {
  id: string;
  /** The insight's title or the sight's description. */
  summary: string;
}

export interface ItineraryProposal {
  /** One entry for each requested day; a day may be empty. */
  stopsByDay: ProposedStop[][];
  /** True when the insights and sights were too few to fill every day. */
  hasRunOut: boolean;
}

export const proposeItineraryContract = {
  name: 'proposeItinerary',
  request: z.object({
    cityId: documentIdSchema,
    dayCount: z.number().int().min(1).max(PLAN_MAX_DAYS),
    /** `other` selects the guide's landmarks. */
    interests: z
      .array(categorySchema)
      .min(1, 'Choose at least one interest.')
      .max(CATEGORIES.length),
  }),
  response: z.custom<ItineraryProposal>(),
  rateLimit: { maxCalls: 40, windowSeconds: 60 },
} satisfies CallableContract;
