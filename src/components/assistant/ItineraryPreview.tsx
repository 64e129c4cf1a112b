import { formatQuantity, type ItineraryProposal } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Chip, ChipRow, EmptyState, Skeleton } from '@/components/ui';

import { ItineraryDay } from './ItineraryDay';

interface ItineraryPreviewProps {
  proposal: ItineraryProposal;
  cityName: string;
}

export function ItineraryPreviewSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Skeleton shape="card" className="h-9 w-3/5" />
      <Skeleton shape="card" className="h-52" />
      <Skeleton shape="card" className="h-64" />
    </View>
  );
}

export function ItineraryPreview({
  proposal: { stopsByDay, hasRunOut },
  cityName,
}: ItineraryPreviewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const dayIndex = Math.min(selectedIndex, stopsByDay.length - 1);
  const stops = stopsByDay[dayIndex];
  return (
    <View className="gap-2">
      {hasRunOut && (
        <Banner
          icon="information-circle-outline"
          title={`We ran out after ${formatQuantity(stopsByDay.flat().length, 'stop')}`}
          message={`That's all that travelers and the guide have for these interests in ${cityName}. Add interests, or your own places later.`}
        />
      )}
      {stopsByDay.length > 1 && (
        <ChipRow className="-mx-4">
          {stopsByDay.map((_, index) => (
            <Chip
              key={index}
              label={`Day ${index + 1}`}
              isSelected={index === dayIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      {stops.length > 0 ? (
        <ItineraryDay day={dayIndex + 1} stops={stops} />
      ) : (
        <EmptyState
          icon="sunny-outline"
          title={`Day ${dayIndex + 1} is free`}
          message="Save the plan, then add places of your own."
        />
      )}
    </View>
  );
}
