import { wrapLongitude, type Coordinate, type MapRegion } from '@wayleaf/domain';
import type { LatLng, Region } from 'react-native-maps';

/** Android derives bounds from the deltas, and bounds 360 degrees wide collapse to one meridian. */
const MAX_LNG_DELTA = 340;
const MAX_LAT_DELTA = 170;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lng) };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latDelta, MAX_LAT_DELTA),
    longitudeDelta: Math.min(region.lngDelta, MAX_LNG_DELTA),
  };
}

export function fromNativeRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...fromLatLng(region),
    latDelta: latitudeDelta,
    // Android subtracts west from east, which is negative across the antimeridian.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
