import { WHOLE_TRIP, type StoryDraft } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { StoryForm } from '@/components/trips/StoryForm';
import { TripUnavailable } from '@/components/trips/TripStates';
import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigation/types';

export function TripStoryScreen({ route }: ScreenProps<'TripStory'>): ReactElement {
  const { tripId, date } = route.params;
  const query = useTrip(tripId);
  const draft = useStoredValue<StoryDraft>(`storyDraft:${tripId}`);

  if (query.data && !draft.isLoading) {
    return (
      <StoryForm
        trip={query.data}
        initialSection={date ?? WHOLE_TRIP}
        storedDraft={draft.value}
        onDraftChange={draft.setValue}
      />
    );
  }
  return (
    <Screen background="surface">
      <ScreenHeader title="Story" leading="close" />
      <QueryState query={query} empty={<TripUnavailable />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
