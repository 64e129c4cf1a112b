import { useState } from 'react';

export interface PhotoIdSelection {
  selectedIds: ReadonlySet<string>;
  /** Deselects `photoIds` if all are selected; otherwise selects as many as the limit allows. */
  togglePhotos: (photoIds: readonly string[]) => void;
  clearSelection: () => void;
}

interface SelectionLimit {
  maxCount: number;
  onExceed: () => void;
}

export function usePhotoIdSelection(limit?: SelectionLimit): PhotoIdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function togglePhotos(photoIds: readonly string[]): void {
    const isFull = selectedIds.size === limit?.maxCount;
    const selectedCount = photoIds.filter((id) => selectedIds.has(id)).length;
    if (selectedCount === photoIds.length || (isFull && selectedCount > 0)) {
      setSelectedIds(new Set([...selectedIds].filter((id) => !photoIds.includes(id))));
      return;
    }
    const nextIds = [...new Set([...selectedIds, ...photoIds])];
    if (limit && nextIds.length > limit.maxCount) limit.onExceed();
    setSelectedIds(new Set(nextIds.slice(0, limit?.maxCount)));
  }

  return { selectedIds, togglePhotos, clearSelection: () => setSelectedIds(new Set()) };
}
