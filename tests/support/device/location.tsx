import type { Coordinate } from '@wayleaf/domain';

import type { LocationPermission } from '@/device/location';

/** Starts undetermined, in Lisbon. The prompt grants the permission unless it is blocked. */
export function createTestLocation() {
  let permission: LocationPermission = 'undetermined';
  let coordinate: Coordinate = { lat: 38.7107, lng: -9.1421 };
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission !== 'blocked') permission = 'granted';
      return permission;
    }),
    hasServicesEnabled: jest.fn(async () => true),
    getCoordinate: jest.fn(async () => coordinate),
    openSettings: jest.fn(async () => {}),
    setPermission(value: LocationPermission) {
      permission = value;
    },
    setCoordinate(value: Coordinate) {
      coordinate = value;
    },
  };
}
