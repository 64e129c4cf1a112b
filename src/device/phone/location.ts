// SCAFFOLD (compose)
import type { LocationDevice } from '@/device/location';

export const phoneLocation: LocationDevice = {};
