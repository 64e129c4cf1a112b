import type { UseMutationResult } from '@tanstack/react-query';
import type { PasswordCredentials } from '@wayleaf/domain';

import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { signUpWithPassword } from '@/services/accounts/signIn';

import { useSendVerificationEmail } from './useSendVerificationEmail';

export function useSignUp(): UseMutationResult<void, Error, PasswordCredentials> {
  const verificationEmail = useSendVerificationEmail();
  return useBackendMutation(signUpWithPassword, () => verificationEmail.mutate());
}
