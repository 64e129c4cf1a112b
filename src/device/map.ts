import type { Category, Coordinate, MapRegion } from '@wayleaf/domain';
import type { ComponentType, Ref } from 'react';

export type MarkerAppearance =
  | { type: 'number'; number: number }
  | { type: 'category'; category: Category }
  | { type: 'cluster'; count: number }
  | { type: 'city' }
  | { type: 'pin' };

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  appearance: MarkerAppearance;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** Read once. The map shows at least this region, and more along one axis. */
  initialRegion: MapRegion;
  ref?: Ref<MapHandle>;
  markers?: readonly MapMarker[];
  route?: readonly Coordinate[];
  shadedCountryCodes?: readonly string[];
  /** When false, the map is a preview that passes touches to its parent. */
  isInteractive?: boolean;
  showsUserLocation?: boolean;
  /** Called with the visible region when a movement ends. */
  onRegionChange?: (region: MapRegion, details: { isGesture: boolean }) => void;
  onPress?: (coordinate: Coordinate) => void;
}

export interface MapDevice {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
