import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { getErrorText, isOfflineError } from '@/services/common/errors';

interface SubmitErrorProps {
  error: Error | null;
  onRetry: () => void;
}

export function SubmitError({ error, onRetry }: SubmitErrorProps): ReactElement | null {
  if (!error) return null;
  return isOfflineError(error) ? (
    <Banner
      icon="cloud-offline-outline"
      title={getErrorText(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : (
    <Banner accent="danger" icon="alert-circle-outline" message={getErrorText(error)} />
  );
}
