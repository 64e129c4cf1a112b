import type { ReactElement } from 'react';

import { AccessExplainer } from '@/components/photoImport/AccessExplainer';
import { LimitedAccessBanner } from '@/components/photoImport/LimitedAccessBanner';
import { TripFinder } from '@/components/photoImport/TripFinder';
import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import type { LibraryAccess } from '@/device/photoLibrary';
import { canReadLibrary, useLibraryAccess } from '@/hooks/photoImport/useLibraryAccess';
import { useLibraryAssets } from '@/hooks/photoImport/useLibraryAssets';
import type { ScreenProps } from '@/navigation/types';

function LibrarySearch(): ReactElement {
  return (
    <QueryState query={useLibraryAssets()} hasBanner={false} isEmpty={() => false}>
      {(assets) => <TripFinder assets={assets} />}
    </QueryState>
  );
}

export function FindTripsScreen({ navigation }: ScreenProps<'FindTrips'>): ReactElement {
  const accessQuery = useLibraryAccess();
  const openImport = (): void => navigation.popTo('ImportPhotos');

  function renderContent(access: LibraryAccess): ReactElement {
    if (canReadLibrary(access)) return <LibrarySearch />;
    if (access !== 'unavailable')
      return <AccessExplainer access={access} onPickFiles={openImport} />;
    return (
      <EmptyState
        icon="images-outline"
        title="No photo library to search"
        message="On this device, choose the photos of a trip yourself."
        action={{ label: 'Choose photos', onPress: openImport }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Find my trips" />
      {accessQuery.data === 'limited' && <LimitedAccessBanner />}
      <QueryState query={accessQuery} offlineMessage="Connect to search for trips.">
        {renderContent}
      </QueryState>
    </Screen>
  );
}
