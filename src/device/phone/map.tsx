// SCAFFOLD (geo)
import type { MapDevice } from '@/device/map';

export function createPhoneMap(_provider: 'google' | undefined): MapDevice {
  return {};
}
