import { fitRegion, listDayItems, type PlanItem } from '@wayleaf/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';
import { RouteSketch } from '@/components/geo/RouteSketch';
import { ScreenScrollView } from '@/components/ui';
import type { MapHandle } from '@/device/map';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useClusteredMarkers } from '@/hooks/geo/useClusteredMarkers';

import { DayHeader } from './DayHeader';
import { DayTimeline } from './DayTimeline';
import { toCategoryMarker, toNumberedMarker } from './planMarkers';

const SKETCH_HEIGHT = 300;

interface PlanMapProps {
  items: readonly PlanItem[];
  day: number | null;
  onPressStop: (item: PlanItem) => void;
}

/** The day's stops are numbered along their route; the plan's other places show their category. */
function InteractiveMap({ items, day, onPressStop }: PlanMapProps): ReactElement {
  const mapRef = useRef<MapHandle>(null);
  const stops = listDayItems(items, day);
  const route = day === null ? [] : stops;
  const [region, setRegion] = useState(() => fitRegion(stops.length > 0 ? stops : items));
  const otherMarkers = useMemo(
    () =>
      items
        .filter((item) => day === null || item.day !== day)
        .map((item) => ({ ...toCategoryMarker(item), onPress: () => onPressStop(item) })),
    [day, items, onPressStop],
  );
  const clusteredMarkers = useClusteredMarkers(otherMarkers, region, (clusterRegion) =>
    mapRef.current?.animateToRegion(clusterRegion),
  );
  const routeMarkers = route.map((item, index) => ({
    ...toNumberedMarker(item, index),
    onPress: () => onPressStop(item),
  }));
  return (
    <View className="flex-1">
      <View className="px-4 pt-1.5">
        <DayHeader day={day} stops={stops} />
      </View>
      <View className="flex-1">
        <MapView
          ref={mapRef}
          accessibilityLabel="Map of the plan"
          initialRegion={region}
          markers={[...clusteredMarkers, ...routeMarkers]}
          route={route}
          onRegionChange={setRegion}
        />
      </View>
    </View>
  );
}

function OfflineMap({ items, day, onPressStop }: PlanMapProps): ReactElement {
  const stops = listDayItems(items, day);
  return (
    <ScreenScrollView>
      <DayHeader day={day} stops={stops} />
      {day !== null && stops.length > 0 && <RouteSketch stops={stops} height={SKETCH_HEIGHT} />}
      <DayTimeline stops={stops} onPressStop={onPressStop} />
    </ScreenScrollView>
  );
}

export function PlanMap(props: PlanMapProps): ReactElement {
  return useIsOnline() ? <InteractiveMap {...props} /> : <OfflineMap {...props} />;
}
