import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useChangeLibraryAccess } from '@/hooks/photoImport/useLibraryAccess';

export function LimitedAccessBanner(): ReactElement {
  const changeAccess = useChangeLibraryAccess();
  return (
    <Banner
      isFullWidth
      icon="eye-off-outline"
      message="Wayleaf sees only the photos you've allowed."
      action={{ label: 'Allow more', onPress: () => changeAccess('selectMorePhotos') }}
    />
  );
}
