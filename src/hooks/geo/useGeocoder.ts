import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import type { AccountStorage } from '@/services/common/accountStorage';
import type { Backend } from '@/services/common/backend';
import { createGeocoder, type Geocoder } from '@/services/geo/geocoder';

const geocodersByStorage = new WeakMap<AccountStorage, Geocoder>();

function getGeocoder(backend: Backend, storage: AccountStorage): Geocoder {
  const geocoder = geocodersByStorage.get(storage) ?? createGeocoder(backend, storage);
  geocodersByStorage.set(storage, geocoder);
  return geocoder;
}

/** One instance per account, so that all screens share its request throttle and its cache. */
export function useGeocoder(): Geocoder {
  return getGeocoder(useDependencies().backend, useAccount().storage);
}
