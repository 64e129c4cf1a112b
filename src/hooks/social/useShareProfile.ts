import type { UserSummary } from '@wayleaf/domain';

import { showErrorToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

/** The link names the user's id, so it still works after a change of username. */
export function useShareProfile({ id, username }: UserSummary): () => void {
  const { device, linkOrigin } = useDependencies();
  const link = { url: `${linkOrigin}/users/${id}`, message: `@${username} on Wayleaf` };
  return () => void device.sharing.shareLink(link).catch(showErrorToast);
}
