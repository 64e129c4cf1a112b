import type { DraftMedia, InsightDraft } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { discardMediaFile } from '@/services/media/keptFiles';

/** Increase when the shape of `InsightDraft` changes. */
const DRAFT_VERSION = 1;

export interface DraftStore {
  storedDraft: InsightDraft | null;
  isLoading: boolean;
  /** Null removes the record and leaves its files. */
  setStoredDraft: (draft: InsightDraft | null) => void;
  /** Removes the record and the kept files of `media`. */
  deleteDraft: (media: DraftMedia[]) => void;
}

/** An account has one draft of a new insight, and one for each insight that it is editing. */
export function useStoredDraft(editedInsightId?: string): DraftStore {
  const { device } = useDependencies();
  const { value, isLoading, setValue } = useStoredValue<InsightDraft>(
    `insightDraft:${DRAFT_VERSION}:${editedInsightId ?? 'new'}`,
  );
  return {
    storedDraft: value,
    isLoading,
    setStoredDraft: setValue,
    deleteDraft(media) {
      setValue(null);
      // A file that cannot be deleted now is erased with the account's directory at sign-out.
      void Promise.allSettled(
        media.map(({ file }) => file && discardMediaFile(device.media, file)),
      );
    },
  };
}
