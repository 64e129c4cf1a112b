import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAccount } from '@/hooks/common/useAccount';
import { useAppStore } from '@/hooks/common/useAppStore';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useUploadPauseReason } from '@/hooks/media/useUploadPauseReason';
import { createQueryKey } from '@/services/common/queryKeys';
import { clearOtherAccountFiles } from '@/services/media/keptFiles';
import { persistUploadQueue } from '@/store/uploadQueuePersistence';
import { setUploadPauseReason } from '@/store/uploadQueueSlice';
import { startUploadQueueWorker } from '@/store/uploadQueueWorker';

/** Photo lists are fetched again after a batch of uploads, not after each one. */
const REFRESH_DELAY_MS = 2000;

/** Runs the signed-in account's upload queue. Mount it once. */
export function UploadQueueRunner(): null {
  const { backend, device, mediaStore } = useDependencies();
  const { uid, storage } = useAccount();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const pauseReason = useUploadPauseReason();
  const refreshPhotos = useDebouncedCallback(
    () => queryClient.invalidateQueries({ queryKey: createQueryKey('photos') }),
    REFRESH_DELAY_MS,
  );

  useEffect(() => void store.dispatch(setUploadPauseReason(pauseReason)), [pauseReason, store]);

  useEffect(
    () => persistUploadQueue({ store, storage, mediaDevice: device.media, uid }),
    [device, storage, store, uid],
  );

  useEffect(() => {
    const { photoLibrary } = device;
    const services = { backend, mediaStore, photoLibrary, uid };
    return startUploadQueueWorker({ ...services, store, onSettled: refreshPhotos });
  }, [backend, device, mediaStore, refreshPhotos, store, uid]);

  useEffect(() => {
    // This component unmounts before or during sign-out, so the listener ends itself instead.
    const unsubscribe = onAuthStateChanged(backend.auth, (authUser) => {
      if (authUser?.uid !== uid) unsubscribe();
      void clearOtherAccountFiles(device.media, authUser?.uid ?? null);
    });
  }, [backend, device, uid]);

  return null;
}
