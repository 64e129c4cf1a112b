import { useNetInfo } from '@react-native-community/netinfo';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { UploadPauseReason } from '@/store/uploadQueueSlice';

import { useWifiOnlyUploads } from './useWifiOnlyUploads';

const UNMETERED_NETWORK_TYPES: string[] = ['wifi', 'ethernet'];

export function useUploadPauseReason(): UploadPauseReason | null {
  const isOnline = useIsOnline();
  const isUnmetered = UNMETERED_NETWORK_TYPES.includes(useNetInfo().type);
  const { isWifiOnly, isLoading } = useWifiOnlyUploads();
  if (!isOnline) return 'offline';
  // Mobile data is not used before the setting is known.
  return (isWifiOnly || isLoading) && !isUnmetered ? 'waitingForWifi' : null;
}
