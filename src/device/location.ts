import type { Coordinate } from '@wayleaf/domain';

/** After `denied` the system still shows its prompt; `blocked` changes only in its settings. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationDevice {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** False when location is turned off for the whole phone. */
  hasServicesEnabled(): Promise<boolean>;
  /** Requires the permission. Has no timeout, and may stay pending without a signal. */
  getCoordinate(): Promise<Coordinate>;
  openSettings(): Promise<void>;
}
