import { useNavigation } from '@react-navigation/native';
import {
  createTripName,
  formatCalendarDate,
  formatQuantity,
  getLocalDate,
  groupBy,
  type CompletePhoto,
  type ImportDraft,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AssignCitySheet } from '@/components/photoImport/AssignCitySheet';
import { DraftScreen } from '@/components/photoImport/DraftScreen';
import {
  SelectablePhotoGrid,
  type PhotoSection,
} from '@/components/photoImport/SelectablePhotoGrid';
import { BottomBar, Button, Text } from '@/components/ui';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { usePhotoIdSelection } from '@/hooks/photoImport/usePhotoIdSelection';
import type { ScreenProps } from '@/navigation/types';
import { importDraftActions } from '@/store/importDraftSlice';

function toSections(photos: readonly CompletePhoto[]): PhotoSection[] {
  const photosByTitle = groupBy(
    photos,
    (photo) => `${createTripName([photo.location])} · ${formatCalendarDate(getLocalDate(photo))}`,
  );
  return [...photosByTitle].map(([title, sectionPhotos]) => ({ title, photos: sectionPhotos }));
}

function ProposalEditor({
  draft,
  proposalId,
  selectionHint,
}: {
  draft: ImportDraft;
  proposalId: number;
  /** Shown while no photo is selected. */
  selectionHint: string;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const selection = usePhotoIdSelection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photos = draft.proposals.find(({ id }) => id === proposalId)?.photos ?? [];
  const photoIds = photos.map(({ id }) => id).filter((id) => selection.selectedIds.has(id));
  const hasSelection = photoIds.length > 0;

  function splitTrip(): void {
    dispatch(importDraftActions.splitTrip({ id: proposalId, photoId: photoIds[0] }));
    navigation.goBack();
  }

  function dropPhotos(): void {
    dispatch(importDraftActions.dropPhotos(photoIds));
    if (photoIds.length === photos.length) navigation.goBack();
  }

  return (
    <>
      <SelectablePhotoGrid sections={toSections(photos)} selection={selection} />
      <BottomBar>
        <Text variant="caption" tone="muted" className="text-center">
          {hasSelection ? `${formatQuantity(photoIds.length, 'photo')} selected` : selectionHint}
        </Text>
        <View className="flex-row gap-2">
          <Button
            label="Change city"
            variant="tinted"
            size="medium"
            className="flex-1"
            isDisabled={!hasSelection}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            label="Drop"
            variant="neutral"
            size="medium"
            className="flex-1"
            isDisabled={!hasSelection}
            onPress={dropPhotos}
          />
        </View>
        {!draft.targetTrip && (
          <Button
            label="Start a new trip here"
            icon="cut-outline"
            variant="outline"
            size="medium"
            isDisabled={!hasSelection || photoIds[0] === photos[0].id}
            onPress={splitTrip}
          />
        )}
      </BottomBar>
      <AssignCitySheet
        isOpen={isSheetOpen}
        draft={draft}
        photoIds={photoIds}
        onAssign={(changes) => {
          dispatch(importDraftActions.changePhotos(changes));
          selection.clearSelection();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function ProposalPhotosScreen({ route }: ScreenProps<'ProposalPhotos'>): ReactElement {
  const { proposalId, isSplitting } = route.params;
  const selectionHint = isSplitting
    ? 'Select the photo that starts the next trip'
    : 'Select the photos to change';
  return (
    <DraftScreen title={isSplitting ? 'Split trip' : 'Edit photos'}>
      {(draft) => (
        <ProposalEditor draft={draft} proposalId={proposalId} selectionHint={selectionHint} />
      )}
    </DraftScreen>
  );
}
