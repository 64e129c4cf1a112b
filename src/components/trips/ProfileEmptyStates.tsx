import { useNavigation } from '@react-navigation/native';
import type { User } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

import { TripShortcuts } from './TripShortcuts';

interface ProfileEmptyStateProps {
  user: User;
  isOwner: boolean;
}

export function NoTrips({ user, isOwner }: ProfileEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  if (!isOwner) {
    return (
      <EmptyState
        icon="map-outline"
        title="No public trips yet"
        message={`Trips that ${user.username} shares will appear here.`}
      />
    );
  }
  return (
    <EmptyState
      icon="images-outline"
      title="No trips yet"
      message="Pick your travel photos. We sort them into trips and fill in your map."
      action={{ label: 'Import', onPress: () => navigation.navigate('ImportPhotos') }}
    >
      <TripShortcuts isWrapping className="-mx-4 mt-1 justify-center" />
    </EmptyState>
  );
}

export function NoInsights({ user, isOwner }: ProfileEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const action = {
    label: 'Write an insight',
    onPress: () => navigation.navigate('ComposeInsight'),
  };
  return (
    <EmptyState
      icon="bulb-outline"
      title="No insights yet"
      message={
        isOwner
          ? 'Tell other travelers about a place you would go back to.'
          : `Places that ${user.username} recommends will appear here.`
      }
      action={isOwner ? action : undefined}
    />
  );
}
