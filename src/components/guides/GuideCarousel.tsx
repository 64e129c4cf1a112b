import type { CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { SectionHeader } from '@/components/ui';

import { GuideTile } from './GuideTile';

interface GuideCarouselProps {
  title: string;
  cities: CitySummary[];
  onEndReached?: () => void;
}

/** Renders nothing without cities. */
export function GuideCarousel({
  title,
  cities,
  onEndReached,
}: GuideCarouselProps): ReactElement | null {
  if (cities.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={title} className="px-4" />
      <FlatList
        horizontal
        data={cities}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
        onEndReached={onEndReached}
        renderItem={({ item }) => (
          <View className="w-40">
            <GuideTile city={item} />
          </View>
        )}
      />
    </View>
  );
}
