import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { AccountContext } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useSession } from '@/hooks/common/useSession';
import { createAccountStorage } from '@/services/common/accountStorage';
import { createQueryClient } from '@/services/common/queryClient';

/** Gives each account its own storage and query cache, and remounts `children` on a change. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { auth } = useDependencies().backend;
  const { isRestoring, uid } = useSession();
  const account = useMemo(
    () => (uid ? { uid, storage: createAccountStorage(auth, uid) } : null),
    [auth, uid],
  );
  const queryClient = useMemo(() => createQueryClient(account?.storage), [account]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => {
    if (!isRestoring) void SplashScreen.hideAsync();
  }, [isRestoring]);

  if (isRestoring) return null;
  return (
    <QueryClientProvider key={uid} client={queryClient}>
      <AccountContext value={account}>{children}</AccountContext>
    </QueryClientProvider>
  );
}
