import type { UseQueryResult } from '@tanstack/react-query';
import type { User } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { getUserReference } from '@/services/accounts/users';
import { fetchDocument, watchDocument } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';

/** The live user record; `data` is null when it does not exist. */
export function useUser(userId: string): UseQueryResult<User | null> {
  const { backend } = useDependencies();
  const reference = getUserReference(backend, userId);
  return useLiveQuery({
    queryKey: createQueryKey('user', { userId }),
    queryFn: () => fetchDocument<User>(reference),
    subscribe: watchDocument<User>(reference),
    meta: MIRRORED,
  });
}
