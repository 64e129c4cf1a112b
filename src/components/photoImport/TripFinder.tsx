import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { formatQuantity, takeImportBatch } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { BottomBar, Button, EmptyState, ListSkeleton } from '@/components/ui';
import type { LibraryAsset } from '@/device/photoLibrary';
import { useLibraryScan, type JourneyPhoto } from '@/hooks/photoImport/useLibraryScan';
import { useStartImport } from '@/hooks/photoImport/useStartImport';

import { ImportIntro } from './ImportIntro';
import { ImportProgressSheet } from './ImportProgressSheet';
import { JourneyCard } from './JourneyCard';
import { ScanStatusCard } from './ScanStatusCard';

export function TripFinder({ assets }: { assets: LibraryAsset[] }): ReactElement {
  const navigation = useNavigation();
  const scan = useLibraryScan(assets);
  const { startImport, run } = useStartImport('findTrips');
  const nextBatch = takeImportBatch(scan.journeys);

  function reviewPhotos(photos: JourneyPhoto[]): void {
    // A running scan would write the reviewed photos back into its record.
    scan.stopScan();
    startImport({ assets: photos.map(({ asset }) => asset) });
  }

  if (scan.status === 'loading') return <ListSkeleton />;
  if (scan.status === 'notStarted' && !scan.error) {
    return (
      <ImportIntro
        title="Years of trips, in one go"
        message={`Wayleaf looks through the dates and places of ${formatQuantity(scan.totalCount, 'photo')} for your journeys, near and far.`}
        points={[
          {
            icon: 'home-outline',
            text: "Skips everyday photos at home and those you've already imported.",
          },
          { icon: 'pause-outline', text: 'Stop whenever you like, and resume later.' },
          {
            icon: 'lock-closed-outline',
            text: 'Only rough locations are sent, to name the cities. No photo is uploaded until you save.',
          },
        ]}
      >
        <Button label="Start searching" icon="sparkles" onPress={scan.resumeScan} />
      </ImportIntro>
    );
  }

  return (
    <>
      <FlashList
        data={scan.journeys}
        keyExtractor={(photos) => photos[photos.length - 1].asset.id}
        renderItem={({ item }) => (
          <JourneyCard photos={item} onPress={() => reviewPhotos(takeImportBatch([item]))} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ScanStatusCard scan={scan} />}
        ListEmptyComponent={
          scan.status === 'complete' ? (
            <EmptyState
              icon="checkmark-done-outline"
              title="No more trips to add"
              message="Missing one? For photos near home or without a location, choose them yourself."
              action={{
                label: 'Choose photos',
                onPress: () => navigation.navigate('ImportPhotos', undefined, { pop: true }),
              }}
            />
          ) : null
        }
      />
      {nextBatch.length > 0 && (
        <BottomBar>
          <Button
            label={`Review the next ${formatQuantity(nextBatch.length, 'photo')}`}
            onPress={() => reviewPhotos(nextBatch)}
          />
        </BottomBar>
      )}
      <ImportProgressSheet run={run} />
    </>
  );
}
