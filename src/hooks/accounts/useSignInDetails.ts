import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import {
  fetchSignInDetails,
  getSignInDetails,
  type SignInDetails,
} from '@/services/accounts/credentials';
import { createQueryKey } from '@/services/common/queryKeys';

/** Refreshes whenever the app returns to the foreground, as it does after a verification link. */
export function useSignInDetails(): SignInDetails {
  const { backend } = useDependencies();
  return useQuery({
    queryKey: createQueryKey('signInDetails'),
    queryFn: () => fetchSignInDetails(backend),
    initialData: () => getSignInDetails(backend),
    staleTime: 0,
  }).data;
}
