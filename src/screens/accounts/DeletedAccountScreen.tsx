import type { ReactElement } from 'react';

import { EmptyState, FormScreen } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';

export function DeletedAccountScreen(): ReactElement {
  const signOut = useSignOut();
  return (
    <FormScreen>
      <EmptyState
        icon="trash-outline"
        accent="neutral"
        title="This account has been deleted"
        message="Its trips, photos and other records will be fully erased within 30 days."
        action={{ label: 'Back to sign in', onPress: signOut }}
      />
    </FormScreen>
  );
}
