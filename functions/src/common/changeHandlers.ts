import type { DocumentChange } from './snapshots';

/** Runs every handler to its end even if another fails, then throws so that the event is retried. */
export async function runChangeHandlers(
  change: DocumentChange | undefined,
  handlers: ((change: DocumentChange) => Promise<void>)[],
): Promise<void> {
  if (!change) return;
  const results = await Promise.allSettled(handlers.map((handleChange) => handleChange(change)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
