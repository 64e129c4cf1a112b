import type { User } from '@wayleaf/domain';
import type { PropsWithChildren, ReactElement } from 'react';

import { CurrentUserContext } from '@/hooks/accounts/useCurrentUser';
import { useOnboardingStatus } from '@/hooks/accounts/useOnboardingStatus';
import { usePendingLinks } from '@/hooks/accounts/usePendingLinks';
import { useRevokedSessionSignOut } from '@/hooks/accounts/useRevokedSessionSignOut';
import { useUser } from '@/hooks/accounts/useUser';
import { useAccount } from '@/hooks/common/useAccount';
import { AccountLoadingScreen } from '@/screens/accounts/AccountLoadingScreen';
import { DeletedAccountScreen } from '@/screens/accounts/DeletedAccountScreen';
import { NewAccountScreen } from '@/screens/accounts/NewAccountScreen';

import { OnboardingNavigator } from './OnboardingNavigator';
import { SuspendedNavigator } from './SuspendedNavigator';

function OnboardingGate({ user, children }: PropsWithChildren<{ user: User }>): ReactElement {
  const { isOnboarding, finishOnboarding } = useOnboardingStatus(user);
  if (isOnboarding) return <OnboardingNavigator user={user} onFinish={finishOnboarding} />;
  return (
    <CurrentUserContext value={user}>
      {user.status === 'suspended' ? <SuspendedNavigator /> : children}
    </CurrentUserContext>
  );
}

/** Renders `children` for an active user who has completed onboarding. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const { data: user, error, refetch } = useUser(useAccount().uid);
  usePendingLinks();
  useRevokedSessionSignOut(user);

  if (user === undefined) return <AccountLoadingScreen error={error} onRetry={refetch} />;
  if (user === null) return <NewAccountScreen />;
  if (user.status === 'deleted') return <DeletedAccountScreen />;
  return <OnboardingGate user={user}>{children}</OnboardingGate>;
}
