import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { getErrorText, isOfflineError } from '@/services/common/errors';

interface SearchErrorBannerProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

/** Leaves an offline error to the sheet's one offline banner. */
export function SearchErrorBanner({
  title,
  error,
  onRetry,
}: SearchErrorBannerProps): ReactElement | null {
  if (!error || isOfflineError(error)) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={title}
      message={getErrorText(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      className="mx-4 mt-3"
    />
  );
}
