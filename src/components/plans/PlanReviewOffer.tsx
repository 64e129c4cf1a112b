import { useNavigation } from '@react-navigation/native';
import { formatQuantity, toPlanPlace, type Trip } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Card, IconButton, ListRow, Sheet, Text } from '@/components/ui';
import { useReviewSuggestions } from '@/hooks/plans/useReviewSuggestions';
import type { ReviewSuggestion } from '@/services/plans/tripReviews';

/** On the owner's trip: offers to review the plan stops that its photos were taken near. */
export function PlanReviewOffer({ trip }: { trip: Trip }): ReactElement | null {
  const navigation = useNavigation();
  const { suggestions, refreshSuggestions, dismissSuggestions } = useReviewSuggestions(trip);
  const [isOpen, setIsOpen] = useState(false);
  if (suggestions.length === 0) return null;

  function openSheet(): void {
    refreshSuggestions();
    setIsOpen(true);
  }

  function startReview({ city, item, photoMediaIds }: ReviewSuggestion): void {
    setIsOpen(false);
    navigation.navigate('ComposeInsight', { city, place: toPlanPlace(item), photoMediaIds });
  }

  return (
    <Card variant="tinted" isPadded={false}>
      <ListRow
        icon="star"
        accent="primary"
        title="How was it?"
        subtitle={`Review ${formatQuantity(suggestions.length, 'stop')} from your plan`}
        isPadded={false}
        className="py-1.5 pl-3.5 pr-1"
        onPress={openSheet}
        trailing={
          <IconButton
            icon="close"
            label="Don't ask again"
            tone="muted"
            onPress={dismissSuggestions}
          />
        }
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Review your stops">
        <Text tone="muted">
          You took photos near these places. Pick one to share a tip; nothing is posted until you
          say so.
        </Text>
        <View>
          {suggestions.map((suggestion) => (
            <ListRow
              key={`${suggestion.item.planId}/${suggestion.item.id}`}
              title={suggestion.item.placeName}
              subtitle={`${formatQuantity(suggestion.photoCount, 'photo')} nearby`}
              leading={
                <MediaImage
                  mediaId={suggestion.photoMediaIds.at(0) ?? null}
                  variant="thumbnail"
                  className="h-12 w-12 rounded-lg"
                />
              }
              isPadded={false}
              onPress={() => startReview(suggestion)}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
