import { onlineManager } from '@tanstack/react-query';

import { isUnreachableError } from './errors';

const REFETCH_INTERVAL_MS = 3000;

/**
 * The `refetchInterval` of a query that has no Retry button: repeats an unanswered read until it
 * succeeds. Offline, `refetchOnReconnect` repeats it instead.
 */
export function getRecoveryInterval({ state }: { state: { error: unknown } }): number | false {
  return isUnreachableError(state.error) && onlineManager.isOnline() ? REFETCH_INTERVAL_MS : false;
}
