// SCAFFOLD (accounts): add the loading, error, onboarding and suspended states.
import type { PropsWithChildren, ReactElement } from 'react';

import { CurrentUserContext } from '@/hooks/accounts/useCurrentUser';
import { useUser } from '@/hooks/accounts/useUser';
import { useAccount } from '@/hooks/common/useAccount';

/** Renders `children` once the signed-in user has completed onboarding. */
export function AccountGate({ children }: PropsWithChildren): ReactElement | null {
  const { data: user } = useUser(useAccount().uid);
  if (!user?.username) return null;
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}
