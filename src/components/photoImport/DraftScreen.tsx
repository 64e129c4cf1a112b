import type { ImportDraft } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAppSelector } from '@/hooks/common/useAppStore';

interface DraftScreenProps {
  title: string;
  leading?: 'back' | 'close';
  children: (draft: ImportDraft) => ReactElement;
}

/** The frame of a screen that shows the import draft. */
export function DraftScreen({ title, leading, children }: DraftScreenProps): ReactElement {
  const draft = useAppSelector((state) => state.importDraft.draft);
  return (
    <Screen>
      <ScreenHeader title={title} leading={leading} />
      {draft ? (
        children(draft)
      ) : (
        <EmptyState
          icon="images-outline"
          title="No import in progress"
          message="Go back and choose some photos first."
        />
      )}
    </Screen>
  );
}
