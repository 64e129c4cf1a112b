import { IMPORT_BATCH_MAX_PHOTOS } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { AccessExplainer } from '@/components/photoImport/AccessExplainer';
import { ImportProgressSheet } from '@/components/photoImport/ImportProgressSheet';
import { LibraryPicker } from '@/components/photoImport/LibraryPicker';
import { LimitedAccessBanner } from '@/components/photoImport/LimitedAccessBanner';
import { QueryState, Screen, ScreenHeader, showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { canReadLibrary, useLibraryAccess } from '@/hooks/photoImport/useLibraryAccess';
import { useStartImport } from '@/hooks/photoImport/useStartImport';
import type { ScreenProps } from '@/navigation/types';

export function ImportPhotosScreen({ route }: ScreenProps<'ImportPhotos'>): ReactElement {
  const tripId = route.params?.tripId;
  const { media } = useDependencies().device;
  const accessQuery = useLibraryAccess();
  const { startImport, run } = useStartImport(tripId ? 'trip' : 'profile', tripId);

  async function importPickedFiles(): Promise<void> {
    const files = await media.pickFiles({ types: ['photo'], allowsMultiple: true });
    if (files.length > IMPORT_BATCH_MAX_PHOTOS) {
      showToast(`Importing the first ${IMPORT_BATCH_MAX_PHOTOS} photos. Add the rest afterwards.`);
    }
    if (files.length > 0) startImport({ files: files.slice(0, IMPORT_BATCH_MAX_PHOTOS) });
  }
  const pickFiles = (): void => void importPickedFiles().catch(showErrorToast);

  return (
    <Screen>
      <ScreenHeader title={tripId ? 'Add photos' : 'Import photos'} />
      {accessQuery.data === 'limited' && <LimitedAccessBanner />}
      <QueryState query={accessQuery} offlineMessage="Connect to turn photos into trips.">
        {(access) =>
          canReadLibrary(access) ? (
            <LibraryPicker
              offersFindTrips={!tripId}
              onSubmit={(assets) => startImport({ assets })}
              onPickFiles={pickFiles}
            />
          ) : (
            <AccessExplainer access={access} onPickFiles={pickFiles} />
          )
        }
      </QueryState>
      <ImportProgressSheet run={run} />
    </Screen>
  );
}
