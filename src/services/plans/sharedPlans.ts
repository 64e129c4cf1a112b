import {
  listSharedPlansContract,
  openSharedPlanContract,
  setPlanSharingContract,
  type SharedPlanPage,
  type SharedPlanResult,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';

/** Returns the plan's share token, which is null for a private plan. */
export async function setPlanSharing(
  backend: Backend,
  planId: string,
  isShared: boolean,
): Promise<string | null> {
  return (await callFunction(backend, setPlanSharingContract, { planId, isShared })).shareToken;
}

export async function openSharedPlan(
  backend: Backend,
  shareToken: string,
): Promise<SharedPlanResult> {
  const request = openSharedPlanContract.request.safeParse({ shareToken });
  if (!request.success) return { status: 'invalid' };
  return callFunction(backend, openSharedPlanContract, request.data);
}

export function fetchSharedPlanPage(
  backend: Backend,
  cursor: number | null,
): Promise<SharedPlanPage> {
  return callFunction(backend, listSharedPlansContract, { cursor });
}
