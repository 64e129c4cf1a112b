import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { DAY_MS } from '@wayleaf/domain';

import type { AccountStorage } from '@/services/common/accountStorage';
import type { Backend } from '@/services/common/backend';
import { AppError, isUnreachableError } from '@/services/common/errors';
import type { Mirror } from '@/services/common/mirror';
import type { AccountMedia } from '@/services/media/offlineThumbnails';

export interface SyncContext extends AccountMedia {
  avatarMediaId: string | null;
  backend: Backend;
  mirror: Mirror;
  queryClient: QueryClient;
  storage: AccountStorage;
  signal: AbortSignal;
}

/** A revision for data that has no update time: it changes every `dayCount` days. */
export function getPeriodRevision(dayCount: number): string {
  return String(Math.floor(Date.now() / (dayCount * DAY_MS)));
}

export function assertNotAborted({ signal }: SyncContext): void {
  if (signal.aborted) throw new AppError('aborted', 'The offline sync was aborted.');
}

/**
 * Fetches and stores an entry, unless the mirror has it at `revision`. An entry that fails keeps
 * its data and is fetched by the next sync; only an unreachable server stops this one.
 */
export async function syncEntry(
  context: SyncContext,
  { queryKey, queryFn }: { queryKey: QueryKey; queryFn: () => unknown },
  revision: string,
): Promise<void> {
  assertNotAborted(context);
  if ((await context.mirror.getRevision(queryKey)) === revision) return;
  try {
    await context.mirror.writeData(queryKey, await queryFn(), revision);
  } catch (error) {
    if (isUnreachableError(error)) throw error;
  }
}
