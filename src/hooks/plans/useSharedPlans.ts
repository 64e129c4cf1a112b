import { useQueryClient } from '@tanstack/react-query';
import type { SharedPlanSummary } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';

import { getSharedPlansQueryOptions } from './planQueries';

/** The plans whose links the user has opened and can still open. Mirrored. */
export function useSharedPlans(): PagedQuery<SharedPlanSummary> {
  const { backend } = useDependencies();
  return usePagedQuery(getSharedPlansQueryOptions(backend, useQueryClient()));
}
