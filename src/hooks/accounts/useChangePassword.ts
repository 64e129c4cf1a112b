import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic, showToast } from '@/components/ui';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { changePassword } from '@/services/accounts/credentials';
import { createQueryKey } from '@/services/common/queryKeys';

export function useChangePassword(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useBackendMutation(changePassword, () => {
    playHaptic('success');
    showToast('Password saved');
    void queryClient.invalidateQueries({ queryKey: createQueryKey('signInDetails') });
  });
}
