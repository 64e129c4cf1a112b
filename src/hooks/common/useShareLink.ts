import { showErrorToast } from '@/components/ui';

import { useDependencies } from './useDependencies';

/** Returns a function that opens the share sheet with the link to `path`, such as `/trips/1`. */
export function useShareLink(): (path: string, message: string) => void {
  const { device, linkOrigin } = useDependencies();
  return (path, message) =>
    void device.sharing.shareLink({ url: linkOrigin + path, message }).catch(showErrorToast);
}
