import type { Coordinate, MapRegion } from '@wayleaf/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar, Button, OfflineBanner, Sheet, Text } from '@/components/ui';
import type { MapHandle } from '@/device/map';

import { MapView } from './MapView';
import { MarkerView } from './MarkerView';

interface MapPickerProps {
  initialRegion: MapRegion;
  onSelect: (coordinate: Coordinate) => void;
}

interface MapPickerSheetProps extends MapPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

/** The pin stays in the middle and the map moves beneath it. */
function MapPicker({ initialRegion, onSelect }: MapPickerProps): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(initialRegion);

  function moveTo(coordinate: Coordinate): void {
    const nextRegion = { ...region, ...coordinate };
    setRegion(nextRegion);
    mapRef.current?.animateToRegion(nextRegion);
  }

  return (
    <>
      <OfflineBanner message="The map may not load until you're back online." />
      <View className="flex-1">
        <MapView
          ref={mapRef}
          accessibilityLabel="Map for choosing a location"
          initialRegion={initialRegion}
          onRegionChange={setRegion}
          onPress={moveTo}
        />
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute inset-0 items-center justify-center"
        >
          <MarkerView appearance={{ type: 'pin' }} isSelected />
        </View>
      </View>
      <BottomBar>
        <Text variant="secondary" tone="muted" className="text-center">
          Tap or drag the map to put the pin on the spot.
        </Text>
        <Button
          label="Use this location"
          onPress={() => onSelect({ lat: region.lat, lng: region.lng })}
        />
      </BottomBar>
    </>
  );
}

export function MapPickerSheet({
  isOpen,
  onClose,
  onSelect,
  initialRegion,
  title = 'Pick on the map',
}: MapPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} size="full" isScrollable={false}>
      <MapPicker
        initialRegion={initialRegion}
        onSelect={(coordinate) => {
          onSelect(coordinate);
          onClose();
        }}
      />
    </Sheet>
  );
}
