import { createInsightDraft, type DraftPrefill } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenScrollView } from '@/components/ui';
import { useDocumentId } from '@/hooks/common/useDocumentId';
import type { DraftStore } from '@/hooks/compose/useStoredDraft';

import { ComposeHeader } from './ComposeHeader';
import { InsightComposer } from './InsightComposer';

interface NewInsightProps {
  prefill: DraftPrefill;
  draftStore: DraftStore;
  onPublished: (insightId: string) => void;
}

/** When prefilled fields would replace a stored draft, the user chooses between the two. */
export function NewInsight({ prefill, draftStore, onPublished }: NewInsightProps): ReactElement {
  const isPrefilled = !!prefill.city || !!prefill.photoMediaIds?.length;
  const insightId = useDocumentId();
  const [conflictingDraft] = useState(isPrefilled ? draftStore.storedDraft : null);
  const [choice, setChoice] = useState<'draft' | 'prefill' | null>(null);

  if (conflictingDraft && !choice) {
    const { title, place } = conflictingDraft.values;
    const draftName = title.trim() || place?.placeName;
    return (
      <Screen background="surface">
        <ComposeHeader isEditing={false} />
        <ScreenScrollView>
          <EmptyState
            icon="document-text-outline"
            title="You have an unfinished draft"
            message={`Finish ${draftName ? `“${draftName}”` : 'it'} first, or discard it to start this insight.`}
          >
            <Button
              label="Continue draft"
              className="mt-2 self-stretch"
              onPress={() => setChoice('draft')}
            />
            <Button
              label="Discard and start new"
              variant="danger"
              className="self-stretch"
              onPress={() => {
                draftStore.deleteDraft(conflictingDraft.media);
                setChoice('prefill');
              }}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const appliedPrefill = choice === 'draft' ? {} : prefill;
  return (
    <InsightComposer
      baseline={createInsightDraft(insightId, appliedPrefill)}
      // The store reports a deletion asynchronously, so the discarded draft may still be in it.
      draftStore={choice === 'prefill' ? { ...draftStore, storedDraft: null } : draftStore}
      isEditing={false}
      suggestedCity={appliedPrefill.city}
      onPublished={onPublished}
    />
  );
}
