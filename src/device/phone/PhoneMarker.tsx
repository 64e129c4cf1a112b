import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';

import { MarkerView } from '@/components/geo/MarkerView';
import type { MapMarker } from '@/device/map';

import { toLatLng } from './mapConversions';
import { useMountZIndex } from './useMountZIndex';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the icon font to be drawn before the marker's bitmap is frozen. */
const TRACKING_DURATION_MS = 500;

/** The map draws a marker once, so give it a new `key` when its appearance changes. */
export function PhoneMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { coordinate, accessibilityLabel, appearance, isSelected, onPress } = marker;
  const markerRef = useRef<NativeMarker>(null);
  const [isTracking, setIsTracking] = useState(true);
  const zIndex = useMountZIndex();

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    if (!onPress) return;
    markerRef.current?.hideCallout();
    onPress();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      // Google Maps gives screen readers the title, and also shows it in a callout.
      title={accessibilityLabel}
      accessibilityLabel={accessibilityLabel}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={handlePress}
    >
      <MarkerView appearance={appearance} isSelected={isSelected} />
    </Marker>
  );
}
