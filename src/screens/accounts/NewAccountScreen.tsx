import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useBackendMutation } from '@/hooks/common/useBackendMutation';
import { createUserRecord } from '@/services/accounts/users';
import { getErrorCode } from '@/services/common/errors';
import { createQueryKey } from '@/services/common/queryKeys';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { DeletedAccountScreen } from './DeletedAccountScreen';

/** Creates the user record of an account that has none. */
export function NewAccountScreen(): ReactElement {
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  const { mutate, error } = useBackendMutation(createUserRecord, () =>
    queryClient.invalidateQueries(
      { queryKey: createQueryKey('user', { userId: uid }) },
      { throwOnError: true },
    ),
  );
  useEffect(() => mutate(uid), [mutate, uid]);

  // The rules refuse this write only for an account that is being deleted.
  if (getErrorCode(error) === 'permission-denied') return <DeletedAccountScreen />;
  return <AccountLoadingScreen error={error} onRetry={() => mutate(uid)} />;
}
