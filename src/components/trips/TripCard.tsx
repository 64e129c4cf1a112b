import { isTripPublic, type Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaScrim, Text, Touchable } from '@/components/ui';
import { useOpenTrip } from '@/hooks/trips/useOpenTrip';

import { TripCover } from './TripCover';
import { formatTripFacts, prefixFlags } from './tripText';
import { getVisibilityBadge, TripVisibilityBadge } from './TripVisibilityBadge';

interface TripCardProps {
  trip: Trip;
  /** False under a heading that names the year. */
  includeYear?: boolean;
}

/** The cover card that opens the trip. */
export function TripCard({ trip, includeYear = true }: TripCardProps): ReactElement {
  const openTrip = useOpenTrip();
  const facts = formatTripFacts(trip, { includeYear });
  const isRestricted = !isTripPublic(trip);
  return (
    <Touchable
      aria-label={`${trip.title}, ${facts}${isRestricted ? `, ${getVisibilityBadge(trip).label}` : ''}`}
      className="min-h-[170px] justify-between overflow-hidden rounded-2xl bg-media-backdrop"
      onPress={() => openTrip(trip)}
    >
      <TripCover trip={trip} variant="display" />

      <View className="z-10 items-end p-3">
        {isRestricted && <TripVisibilityBadge trip={trip} />}
      </View>
      <View className="px-4 pb-3.5">
        <MediaScrim />
        <Text variant="section" tone="onMedia" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="caption" tone="onMedia" numberOfLines={2}>
          {prefixFlags(trip, facts)}
        </Text>
      </View>
    </Touchable>
  );
}
