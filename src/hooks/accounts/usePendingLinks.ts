import { useEffect } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { watchPendingLinks } from '@/navigation/pendingLink';

/** Keeps a link that is opened during sign-in or onboarding, so that it opens afterwards. */
export function usePendingLinks(): void {
  const { linkOrigin } = useDependencies();
  useEffect(() => watchPendingLinks(linkOrigin), [linkOrigin]);
}
