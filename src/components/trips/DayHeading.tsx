import { useNavigation } from '@react-navigation/native';
import { getSavedStory, type Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import type { PhotoSelection } from '@/hooks/trips/usePhotoSelection';

import type { PhotoDay } from './photoRows';
import { formatTripDay } from './tripText';

interface DayHeadingProps {
  day: PhotoDay;
  /** Undefined for unassigned photos. */
  trip?: Trip;
  /** Undefined when the viewer is not the owner. */
  selection?: PhotoSelection;
}

export function DayHeading({ day, trip, selection }: DayHeadingProps): ReactElement {
  const navigation = useNavigation();
  const { date, placeNames, photos } = day;
  const dayText = date ? formatTripDay(date, trip) : 'No date';
  const story = trip && date ? getSavedStory(trip, date) : '';
  const isAllSelected = photos.every(({ id }) => selection?.selectedIds.has(id));
  const selectLabel = isAllSelected ? 'Deselect' : 'Select';

  return (
    <View className="pb-1 pt-2">
      <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-1.5">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" variant="cardTitle" numberOfLines={2} className="shrink">
            {placeNames.join(', ') || dayText}
          </Text>
          {placeNames.length > 0 && (
            <Text variant="caption" tone="muted">
              {dayText}
            </Text>
          )}
        </View>
        {selection?.isActive && photos.length > 0 && (
          <Button
            variant="text"
            size="medium"
            label={selectLabel}
            aria-label={`${selectLabel} ${dayText}`}
            className="mr-1.5"
            onPress={() => selection.togglePhotos(photos)}
          />
        )}
        {selection && !selection.isActive && trip && date && (
          <IconButton
            icon="create-outline"
            tone="muted"
            label={`Write about ${dayText}`}
            onPress={() => navigation.navigate('TripStory', { tripId: trip.id, date })}
          />
        )}
      </View>
      {!!story && (
        <Text tone="body" className="px-4 pb-2">
          {story}
        </Text>
      )}
    </View>
  );
}
