import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking } from 'react-native';

import type { LocationDevice, LocationPermission } from '@/device/location';

/** A fix within these limits, in milliseconds and metres, saves the wait for a new one. */
const RECENT_FIX_LIMITS = { maxAge: 60_000, requiredAccuracy: 100 };

function toPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const phoneLocation: LocationDevice = {
  getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => hasServicesEnabledAsync(),
  async getCoordinate() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_FIX_LIMITS)) ??
      // Android's dialog about location accuracy would otherwise appear whenever the map opens.
      (await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
