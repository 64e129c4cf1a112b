import { toInsightDraft } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import type { DraftStore } from '@/hooks/compose/useStoredDraft';
import { useInsight } from '@/hooks/insights/useInsight';

import { ComposeHeader } from './ComposeHeader';
import { ComposeSkeleton } from './ComposeSkeleton';
import { InsightComposer } from './InsightComposer';

interface EditInsightProps {
  insightId: string;
  draftStore: DraftStore;
  onClose: () => void;
}

export function EditInsight({ insightId, draftStore, onClose }: EditInsightProps): ReactElement {
  const { uid } = useAccount();
  const query = useInsight(insightId);

  if (query.data?.authorId === uid) {
    return (
      <InsightComposer
        baseline={toInsightDraft(query.data)}
        draftStore={draftStore}
        isEditing
        onPublished={onClose}
      />
    );
  }
  const unavailableState = (
    <EmptyState
      icon="create-outline"
      title="This insight can't be edited"
      message="It was deleted, or it belongs to another traveler."
      action={{ label: 'Go back', onPress: onClose }}
    />
  );
  return (
    <Screen background="surface">
      <ComposeHeader isEditing />
      <QueryState query={query} skeleton={<ComposeSkeleton />} empty={unavailableState}>
        {() => unavailableState}
      </QueryState>
    </Screen>
  );
}
