import { z } from 'zod';

import type { UserSummary } from '../accounts';
import { documentIdSchema, type CallableContract } from '../common';
import type { PlanItem, PlanSummary } from './plan';

export interface SharedPlanSummary extends PlanSummary {
  shareToken: string;
  owner: UserSummary;
}

export type SharedPlanResult =
  | { status: 'available'; plan: SharedPlanSummary; items: PlanItem[] }
  | { status: 'followRequired'; owner: UserSummary }
  // A revoked link, an unknown link and a blocked caller are indistinguishable.
  | { status: 'invalid' };

export interface SharedPlanPage {
  items: SharedPlanSummary[];
  nextCursor: number | null;
  /** Links that the caller opened and can open no longer, whose offline copies the app erases. */
  revokedTokens: string[];
}

export const setPlanSharingContract = {
  name: 'setPlanSharing',
  request: z.object({ planId: documentIdSchema, isShared: z.boolean() }),
  response: z.custom<{ shareToken: string | null }>(),
  rateLimit: { maxCalls: 30, windowSeconds: 60 },
} satisfies CallableContract;

export const openSharedPlanContract = {
  name: 'openSharedPlan',
  request: z.object({ shareToken: documentIdSchema }),
  response: z.custom<SharedPlanResult>(),
  rateLimit: { maxCalls: 120, windowSeconds: 60 },
} satisfies CallableContract;

export const listSharedPlansContract = {
  name: 'listSharedPlans',
  request: z.object({ cursor: z.number().int().min(0).max(1e14).nullable() }),
  response: z.custom<SharedPlanPage>(),
  rateLimit: { maxCalls: 60, windowSeconds: 60 },
} satisfies CallableContract;

export function formatPlanLink(linkOrigin: string, shareToken: string): string {
  return `${linkOrigin}/plans/shared/${shareToken}`;
}
