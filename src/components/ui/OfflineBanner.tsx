import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { isOfflineError, OFFLINE_TEXT } from '@/services/common/errors';

import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
  /** The last request's error. It reveals an unreachable server while the device has a network. */
  error?: unknown;
  onRetry?: () => void;
  className?: string;
}

/** Renders nothing while online. */
export function OfflineBanner({
  message = 'Showing what was saved.',
  error,
  onRetry,
  className,
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !isOfflineError(error)) return null;
  return (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={`${OFFLINE_TEXT}.`}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      className={className}
    />
  );
}
