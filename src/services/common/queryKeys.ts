import { HOUR_MS } from '@wayleaf/domain';

/**
 * The one builder of query keys. Keys match by prefix and by subset of `parameters`, so
 * `createQueryKey('trips')` invalidates every query of that resource.
 */
export function createQueryKey(
  resource: string,
  parameters: Record<string, unknown> = {},
): readonly [string, Record<string, unknown>] {
  return [resource, parameters];
}

export const STALE_TIME_MS = {
  short: 30 * 1000,
  long: HOUR_MS,
} as const;

/** Pass as a query's `meta` to keep its data in the offline mirror. */
export const MIRRORED = { isMirrored: true } as const;
