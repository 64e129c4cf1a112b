import { useNavigation } from '@react-navigation/native';
import {
  formatCalendarDate,
  formatQuantity,
  groupBy,
  IMPORT_BATCH_MAX_PHOTOS,
  toCalendarDate,
} from '@wayleaf/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  BottomBar,
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  showToast,
  Skeleton,
} from '@/components/ui';
import type { LibraryAsset } from '@/device/photoLibrary';
import { useLibraryAssets } from '@/hooks/photoImport/useLibraryAssets';
import { usePhotoIdSelection } from '@/hooks/photoImport/usePhotoIdSelection';

import { SelectablePhotoGrid, type PhotoSection } from './SelectablePhotoGrid';

const SELECTION_LIMIT = {
  maxCount: IMPORT_BATCH_MAX_PHOTOS,
  onExceed: () => showToast(`You can import up to ${IMPORT_BATCH_MAX_PHOTOS} photos at a time`),
};

function toDaySections(assets: readonly LibraryAsset[]): PhotoSection[] {
  const assetsByDate = groupBy(assets, ({ createdAt }) =>
    createdAt === null ? null : toCalendarDate(new Date(createdAt)),
  );
  return [...assetsByDate].map(([date, dayAssets]) => ({
    title: date ? formatCalendarDate(date, 'EEE, MMM d, yyyy') : 'No date',
    photos: dayAssets.map(({ id, previewUri, fileName }) => ({ id, uri: previewUri, fileName })),
  }));
}

function GridSkeleton(): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Skeleton className="h-5 w-40" />
      <Skeleton shape="card" className="h-44 w-full" />
      <Skeleton className="h-5 w-40" />
      <Skeleton shape="card" className="h-44 w-full" />
    </View>
  );
}

function FindTripsCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isPadded={false} className="mx-4 mt-4">
      <ListRow
        icon="sparkles"
        accent="primary"
        title="Find my trips"
        subtitle="Search your whole library for journeys"
        onPress={() => navigation.navigate('FindTrips')}
      />
    </Card>
  );
}

interface LibraryPickerProps {
  offersFindTrips: boolean;
  onSubmit: (assets: LibraryAsset[]) => void;
  onPickFiles: () => void;
}

export function LibraryPicker({
  offersFindTrips,
  onSubmit,
  onPickFiles,
}: LibraryPickerProps): ReactElement {
  const assetsQuery = useLibraryAssets();
  const selection = usePhotoIdSelection(SELECTION_LIMIT);
  const sections = useMemo(() => toDaySections(assetsQuery.data ?? []), [assetsQuery.data]);
  const selectedAssets = (assetsQuery.data ?? []).filter(({ id }) => selection.selectedIds.has(id));
  const hasSelection = selectedAssets.length > 0;

  return (
    <QueryState
      query={assetsQuery}
      hasBanner={false}
      skeleton={<GridSkeleton />}
      empty={
        <EmptyState
          icon="images-outline"
          title="No photos here"
          message="Wayleaf can't see any photos in your library."
          action={{ label: 'Choose photos', onPress: onPickFiles }}
        />
      }
    >
      {() => (
        <>
          <SelectablePhotoGrid
            sections={sections}
            selection={selection}
            header={offersFindTrips ? <FindTripsCard /> : undefined}
          />
          <BottomBar>
            <View className="flex-row gap-2">
              {hasSelection && (
                <Button label="Clear" variant="neutral" onPress={selection.clearSelection} />
              )}
              <Button
                className="flex-1"
                label={
                  hasSelection
                    ? `Import ${formatQuantity(selectedAssets.length, 'photo')}`
                    : `Select up to ${IMPORT_BATCH_MAX_PHOTOS} photos`
                }
                isDisabled={!hasSelection}
                onPress={() => onSubmit(selectedAssets)}
              />
            </View>
          </BottomBar>
        </>
      )}
    </QueryState>
  );
}
