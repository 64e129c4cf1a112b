import type { UserSummary } from '@wayleaf/domain';

import { useShareLink } from '@/hooks/common/useShareLink';

/** The link names the user's id, so it still works after a change of username. */
export function useShareProfile({ id, username }: UserSummary): () => void {
  const shareLink = useShareLink();
  return () => shareLink(`/users/${id}`, `@${username} on Wayleaf`);
}
