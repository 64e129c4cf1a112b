import { CATEGORY_LABELS, toBoundingBox, type Category } from '@wayleaf/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CitySearchSheet } from '@/components/discoverMap/CitySearchSheet';
import { MapErrorBanner } from '@/components/discoverMap/MapErrorBanner';
import { MapFooter } from '@/components/discoverMap/MapFooter';
import { MapSearchBar } from '@/components/discoverMap/MapSearchBar';
import { MapStatus } from '@/components/discoverMap/MapStatus';
import { MapView } from '@/components/geo/MapView';
import { CategoryChips, Screen } from '@/components/ui';
import type { MapHandle, MapMarker } from '@/device/map';
import { useMapArea } from '@/hooks/discoverMap/useMapArea';
import { useMapInsights } from '@/hooks/discoverMap/useMapInsights';
import { useClusteredMarkers } from '@/hooks/geo/useClusteredMarkers';
import type { ScreenProps } from '@/navigation/types';

export function DiscoverMapScreen({ route }: ScreenProps<'DiscoverMap'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const area = useMapArea(mapRef, route.params?.city);
  const [category, setCategory] = useState<Category | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSearchingCity, setIsSearchingCity] = useState(false);
  const search = { bbox: toBoundingBox(area.searchedRegion), category };
  const results = useMapInsights(search, area.isInitialAreaResolved);
  const { insights } = results;

  const markers = useMemo(
    () =>
      insights.map(({ id, lat, lng, placeName, category }): MapMarker => ({
        id,
        coordinate: { lat, lng },
        accessibilityLabel: `${placeName}, ${CATEGORY_LABELS[category]}`,
        appearance: { type: 'category', category },
        isSelected: id === selectedId,
        onPress: () => setSelectedId(id),
      })),
    [insights, selectedId],
  );
  const clusteredMarkers = useClusteredMarkers(markers, area.visibleRegion, area.zoomToRegion);

  function selectCategory(selectedCategory: Category | null): void {
    setCategory(selectedCategory);
    if (area.hasMoved) area.searchVisibleRegion();
  }

  return (
    <Screen>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of insights"
        initialRegion={area.initialRegion}
        markers={clusteredMarkers}
        showsUserLocation={area.location.permission === 'granted'}
        onRegionChange={area.handleRegionChange}
        onPress={() => setSelectedId(null)}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 gap-1.5"
        style={{ top: top + 8 }}
      >
        <MapSearchBar cityName={area.city?.name} onPress={() => setIsSearchingCity(true)} />
        <CategoryChips hasAllOption value={category} onChange={selectCategory} />
        <MapErrorBanner results={results} />
        <MapStatus area={area} results={results} />
      </View>
      <MapFooter
        area={area}
        results={results}
        category={category}
        selectedInsight={insights.find(({ id }) => id === selectedId)}
        onSearchCity={() => setIsSearchingCity(true)}
        onClearCategory={() => selectCategory(null)}
      />
      <CitySearchSheet
        isOpen={isSearchingCity}
        onClose={() => setIsSearchingCity(false)}
        onSelect={area.showCity}
      />
    </Screen>
  );
}
