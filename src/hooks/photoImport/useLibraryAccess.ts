import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui';
import type { LibraryAccess } from '@/device/photoLibrary';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';

const ACCESS_KEY = createQueryKey('libraryAccess');

export function canReadLibrary(access: LibraryAccess | undefined): boolean {
  return access === 'full' || access === 'limited';
}

/** The permission. Also refreshes it and the asset lists when the library changes. */
export function useLibraryAccess(): UseQueryResult<LibraryAccess> {
  const { photoLibrary } = useDependencies().device;
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => photoLibrary.getAccess(),
    // The user may return from the system's settings with another permission.
    staleTime: 0,
  });

  // On iOS, observing the library before access is granted shows the permission prompt.
  const isReadable = canReadLibrary(query.data);
  useEffect(() => {
    if (!isReadable) return undefined;
    return photoLibrary.watchChanges(() => {
      void queryClient.invalidateQueries({ queryKey: createQueryKey('libraryAssets') });
    });
  }, [isReadable, photoLibrary, queryClient]);

  return query;
}

type AccessAction = 'requestAccess' | 'selectMorePhotos' | 'openSettings';

/** Returns a function that shows a system prompt and then reads the library's state again. */
export function useChangeLibraryAccess(): (action: AccessAction) => void {
  const { photoLibrary } = useDependencies().device;
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    async mutationFn(action: AccessAction) {
      if (action === 'requestAccess') return photoLibrary.requestAccess();
      await photoLibrary[action]();
      return photoLibrary.getAccess();
    },
    onSuccess(access) {
      queryClient.setQueryData(ACCESS_KEY, access);
      void queryClient.invalidateQueries({ queryKey: createQueryKey('libraryAssets') });
    },
    onError: showErrorToast,
  });
  return mutate;
}
