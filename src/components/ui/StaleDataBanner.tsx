import type { ReactElement } from 'react';

import { isOfflineError } from '@/services/common/errors';

import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

interface StaleDataBannerProps {
  error: unknown;
  onRetry: () => void;
  errorTitle?: string;
  offlineMessage?: string;
}

/** Says why cached content may be out of date. Renders nothing while it is current. */
export function StaleDataBanner({
  error,
  onRetry,
  errorTitle = "Couldn't refresh.",
  offlineMessage,
}: StaleDataBannerProps): ReactElement {
  if (!error || isOfflineError(error)) {
    return <OfflineBanner error={error} message={offlineMessage} onRetry={onRetry} />;
  }
  return (
    <Banner
      isFullWidth
      icon="alert-circle-outline"
      title={errorTitle}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
