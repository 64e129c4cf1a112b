import { useNavigation } from '@react-navigation/native';
import type { CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { IconButton, playHaptic, showToast } from '@/components/ui';
import { useSavedGuides } from '@/hooks/guides/useSavedGuides';

export function GuideActions({ city }: { city: CitySummary }): ReactElement {
  const navigation = useNavigation();
  const { isSaved, toggleSaved } = useSavedGuides();
  const isGuideSaved = isSaved(city.id);

  function toggleGuide(): void {
    toggleSaved(city);
    playHaptic(isGuideSaved ? 'selection' : 'success');
    showToast(isGuideSaved ? 'Removed from your saved guides' : 'Added to your saved guides');
  }

  return (
    <>
      <IconButton
        variant="overlay"
        icon={isGuideSaved ? 'bookmark' : 'bookmark-outline'}
        tone={isGuideSaved ? 'primary' : 'default'}
        label={isGuideSaved ? 'Remove from saved guides' : 'Save guide'}
        onPress={toggleGuide}
      />
      <IconButton
        variant="overlay"
        icon="map-outline"
        label={`Open the map of ${city.name}`}
        onPress={() => navigation.navigate('DiscoverMap', { city })}
      />
      <IconButton
        variant="overlay"
        icon="sparkles"
        tone="primary"
        label={`Ask the assistant about ${city.name}`}
        onPress={() => navigation.navigate('Assistant', { city })}
      />
    </>
  );
}
