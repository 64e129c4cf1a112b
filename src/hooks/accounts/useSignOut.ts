import { signOut } from 'firebase/auth';
import { useCallback } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { clearPendingLink } from '@/navigation/pendingLink';

/** Works offline. The session's listener then erases the account's data from the device. */
export function useSignOut(): () => void {
  const { auth } = useDependencies().backend;
  return useCallback(() => {
    clearPendingLink();
    void signOut(auth);
  }, [auth]);
}
