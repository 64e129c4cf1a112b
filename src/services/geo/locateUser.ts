import type { Coordinate } from '@wayleaf/domain';

import type { LocationDevice } from '@/device/location';
import { AppError } from '@/services/common/errors';
import { withTimeout } from '@/services/common/request';

const LOCATION_TIMEOUT_MS = 8000;
export const LOCATION_REFUSED_CODE = 'location/refused';

async function waitForFix(location: LocationDevice): Promise<Coordinate> {
  try {
    return await withTimeout(location.getCoordinate(), LOCATION_TIMEOUT_MS);
  } catch (cause) {
    throw new AppError('location/no-fix', `getCoordinate failed: ${cause}`, {
      userMessage: "Your location couldn't be found. Try again, or search instead.",
    });
  }
}

/** Returns the device's position, showing the permission prompt if the system allows one. */
export async function locateUser(location: LocationDevice): Promise<Coordinate> {
  // Checked first, because iOS reports a denied permission while services are off.
  if (!(await location.hasServicesEnabled())) {
    throw new AppError('location/services-off', 'hasServicesEnabled returned false.', {
      userMessage: 'Location is turned off on this phone. Turn it on, or search instead.',
    });
  }
  let permission = await location.getPermission();
  if (permission !== 'granted') permission = await location.requestPermission();
  if (permission !== 'granted') {
    throw new AppError(LOCATION_REFUSED_CODE, `The location permission is ${permission}.`);
  }
  return waitForFix(location);
}
