import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/common/useAppStore';

import { AccountGate } from './AccountGate';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector((state) => state.session.uid !== null);
  if (!isSignedIn) return <SignedOutNavigator />;
  return (
    <AccountGate>
      <SignedInNavigator />
    </AccountGate>
  );
}
