import { useNavigation } from '@react-navigation/native';
import { CATEGORY_LABELS, toCitySummary, type Category, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import type { MapArea } from '@/hooks/discoverMap/useMapArea';
import type { MapInsights } from '@/hooks/discoverMap/useMapInsights';

import { InsightPreview } from './InsightPreview';
import { MapNotice } from './MapNotice';

/** Keeps the map provider's logo uncovered, as its terms require. */
const LOGO_CLEARANCE = 32;

interface MapFooterProps {
  area: MapArea;
  results: MapInsights;
  category: Category | null;
  selectedInsight: Insight | undefined;
  onSearchCity: () => void;
  onClearCategory: () => void;
}

function FooterCard({
  area: { city, location, hasMoved, isDefaultArea, showNearby },
  results,
  category,
  selectedInsight,
  onSearchCity,
  onClearCategory,
}: MapFooterProps): ReactElement | null {
  const navigation = useNavigation();
  const searchAction = { label: 'Choose a city', onPress: onSearchCity };

  if (selectedInsight) {
    return <InsightPreview insight={selectedInsight} userCoordinate={location.coordinate} />;
  }
  if (hasMoved) return null;
  if (location.isRefused && isDefaultArea) {
    return (
      <MapNotice
        icon="navigate-outline"
        title="Location access is off"
        message="Turn it on to see tips near you, or explore any city."
        action={searchAction}
        secondaryAction={
          location.permission === 'blocked'
            ? { label: 'Open Settings', onPress: location.openSettings }
            : { label: 'Allow location', onPress: showNearby }
        }
      />
    );
  }
  if (results.isLoading || results.error || results.insights.length > 0) return null;
  if (category) {
    return (
      <MapNotice
        icon="funnel-outline"
        title={`Nothing in ${CATEGORY_LABELS[category]} here yet`}
        message="Move the map, or look at every category."
        action={{ label: 'Show all', onPress: onClearCategory }}
      />
    );
  }
  return (
    <MapNotice
      icon="compass-outline"
      title="No insights here yet"
      message="Move the map, or be the first to share a tip."
      action={{
        label: 'Post an insight',
        onPress: () =>
          navigation.navigate('ComposeInsight', city ? { city: toCitySummary(city) } : undefined),
      }}
      secondaryAction={
        city
          ? {
              label: 'City guide',
              onPress: () => navigation.navigate('CityGuide', { cityId: city.id }),
            }
          : searchAction
      }
    />
  );
}

export function MapFooter(props: MapFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { location, showNearby } = props.area;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 gap-3"
      style={{ bottom: bottom + LOGO_CLEARANCE }}
    >
      <IconButton
        icon="locate"
        label="Near me"
        variant="overlay"
        tone={location.isRefused ? 'muted' : 'primary'}
        isDisabled={location.isRefused}
        isLoading={location.isLocating}
        className="self-end"
        onPress={showNearby}
      />
      <FooterCard {...props} />
    </View>
  );
}
