import type { ReactElement } from 'react';

import { ComposeHeader } from '@/components/compose/ComposeHeader';
import { ComposeSkeleton } from '@/components/compose/ComposeSkeleton';
import { EditInsight } from '@/components/compose/EditInsight';
import { NewInsight } from '@/components/compose/NewInsight';
import { Screen } from '@/components/ui';
import { useStoredDraft } from '@/hooks/compose/useStoredDraft';
import type { ScreenProps } from '@/navigation/types';

export function ComposeInsightScreen({
  navigation,
  route,
}: ScreenProps<'ComposeInsight'>): ReactElement {
  const { insightId, ...prefill } = route.params ?? {};
  const draftStore = useStoredDraft(insightId);

  if (draftStore.isLoading) {
    return (
      <Screen background="surface">
        <ComposeHeader isEditing={!!insightId} />
        <ComposeSkeleton />
      </Screen>
    );
  }
  return insightId ? (
    <EditInsight insightId={insightId} draftStore={draftStore} onClose={navigation.goBack} />
  ) : (
    <NewInsight
      prefill={prefill}
      draftStore={draftStore}
      onPublished={(postedId) => navigation.replace('InsightDetail', { insightId: postedId })}
    />
  );
}
