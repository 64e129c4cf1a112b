import { useQuery } from '@tanstack/react-query';
import { isRevokedSession, type User } from '@wayleaf/domain';
import { useEffect } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { fetchAuthTime } from '@/services/accounts/credentials';
import { createQueryKey } from '@/services/common/queryKeys';

import { useSignOut } from './useSignOut';

/** Signs out as soon as the server revokes this session; Firebase alone takes up to an hour. */
export function useRevokedSessionSignOut(user: User | null | undefined): void {
  const { backend } = useDependencies();
  const signOut = useSignOut();
  const { data: authTime } = useQuery({
    queryKey: createQueryKey('authTime', { sessionsValidAfter: user?.sessionsValidAfter }),
    queryFn: () => fetchAuthTime(backend),
    enabled: user?.sessionsValidAfter !== undefined,
  });
  const isRevoked = !!user && authTime !== undefined && isRevokedSession(user, authTime);

  useEffect(() => {
    if (isRevoked) signOut();
  }, [isRevoked, signOut]);
}
