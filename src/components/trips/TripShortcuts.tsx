import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';

import { UnassignedPhotosChip } from './UnassignedPhotosChip';

/** The ways to add trips besides picking photos. */
export function TripShortcuts(props: ComponentProps<typeof ChipRow>): ReactElement {
  const navigation = useNavigation();
  return (
    <ChipRow {...props}>
      <UnassignedPhotosChip />
      <Chip
        icon="sparkles-outline"
        label="Find my trips"
        onPress={() => navigation.navigate('FindTrips')}
      />
      <Chip icon="add" label="Add a past trip" onPress={() => navigation.navigate('AddPastTrip')} />
    </ChipRow>
  );
}
