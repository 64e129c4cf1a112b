import type { ReactElement } from 'react';

import { getErrorText, isOfflineError, OFFLINE_TEXT } from '@/services/common/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  className?: string;
}

export function ErrorState({ error, onRetry, className }: ErrorStateProps): ReactElement {
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      accent={isOffline ? 'warning' : 'danger'}
      title={isOffline ? OFFLINE_TEXT : "That didn't load"}
      message={isOffline ? 'Check your connection and try again.' : getErrorText(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      className={className}
    />
  );
}
