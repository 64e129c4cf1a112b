import type { UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { deleteAccount } from '@/services/accountData/accountData';

/** Signs out afterwards, which erases the account's data from the device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const signOut = useSignOut();
  return useBackendMutation(deleteAccount, () => {
    signOut();
    showToast('Your account has been deleted');
  });
}
