import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Photo } from '@wayleaf/domain';
import { useState } from 'react';

export interface PhotoSelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  selectedPhotos: Photo[];
  start: () => void;
  /** Deselects `photos` when all of them are selected, and otherwise selects them. */
  toggle: (photos: Photo[]) => void;
  stop: () => void;
}

const NO_IDS = new Set<string>();

/** Selection mode of a photo grid. Going back leaves the mode before it leaves the screen. */
export function usePhotoSelection(loadedPhotos: Photo[] = []): PhotoSelection {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stop = (): void => setSelectedIds(null);

  usePreventRemove(selectedIds !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') stop();
    else navigation.dispatch(action);
  });

  function toggle(photos: Photo[]): void {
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
    start: () => setSelectedIds(NO_IDS),
    toggle,
    stop,
  };
}
