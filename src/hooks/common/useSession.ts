import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { clearOtherAccounts } from '@/services/common/accountStorage';
import { watchConnectivity } from '@/services/common/connectivity';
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
      onAuthStateChanged(backend.auth, (authUser) => {
        const uid = authUser?.uid ?? null;
        dispatch(setSignedInUid(uid));
        void clearOtherAccounts(uid);
      }),
    [backend, dispatch],
  );

  return useAppSelector((state) => state.session);
}
