import type { LocationDevice, LocationPermission } from '@/device/location';

/** Chiado, in Lisbon, where the seed has the most insights. */
const COORDINATE = { lat: 38.7107, lng: -9.1421 };

let permission: LocationPermission = 'undetermined';

/** Reports a fixed position, because a browser's geolocation contacts its vendor's service. */
export const browserLocation: LocationDevice & { setPermission(value: LocationPermission): void } =
  {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== 'blocked') permission = 'granted';
      return permission;
    },
    hasServicesEnabled: async () => true,
    getCoordinate: async () => COORDINATE,
    async openSettings() {
      permission = 'granted';
    },
    setPermission(value) {
      permission = value;
    },
  };
