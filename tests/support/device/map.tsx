import { act } from '@testing-library/react-native';
import type { Coordinate, MapRegion } from '@wayleaf/domain';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/device/map';

interface MountedMap {
  props: MapViewProps;
  region: MapRegion;
}

function setRegion(map: MountedMap, region: MapRegion, isGesture: boolean) {
  map.region = region;
  map.props.onRegionChange?.(region, { isGesture });
}

/** The test controls act on the newest interactive map, or else on the newest preview. */
export function createTestMap() {
  const mountedMaps = new Map<object, MountedMap>();

  function getActiveMap() {
    const maps = [...mountedMaps.values()].reverse();
    const map = maps.find(({ props }) => props.isInteractive !== false) ?? maps[0];
    if (!map) throw new Error('No MapView is mounted.');
    return map;
  }

  function MapView({ ref, ...props }: MapViewProps) {
    const [mapKey] = useState({});
    useEffect(() => {
      mountedMaps.set(mapKey, {
        props,
        region: mountedMaps.get(mapKey)?.region ?? props.initialRegion,
      });
    });
    useEffect(() => () => void mountedMaps.delete(mapKey), [mapKey]);
    useImperativeHandle(ref, () => ({
      animateToRegion: (region) => setRegion(mountedMaps.get(mapKey)!, region, false),
    }));
    return (
      <View accessibilityLabel={props.accessibilityLabel}>
        {props.markers?.map(({ id, accessibilityLabel, isSelected, onPress }) => (
          <Pressable
            key={id}
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            accessibilityState={{ selected: isSelected }}
            onPress={onPress}
          />
        ))}
      </View>
    );
  }

  return {
    MapView,
    getProps: () => getActiveMap().props,
    getRegion: () => getActiveMap().region,
    moveToRegion: (region: MapRegion) => act(() => setRegion(getActiveMap(), region, true)),
    pressCoordinate: (coordinate: Coordinate) =>
      act(() => getActiveMap().props.onPress?.(coordinate)),
  };
}
