import { useEffect } from 'react';

import { clearOtherAccounts, findStoredAccountUid } from '@/services/common/accountStorage';
import { watchConnectivity } from '@/services/common/connectivity';
import { watchSignedInUid } from '@/services/common/session';
import { setSignedInUid, type SessionState } from '@/store/sessionSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDependencies } from './useDependencies';

/** Follows Firebase's authentication state and the device's connectivity. Mount it once. */
export function useSession(): SessionState {
  const { backend } = useDependencies();
  const dispatch = useAppDispatch();

  useEffect(() => watchConnectivity(backend), [backend]);
  useEffect(
    () =>
      watchSignedInUid(backend.auth, findStoredAccountUid, (uid) => {
        dispatch(setSignedInUid(uid));
        void clearOtherAccounts(uid);
      }),
    [backend, dispatch],
  );

  return useAppSelector((state) => state.session);
}
