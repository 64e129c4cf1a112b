import { WHOLE_TRIP, type StoryDraft } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoryForm } from '@/components/trips/StoryForm';
import { TripUnavailable } from '@/components/trips/TripStates';
import { QueryState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigation/types';

function StorySkeleton(): ReactElement {
  return (
    <View className="gap-2 p-4">
      <Skeleton className="h-5 w-24" />
      <Skeleton shape="card" className="h-12" />
      <Skeleton className="mt-2 h-5 w-16" />
      <Skeleton shape="card" className="h-60" />
    </View>
  );
}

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
      <QueryState query={query} skeleton={<StorySkeleton />} empty={<TripUnavailable />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
