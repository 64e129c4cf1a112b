import { formatDateRange } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { Card, Divider, ListRow, SectionHeader } from '@/components/ui';
import { useFollowedVisits } from '@/hooks/social/useFollowedVisits';
import { useOpenTrip } from '@/hooks/trips/useOpenTrip';

import { ShowMoreButton } from './ShowMoreButton';

/** Followed travelers with a public trip to the city; renders nothing without any. */
export function FollowedVisitors({ cityId }: { cityId: string }): ReactElement | null {
  const visits = useFollowedVisits(cityId);
  const openTrip = useOpenTrip();
  if (!visits.data?.length) return null;
  return (
    <View className="gap-2">
      <SectionHeader title="People you follow were here" />
      <Card isPadded={false}>
        {visits.data.map(({ visitor, trip }, index) => (
          <View key={visitor.id}>
            {index > 0 && <Divider />}
            <ListRow
              aria-label={`${visitor.username}'s trip, ${trip.title}`}
              title={visitor.username}
              subtitle={`${trip.title} · ${formatDateRange(trip.startDate, trip.endDate)}`}
              leading={<Avatar user={visitor} size={40} />}
              className="py-1"
              onPress={() => openTrip(trip)}
            />
          </View>
        ))}
        <ShowMoreButton query={visits} />
      </Card>
    </View>
  );
}
