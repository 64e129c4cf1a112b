import type { Plan } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';

import { getPlansQueryOptions } from './planQueries';

/** The signed-in user's plans, most recently changed first. Mirrored. */
export function usePlans(): PagedQuery<Plan> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return usePagedQuery(getPlansQueryOptions(backend, uid));
}
