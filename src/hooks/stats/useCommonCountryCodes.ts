import { listCountryCodes, type PeriodStats } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';

import { useStats } from './useStats';

/** The countries in `stats` that the viewer has visited too. Empty when `userId` is the viewer. */
export function useCommonCountryCodes(userId: string, stats: PeriodStats): string[] {
  const { uid } = useAccount();
  const ownStats = useStats(uid).data;
  if (userId === uid || !ownStats) return [];
  const ownCountryCodes = new Set(listCountryCodes(ownStats));
  return listCountryCodes(stats).filter((code) => ownCountryCodes.has(code));
}
