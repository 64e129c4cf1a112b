import { useStoredValue } from '@/hooks/common/useStoredValue';

interface WifiOnlySetting {
  isWifiOnly: boolean;
  isLoading: boolean;
  setIsWifiOnly: (isWifiOnly: boolean) => void;
}

export function useWifiOnlyUploads(): WifiOnlySetting {
  const { value, isLoading, setValue } = useStoredValue<boolean>('wifiOnlyUploads');
  return { isWifiOnly: value ?? false, isLoading, setIsWifiOnly: setValue };
}
