import { fitRegion, type PlanItem } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';
import { RouteSketch } from '@/components/geo/RouteSketch';
import { Touchable } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useIsOnline';

import { toNumberedMarker } from './planMarkers';

const PREVIEW_HEIGHT = 140;

interface RoutePreviewProps {
  stops: readonly PlanItem[];
  onPress: () => void;
}

export function RoutePreview({ stops, onPress }: RoutePreviewProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <RouteSketch stops={stops} height={PREVIEW_HEIGHT} />;
  const region = fitRegion(stops);
  return (
    <Touchable aria-label="Show the route on the map" onPress={() => onPress()}>
      <View
        aria-hidden
        pointerEvents="none"
        className="overflow-hidden rounded-2xl"
        style={{ height: PREVIEW_HEIGHT }}
      >
        <MapView
          // The map reads `initialRegion` once.
          key={JSON.stringify(region)}
          accessibilityLabel="Route preview"
          initialRegion={region}
          markers={stops.map(toNumberedMarker)}
          route={stops}
          isInteractive={false}
        />
      </View>
    </Touchable>
  );
}
