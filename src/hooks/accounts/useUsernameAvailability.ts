import { useQuery } from '@tanstack/react-query';
import { usernameSchema } from '@wayleaf/domain';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/input';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { isUsernameAvailable } from '@/services/accounts/users';
import { createQueryKey } from '@/services/common/queryKeys';

/** `unknown` covers invalid text and a failed check; saving decides in every case. */
export type UsernameAvailability = 'unknown' | 'checking' | 'available' | 'taken';

export function useUsernameAvailability(text: string): UsernameAvailability {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const username = usernameSchema.safeParse(text).data ?? '';
  const [debouncedUsername] = useDebounce(username, SEARCH_DEBOUNCE_MS);
  const { data: isAvailable, isError } = useQuery({
    queryKey: createQueryKey('usernameAvailability', { username }),
    queryFn: () => isUsernameAvailable(backend, uid, username),
    enabled: username !== '' && username === debouncedUsername,
    staleTime: 0,
  });

  if (username === '' || isError) return 'unknown';
  if (isAvailable === undefined) return 'checking';
  return isAvailable ? 'available' : 'taken';
}
