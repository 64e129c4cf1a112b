import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { getSignInDetails, sendVerificationEmail } from '@/services/accounts/credentials';

export function useSendVerificationEmail(): UseMutationResult<void, Error, void> {
  const { backend } = useDependencies();
  return useMutation<void>({
    mutationFn: () => sendVerificationEmail(backend),
    onSuccess: () => showToast(`We sent a verification link to ${getSignInDetails(backend).email}`),
    onError: showErrorToast,
  });
}
