import { useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MARKER_SIZE, MarkerView } from '@/components/geo/MarkerView';
import { projectNearCenter, type Viewport } from '@/components/geo/projection';
import { IconButton } from '@/components/ui';
import type { MapDevice, MapMarker, MapViewProps } from '@/device/map';

import { MapCanvas } from './mapCanvas/MapCanvas';
import { useMapCamera } from './mapCanvas/useMapCamera';
import { getCenterPoint, zoomViewport } from './mapCanvas/viewport';

interface BrowserMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
  isInteractive: boolean;
}

function BrowserMarker({
  marker,
  viewport,
  isInteractive,
}: BrowserMarkerProps): ReactElement | null {
  const { x, y } = projectNearCenter(viewport, marker.coordinate);
  if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) return null;
  const isPressable = isInteractive && !!marker.onPress;
  const Container = isPressable ? Pressable : View;
  return (
    <Container
      role={isPressable ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={{
        position: 'absolute',
        left: x - MARKER_SIZE / 2,
        top: y - MARKER_SIZE / 2,
        zIndex: marker.isSelected ? 1 : 0,
        pointerEvents: isPressable ? 'auto' : 'none',
      }}
    >
      <MarkerView appearance={marker.appearance} isSelected={marker.isSelected} />
    </Container>
  );
}

function BrowserMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { accessibilityLabel, markers = [], isInteractive = true } = props;
  const { viewport, resize, showRegion, applyGesture } = useMapCamera(props);
  useImperativeHandle(ref, () => ({ animateToRegion: showRegion }));
  const zoomBy = (factor: number): void =>
    applyGesture((current) => zoomViewport(current, factor, getCenterPoint(current)));

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      className="absolute inset-0 select-none overflow-hidden bg-map-water"
      style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {viewport && <MapCanvas {...props} viewport={viewport} onGesture={applyGesture} />}
      {viewport &&
        markers.map((marker) => (
          <BrowserMarker
            key={marker.id}
            marker={marker}
            viewport={viewport}
            isInteractive={isInteractive}
          />
        ))}
      {isInteractive && (
        <View className="absolute right-2 top-1/2 z-10 -mt-11">
          <IconButton icon="add" label="Zoom in" variant="overlay" onPress={() => zoomBy(2)} />
          <IconButton
            icon="remove"
            label="Zoom out"
            variant="overlay"
            onPress={() => zoomBy(0.5)}
          />
        </View>
      )}
    </View>
  );
}

/** Draws Natural Earth's coastlines on a canvas, in place of Google's tiles. */
export const browserMap: MapDevice = { MapView: BrowserMapView };
