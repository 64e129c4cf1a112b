import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackButton, Icon, Text, Touchable } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/theme';

interface MapSearchBarProps {
  cityName: string | undefined;
  onPress: () => void;
}

export function MapSearchBar({ cityName, onPress }: MapSearchBarProps): ReactElement {
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2 pl-3.5 pr-4">
      <BackButton variant="overlay" />
      <Touchable
        aria-label={cityName ? `Search a city: ${cityName}` : 'Search a city'}
        className="min-h-[46px] flex-1 flex-row items-center gap-2.5 rounded-full bg-surface px-4"
        style={FLOATING_SHADOW}
        onPress={() => onPress()}
      >
        <Icon name="search-outline" size={18} tone="muted" />
        <Text tone={cityName ? 'default' : 'muted'} numberOfLines={1} className="flex-1">
          {cityName ?? 'Search a city'}
        </Text>
      </Touchable>
    </View>
  );
}
