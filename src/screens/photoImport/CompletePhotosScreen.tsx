import {
  formatQuantity,
  groupBySuggestion,
  listPhotosMissing,
  type ImportDraft,
  type MissingField,
  type PhotoChanges,
  type SuggestionGroup,
} from '@wayleaf/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AssignCitySheet } from '@/components/photoImport/AssignCitySheet';
import { AssignDateSheet } from '@/components/photoImport/AssignDateSheet';
import { DraftScreen } from '@/components/photoImport/DraftScreen';
import { MISSING_FIELD_TITLES } from '@/components/photoImport/importText';
import {
  SelectablePhotoGrid,
  type PhotoSection,
} from '@/components/photoImport/SelectablePhotoGrid';
import { BottomBar, Button, playHaptic, Text } from '@/components/ui';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { usePhotoIdSelection } from '@/hooks/photoImport/usePhotoIdSelection';
import type { ScreenProps } from '@/navigation/types';
import { importDraftActions } from '@/store/importDraftSlice';

interface IncompletePhotosProps {
  draft: ImportDraft;
  field: MissingField;
  onComplete: () => void;
}

function IncompletePhotos({ draft, field, onComplete }: IncompletePhotosProps): ReactElement {
  const dispatch = useAppDispatch();
  const selection = usePhotoIdSelection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allIds = listPhotosMissing(draft, field).map(({ id }) => id);
  const hasSelection = selection.selectedIds.size > 0;
  const photoIds = hasSelection ? [...selection.selectedIds] : allIds;

  const isComplete = allIds.length === 0 && !isSheetOpen;
  useEffect(() => {
    if (isComplete) onComplete();
  }, [isComplete, onComplete]);

  function applyChanges(changes: PhotoChanges): void {
    dispatch(importDraftActions.changePhotos(changes));
    selection.clearSelection();
    playHaptic('selection');
  }

  function dropPhotos(): void {
    dispatch(importDraftActions.dropPhotos(photoIds));
    selection.clearSelection();
  }

  function toSection({ photos, suggestion, changes }: SuggestionGroup): PhotoSection {
    if (!suggestion)
      return { title: field === 'location' ? 'Unknown place' : 'Unknown date', photos };
    return {
      title: `Probably ${suggestion.label}`,
      detail: suggestion.reason,
      photos,
      footer: (
        <Button
          label={`Use ${suggestion.label}`}
          icon="checkmark"
          variant="tinted"
          size="medium"
          onPress={() => applyChanges(changes)}
        />
      ),
    };
  }

  const sheetProps = {
    isOpen: isSheetOpen,
    photoIds,
    onAssign: applyChanges,
    onClose: () => setIsSheetOpen(false),
  };
  return (
    <>
      <SelectablePhotoGrid
        sections={groupBySuggestion(draft, field).map(toSection)}
        selection={selection}
      />
      <BottomBar>
        <Text variant="caption" tone="muted" className="text-center">
          {hasSelection
            ? `${formatQuantity(photoIds.length, 'photo')} selected`
            : 'Applies to all, or to the photos you select'}
        </Text>
        <View className="flex-row gap-2">
          <Button
            label={hasSelection ? 'Drop' : 'Drop all'}
            variant="neutral"
            onPress={dropPhotos}
          />
          <Button
            label={field === 'location' ? 'Choose city' : 'Choose date'}
            className="flex-1"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </BottomBar>
      {field === 'location' ? (
        <AssignCitySheet draft={draft} {...sheetProps} />
      ) : (
        <AssignDateSheet {...sheetProps} />
      )}
    </>
  );
}

/** "Needs location" and "Needs date". Returns to the review once no photo lacks the field. */
export function CompletePhotosScreen({
  navigation,
  route,
}: ScreenProps<'CompletePhotos'>): ReactElement {
  const { field } = route.params;
  return (
    <DraftScreen title={MISSING_FIELD_TITLES[field]}>
      {(draft) => <IncompletePhotos draft={draft} field={field} onComplete={navigation.goBack} />}
    </DraftScreen>
  );
}
