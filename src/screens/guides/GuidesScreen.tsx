import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { GuideOverview } from '@/components/guides/GuideOverview';
import { Icon, IconButton, Screen, ScreenHeader, Text, Touchable } from '@/components/ui';

export function GuidesScreen(): ReactElement {
  const navigation = useNavigation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        title="Guides"
        variant="large"
        actions={
          <IconButton
            icon="map-outline"
            label="Open the Discover map"
            onPress={() => navigation.navigate('DiscoverMap')}
          />
        }
      >
        <Touchable
          aria-label="Search for a city"
          className="mx-4 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-fill px-3.5 py-2"
          onPress={() => setIsSearchOpen(true)}
        >
          <Icon name="search-outline" size={18} tone="muted" />
          <Text tone="muted">Search for a city</Text>
        </Touchable>
      </ScreenHeader>
      <GuideOverview />
      <CityPickerSheet
        title="Find a guide"
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={(city) => navigation.navigate('CityGuide', { cityId: city.id })}
      />
    </Screen>
  );
}
