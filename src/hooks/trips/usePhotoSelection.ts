import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Photo } from '@wayleaf/domain';
import { useState } from 'react';

export interface PhotoSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  selectedPhotos: Photo[];
  startSelection: () => void;
  /** Deselects `photos` when all of them are selected, and otherwise selects them. */
  togglePhotos: (photos: Photo[]) => void;
  stopSelection: () => void;
}

const NO_IDS = new Set<string>();

/** Selection mode of a photo grid. Going back leaves the mode before it leaves the screen. */
export function usePhotoSelection(loadedPhotos: Photo[] = []): PhotoSelection {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stopSelection = (): void => setSelectedIds(null);

  usePreventRemove(selectedIds !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') stopSelection();
    else navigation.dispatch(action);
  });

  function togglePhotos(photos: Photo[]): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      const isAllSelected = photos.every(({ id }) => nextIds.has(id));
      for (const { id } of photos) {
        if (isAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return nextIds;
    });
  }

  return {
    isActive: selectedIds !== null,
    selectedIds: selectedIds ?? NO_IDS,
    selectedPhotos: loadedPhotos.filter(({ id }) => selectedIds?.has(id)),
    startSelection: () => setSelectedIds(NO_IDS),
    togglePhotos,
    stopSelection,
  };
}
