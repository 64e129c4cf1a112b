import type { MapRegion } from '@wayleaf/domain';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type Details, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_OUTLINE_LNG_DELTA } from '@/components/geo/countryOutlines';
import type { MapDevice, MapMarker, MapViewProps } from '@/device/map';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { useThemeScheme } from '@/hooks/ui/useThemeScheme';

import { fromLatLng, fromNativeRegion, toNativeRegion } from './mapConversions';
import { RouteLine, ShadedCountry } from './mapShapes';
import { createMapStyle } from './mapStyle';
import { PhoneMarker } from './PhoneMarker';
import { useScreenRefocus } from './useScreenRefocus';

/** `undefined` is the platform's own map, which Expo Go on iOS needs. */
type MapProvider = 'google' | undefined;

const ANIMATION_DURATION_MS = 450;

/** Of the markers that mount together, the last is drawn on top. */
function sortSelectedLast(markers: readonly MapMarker[]): MapMarker[] {
  return [...markers].sort((a, b) => Number(!!a.isSelected) - Number(!!b.isSelected));
}

function PhoneMapView({
  provider,
  ref,
  accessibilityLabel,
  initialRegion,
  markers = [],
  route = [],
  shadedCountryCodes = [],
  isInteractive = true,
  showsUserLocation = false,
  onRegionChange,
  onPress,
}: MapViewProps & { provider: MapProvider }): ReactElement {
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const isReady = useRef(false);
  const pendingRegion = useRef<MapRegion | null>(null);
  const hasDragged = useRef(false);
  const [isZoomedOut, setIsZoomedOut] = useState(initialRegion.lngDelta >= MIN_OUTLINE_LNG_DELTA);
  const latestRegion = useRef(initialRegion);
  const [nativeMount, setNativeMount] = useState({ key: 0, region: initialRegion });

  // Android detaches a covered screen. A detached react-native-maps 1.27 ignores the removal of
  // children and restores them later, so a new native map replaces it.
  useScreenRefocus(() => {
    if (Platform.OS !== 'android') return;
    isReady.current = false;
    setNativeMount({ key: nativeMount.key + 1, region: latestRegion.current });
  });

  function animateToRegion(region: MapRegion): void {
    latestRegion.current = region;
    // The native map drops camera commands until it is ready.
    if (!isReady.current) pendingRegion.current = region;
    else {
      const durationMs = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
      mapRef.current?.animateToRegion(toNativeRegion(region), durationMs);
    }
  }
  useImperativeHandle(ref, () => ({ animateToRegion }));

  function handleMapReady(): void {
    isReady.current = true;
    if (pendingRegion.current) animateToRegion(pendingRegion.current);
    pendingRegion.current = null;
  }

  function handleRegionChange(nativeRegion: Region, details?: Details): void {
    const region = fromNativeRegion(nativeRegion);
    latestRegion.current = region;
    // Apple Maps does not report `isGesture`.
    const isGesture = details?.isGesture === true || hasDragged.current;
    hasDragged.current = false;
    setIsZoomedOut(region.lngDelta >= MIN_OUTLINE_LNG_DELTA);
    onRegionChange?.(region, { isGesture });
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        key={nativeMount.key}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={provider}
        accessibilityLabel={accessibilityLabel}
        initialRegion={toNativeRegion(nativeMount.region)}
        customMapStyle={createMapStyle(colors)}
        userInterfaceStyle={scheme}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onPanDrag={() => (hasDragged.current = true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
        }}
        onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      >
        {isZoomedOut &&
          shadedCountryCodes.map((code) => <ShadedCountry key={code} countryCode={code} />)}
        {route.length > 1 && <RouteLine route={route} />}
        {sortSelectedLast(markers).map((marker) => (
          <PhoneMarker
            key={JSON.stringify([marker.id, marker.appearance, marker.isSelected])}
            marker={marker}
          />
        ))}
      </NativeMapView>
    </View>
  );
}

export function createPhoneMap(provider: MapProvider): MapDevice {
  return { MapView: (props) => <PhoneMapView {...props} provider={provider} /> };
}
