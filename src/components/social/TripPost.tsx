import { useNavigation } from '@react-navigation/native';
import { formatPostAge, type Trip, type UserSummary } from '@wayleaf/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { TripCard } from '@/components/trips/TripCard';
import { Text, Touchable } from '@/components/ui';

interface TripPostProps {
  trip: Trip;
  owner: UserSummary;
  publishedAt: number;
}

export const TripPost = memo(function TripPost({
  trip,
  owner,
  publishedAt,
}: TripPostProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-1.5 bg-surface px-4 pb-1.5 pt-4">
      <TripCard trip={trip} />
      {!!trip.story && (
        <Text tone="body" numberOfLines={2} className="mt-1.5">
          {trip.story}
        </Text>
      )}
      <Touchable
        aria-label={`View ${owner.username}'s profile`}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
      >
        <Avatar user={owner} size={28} />
        <Text variant="label" numberOfLines={1} className="shrink">
          {owner.username}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {formatPostAge(publishedAt)}
        </Text>
      </Touchable>
    </View>
  );
});
