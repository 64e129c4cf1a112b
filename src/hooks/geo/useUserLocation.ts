import { useMutation, useQuery } from '@tanstack/react-query';
import type { Coordinate } from '@wayleaf/domain';

import { showErrorToast } from '@/components/ui';
import type { LocationPermission } from '@/device/location';
import { useDependencies } from '@/hooks/common/useDependencies';
import { getErrorCode } from '@/services/common/errors';
import { createQueryKey } from '@/services/common/queryKeys';
import { locateUser, LOCATION_REFUSED_CODE } from '@/services/geo/locateUser';

export interface UserLocation {
  /** Undefined until the system has reported it. */
  permission: LocationPermission | undefined;
  isRefused: boolean;
  isLocating: boolean;
  /** Whether the latest call of `locate` has succeeded or failed. */
  hasAttempted: boolean;
  /** The latest fix that `locate` obtained. */
  coordinate: Coordinate | undefined;
  /** Shows a failure in a toast, except a refusal, which the caller shows from `isRefused`. */
  locate: (onLocated: (coordinate: Coordinate) => void) => void;
  openSettings: () => void;
}

export function useUserLocation(): UserLocation {
  const { location } = useDependencies().device;
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: createQueryKey('locationPermission'),
    queryFn: () => location.getPermission(),
    // The user may return from the system's settings with another permission.
    staleTime: 0,
  });
  const { data, mutate, isPending, isIdle } = useMutation({
    mutationFn: () => locateUser(location),
    onError(error) {
      if (getErrorCode(error) !== LOCATION_REFUSED_CODE) showErrorToast(error);
    },
    onSettled: () => refetchPermission(),
  });
  return {
    permission,
    isRefused: permission === 'denied' || permission === 'blocked',
    isLocating: isPending,
    hasAttempted: !isIdle && !isPending,
    coordinate: data,
    locate: (onLocated) => mutate(undefined, { onSuccess: (coordinate) => onLocated(coordinate) }),
    openSettings: () => void location.openSettings().catch(showErrorToast),
  };
}
