import { useNavigation } from '@react-navigation/native';
import {
  convertDistance,
  countTripDays,
  formatDateRange,
  getRouteLengthKm,
  type Trip,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UploadStatusBanner } from '@/components/media/UploadStatusBanner';
import { PlanReviewOffer } from '@/components/plans/PlanReviewOffer';
import { Banner, Button, HeroHeader, OfflineBanner, StatTile, Text } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';

import { TripCover } from './TripCover';
import { TripOwnerRow } from './TripOwnerRow';
import { TripRouteCard } from './TripRouteCard';
import { prefixFlags } from './tripText';
import { TripVisibilityBadge } from './TripVisibilityBadge';

function TripTiles({ trip }: { trip: Trip }): ReactElement {
  const { distanceUnit } = useDistanceUnit();
  const distance = convertDistance(getRouteLengthKm(trip.cities), distanceUnit);
  const dayCount = countTripDays(trip);
  return (
    <View className="flex-row gap-2">
      <StatTile value={dayCount} label={dayCount === 1 ? 'Day' : 'Days'} />
      <StatTile value={trip.cityIds.length} label={trip.cityIds.length === 1 ? 'City' : 'Cities'} />
      <StatTile value={trip.photoCount} label={trip.photoCount === 1 ? 'Photo' : 'Photos'} />
      {trip.cities.length > 1 && <StatTile value={Math.round(distance)} label={distanceUnit} />}
    </View>
  );
}

interface TripOverviewProps {
  trip: Trip;
  isOwner: boolean;
  hasPendingUploads: boolean;
}

/** Everything above a trip's photo grid. */
export function TripOverview({
  trip,
  isOwner,
  hasPendingUploads,
}: TripOverviewProps): ReactElement {
  const navigation = useNavigation();
  const tripId = trip.id;
  const canReplay = trip.cities.length > 1 || (trip.cities.length > 0 && trip.photoCount > 0);
  return (
    <>
      <HeroHeader
        cover={<TripCover trip={trip} variant="display" />}
        title={trip.title}
        subtitle={prefixFlags(trip, formatDateRange(trip.startDate, trip.endDate))}
        badge={isOwner && <TripVisibilityBadge trip={trip} />}
      />
      <OfflineBanner />
      <View className="gap-3 px-4 pt-3.5">
        {trip.moderationStatus === 'hidden' && (
          <Banner
            icon="eye-off-outline"
            title="Hidden from other travelers"
            message="This trip was reported. Only you can see it unless a moderator restores it."
          />
        )}
        {!isOwner && <TripOwnerRow ownerId={trip.ownerId} />}
        {isOwner && hasPendingUploads && <UploadStatusBanner />}
        <TripTiles trip={trip} />
        {trip.cities.length > 0 && <TripRouteCard trip={trip} />}
        {(canReplay || isOwner) && (
          <View className="flex-row gap-2">
            {canReplay && (
              <Button
                variant="tinted"
                size="medium"
                icon="play"
                label="Replay"
                className="grow"
                onPress={() => navigation.navigate('TripReplay', { tripId })}
              />
            )}
            {isOwner && (
              <Button
                variant="neutral"
                size="medium"
                icon="create-outline"
                label={trip.story ? 'Edit the story' : 'Write the story'}
                className="shrink grow"
                onPress={() => navigation.navigate('TripStory', { tripId })}
              />
            )}
          </View>
        )}
        {!!trip.story && <Text tone="body">{trip.story}</Text>}
        {isOwner && <PlanReviewOffer trip={trip} />}
      </View>
    </>
  );
}
