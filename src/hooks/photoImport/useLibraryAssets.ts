import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LibraryAsset } from '@/device/photoLibrary';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';

const PAGE_SIZE = 2000;

/**
 * Every photo in the library, newest first. The list has metadata only and comes from the system's
 * index; having all of it lets one tap select a whole day and a scan know its total.
 */
export function useLibraryAssets(): UseQueryResult<LibraryAsset[]> {
  const { photoLibrary } = useDependencies().device;
  return useQuery({
    queryKey: createQueryKey('libraryAssets'),
    async queryFn() {
      const assets: LibraryAsset[] = [];
      let page: LibraryAsset[];
      do {
        page = await photoLibrary.listAssets({ offset: assets.length, limit: PAGE_SIZE });
        assets.push(...page);
      } while (page.length === PAGE_SIZE);
      return assets;
    },
    staleTime: 0,
  });
}
