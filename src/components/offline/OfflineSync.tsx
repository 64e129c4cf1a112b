import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { startOfflineSync } from '@/hooks/offline/startOfflineSync';
import { getMirror } from '@/services/common/mirror';

/** Keeps the offline mirror current while it is mounted. */
export function OfflineSync(): null {
  const { backend, mediaStore, device } = useDependencies();
  const { uid, storage } = useAccount();
  const { avatarMediaId } = useCurrentUser();
  const queryClient = useQueryClient();
  const mediaDevice = device.media;

  useEffect(() => {
    const mirror = getMirror(storage);
    const account = { uid, storage, mirror, avatarMediaId };
    return startOfflineSync({ ...account, backend, mediaStore, mediaDevice, queryClient });
  }, [avatarMediaId, backend, mediaDevice, mediaStore, queryClient, storage, uid]);

  return null;
}
