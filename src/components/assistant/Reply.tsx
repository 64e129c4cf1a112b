import { useNavigation } from '@react-navigation/native';
import { toInsightPlace, toSightPlace, type ChatReply } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { InsightTile } from '@/components/insights/InsightTile';
import { AddPlacesSheet } from '@/components/plans/AddPlacesSheet';
import { Button, Chip, ChipRow } from '@/components/ui';
import { useInsightsByIds } from '@/hooks/insights/useInsightsByIds';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { ReplyBubble } from './ChatBubbles';
import { GuideSights } from './GuideSights';

interface ReplyProps {
  reply: ChatReply;
  onAsk: (text: string) => void;
}

export function Reply({ reply, onAsk }: ReplyProps): ReactElement {
  const { city, sights, suggestions, itineraryDayCount: dayCount } = reply;
  const navigation = useNavigation();
  const insights = useInsightsByIds(reply.insightIds);
  const [isAdding, setIsAdding] = useState(false);
  const tileWidthClass = useIsLargeText() ? 'w-64' : 'w-40';
  const places = [...insights.map(toInsightPlace), ...sights.map(toSightPlace)];
  const canAddPlaces = places.length > 0 && dayCount === null;

  return (
    <View className="gap-3">
      <ReplyBubble text={reply.text} highlights={reply.highlights} />
      {insights.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {insights.map((insight, index) => (
            <View key={insight.id} className={tileWidthClass}>
              <InsightTile insight={insight} badgeNumber={index + 1} />
            </View>
          ))}
        </ScrollView>
      )}
      {sights.length > 0 && <GuideSights sights={sights} />}
      {(canAddPlaces || dayCount !== null || reply.citesGuide) && (
        <View className="flex-row flex-wrap gap-2 px-4">
          {canAddPlaces && (
            <Button
              label="Add to itinerary"
              icon="add"
              variant="tinted"
              size="medium"
              onPress={() => setIsAdding(true)}
            />
          )}
          {dayCount !== null && (
            <Button
              label="Preview and save"
              icon="map-outline"
              variant="tinted"
              size="medium"
              onPress={() =>
                navigation.navigate('BuildItinerary', { city, dayCount, hasAllInterests: true })
              }
            />
          )}
          {reply.citesGuide && (
            <Chip
              label={`${city.name} guide`}
              icon="book-outline"
              trailingIcon="chevron-forward"
              onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}
            />
          )}
        </View>
      )}
      {suggestions.length > 0 && (
        <ChipRow isWrapping className="px-4">
          {suggestions.map((text) => (
            <Chip key={text} label={text} variant="tinted" onPress={() => onAsk(text)} />
          ))}
        </ChipRow>
      )}
      {canAddPlaces && (
        <AddPlacesSheet
          isOpen={isAdding}
          places={places}
          city={city}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
