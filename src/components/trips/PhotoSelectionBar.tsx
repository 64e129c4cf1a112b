import { formatCount, formatQuantity, listUniqueById, type Trip } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { BottomBar, Button, Sheet, Text } from '@/components/ui';
import { useDocumentId } from '@/hooks/common/useDocumentId';
import { useMovePhotos, useRelocatePhotos } from '@/hooks/trips/usePhotoMutations';
import type { PhotoSelection } from '@/hooks/trips/usePhotoSelection';

import { DeletePhotosDialog } from './DeletePhotosDialog';
import { MoveTargetList } from './MoveTargetList';

interface PhotoSelectionBarProps {
  selection: PhotoSelection;
  trip?: Trip;
}

/** The actions on the selected photos. A failed action keeps the selection. */
export function PhotoSelectionBar({ selection, trip }: PhotoSelectionBarProps): ReactElement {
  // One id for the whole selection, so that a retry cannot create a second trip.
  const newTripId = useDocumentId();
  const [overlay, setOverlay] = useState<'move' | 'relocate' | 'delete' | null>(null);
  const move = useMovePhotos();
  const relocation = useRelocatePhotos();
  const { selectedPhotos: photos, stopSelection } = selection;
  const closeOverlay = (): void => setOverlay(null);
  const actionProps = {
    size: 'medium',
    className: 'grow',
    isDisabled: photos.length === 0 || move.isPending || relocation.isPending,
  } as const;

  return (
    <BottomBar>
      <View className="-mt-2 flex-row items-center justify-between">
        <Text variant="headline" aria-live="polite">
          {photos.length > 0 ? `${formatCount(photos.length)} selected` : 'Select photos'}
        </Text>
        <Button variant="text" size="medium" label="Done" onPress={stopSelection} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...actionProps}
          variant="tinted"
          label="Move"
          isLoading={move.isPending}
          onPress={() => setOverlay('move')}
        />
        <Button
          {...actionProps}
          variant="tinted"
          label="Change city"
          isLoading={relocation.isPending}
          onPress={() => setOverlay('relocate')}
        />
        <Button
          {...actionProps}
          variant="danger"
          label="Delete"
          onPress={() => setOverlay('delete')}
        />
      </View>
      <Sheet
        isOpen={overlay === 'move'}
        title={`Move ${formatQuantity(photos.length, 'photo')} to`}
        size="full"
        isScrollable={false}
        onClose={closeOverlay}
      >
        <MoveTargetList
          photos={photos}
          newTripId={newTripId}
          onSelect={(target) => {
            closeOverlay();
            move.mutate({ photos, target }, { onSuccess: stopSelection });
          }}
        />
      </Sheet>
      <CityPickerSheet
        isOpen={overlay === 'relocate'}
        title="Where was this?"
        suggestions={listUniqueById(trip?.cities ?? [])}
        suggestionsTitle="On this trip"
        onSelect={(city) => relocation.mutate({ photos, city }, { onSuccess: stopSelection })}
        onClose={closeOverlay}
      />
      <DeletePhotosDialog
        isOpen={overlay === 'delete'}
        photos={photos}
        onDeleted={stopSelection}
        onClose={closeOverlay}
      />
    </BottomBar>
  );
}
