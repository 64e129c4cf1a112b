import { useIsFocused } from '@react-navigation/native';
import {
  createRegion,
  fitVisitedCountries,
  formatCityAndCountry,
  formatQuantity,
  getCountryRegion,
  getTravelMapRegion,
  getWorldSharePercent,
  groupCountriesByContinent,
  listCountryCodes,
  type MapRegion,
  type TravelStats,
} from '@wayleaf/domain';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/geo/MapView';
import { Chip, ChipRow, Text } from '@/components/ui';
import type { MapHandle, MapMarker } from '@/device/map';
import { useClusteredMarkers } from '@/hooks/geo/useClusteredMarkers';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';

import { CityPreviewCard } from './CityPreviewCard';

const CITY_REGION_DEGREES = 1.5;

interface TravelMapProps {
  stats: TravelStats;
  initialCityId?: string;
  initialCountryCode?: string;
}

function getInitialRegion({ stats, initialCityId, initialCountryCode }: TravelMapProps): MapRegion {
  const city = stats.cities.find(({ id }) => id === initialCityId);
  if (city) return createRegion(city, CITY_REGION_DEGREES);
  return initialCountryCode ? getCountryRegion(initialCountryCode) : getTravelMapRegion(stats);
}

export function TravelMap(props: TravelMapProps): ReactElement {
  const { totals, countries, cities } = props.stats;
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(() => getInitialRegion(props));
  const [selectedCityId, setSelectedCityId] = useState(props.initialCityId ?? null);
  const selectedCity = cities.find(({ id }) => id === selectedCityId);
  const countryCodes = useMemo(() => listCountryCodes({ countries }), [countries]);
  const closePreview = (): void => setSelectedCityId(null);
  const isFocused = useIsFocused();
  useAndroidBack(closePreview, isFocused && !!selectedCity);

  const cityMarkers = useMemo(
    () =>
      cities.map((city): MapMarker => ({
        id: city.id,
        coordinate: city,
        accessibilityLabel: formatCityAndCountry(city),
        appearance: { type: 'city' },
        isSelected: city.id === selectedCityId,
        onPress: () => setSelectedCityId(city.id),
      })),
    [cities, selectedCityId],
  );
  const showRegion = useCallback((nextRegion: MapRegion) => {
    setSelectedCityId(null);
    mapRef.current?.animateToRegion(nextRegion);
  }, []);
  const markers = useClusteredMarkers(cityMarkers, region, showRegion);

  return (
    <>
      <View className="flex-1">
        <MapView
          ref={mapRef}
          accessibilityLabel="Travel map"
          initialRegion={region}
          markers={markers}
          shadedCountryCodes={countryCodes}
          onRegionChange={setRegion}
          onPress={closePreview}
        />
        {selectedCity && (
          <View className="absolute inset-x-4 bottom-8">
            <CityPreviewCard city={selectedCity} onClose={closePreview} />
          </View>
        )}
      </View>
      <View className="gap-2 border-t border-border pt-3.5" style={{ paddingBottom: bottom + 8 }}>
        <View className="px-4">
          <Text variant="section">{`${getWorldSharePercent(countryCodes)}% of the world`}</Text>
          <Text variant="secondary" tone="muted">
            {`${formatQuantity(totals.countryCount, 'country', 'countries')} · ${formatQuantity(totals.cityCount, 'city', 'cities')}`}
          </Text>
        </View>
        <ChipRow>
          {groupCountriesByContinent(countries).map((group) => (
            <Chip
              key={group.continent}
              label={`${group.continent} · ${group.countries.length}`}
              aria-label={`Show ${group.continent} on the map`}
              onPress={() =>
                showRegion(fitVisitedCountries({ countries: group.countries, cities }))
              }
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
