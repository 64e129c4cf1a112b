// SCAFFOLD (compose)
import type { LocationDevice } from '@/device/location';

export const browserLocation: LocationDevice = {};
