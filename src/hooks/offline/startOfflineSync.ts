import { focusManager, onlineManager } from '@tanstack/react-query';

import { eraseUnavailableTrip } from './eraseUnavailableTrip';
import type { SyncContext } from './syncContext';
import { syncMirror } from './syncMirror';

/** Leaves the network to the visible screen first. */
const START_DELAY_MS = 3000;
/** Makes a series of edits one sync. */
const EDIT_DELAY_MS = 15_000;
const RETRY_DELAY_MS = 60_000;

/**
 * Syncs after start-up, a reconnection, a return to the app and the user's edits, one run at a
 * time. Returns the function that stops it.
 */
export function startOfflineSync(dependencies: Omit<SyncContext, 'signal'>): () => void {
  const controller = new AbortController();
  const context = { ...dependencies, signal: controller.signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  async function runSync(): Promise<void> {
    if (context.signal.aborted || !onlineManager.isOnline()) return;
    await syncMirror(context).catch(() => scheduleSync(RETRY_DELAY_MS));
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (context.signal.aborted) return;
    timer = setTimeout(() => (lastRun = lastRun.then(runSync)), delayMs);
  }

  const unsubscribeFunctions = [
    onlineManager.subscribe((isOnline) => isOnline && scheduleSync(START_DELAY_MS)),
    focusManager.subscribe((isFocused) => isFocused && scheduleSync(START_DELAY_MS)),
    context.queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') scheduleSync(EDIT_DELAY_MS);
    }),
    context.queryClient.getQueryCache().subscribe((event) => eraseUnavailableTrip(context, event)),
  ];
  scheduleSync(START_DELAY_MS);

  return () => {
    controller.abort();
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
