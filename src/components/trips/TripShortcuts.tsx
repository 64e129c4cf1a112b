import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui';

/** The ways to add trips besides picking photos. */
export function TripShortcuts({ className = '' }: { className?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      <Chip
        icon="sparkles-outline"
        label="Find my trips"
        onPress={() => navigation.navigate('FindTrips')}
      />
      <Chip icon="add" label="Add a past trip" onPress={() => navigation.navigate('AddPastTrip')} />
    </View>
  );
}
