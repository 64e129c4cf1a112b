import { z } from 'zod';

import { getMediaBucketUrl } from '../environment';

export const FAULTS_PATH = '/_faults';

export const mediaFaultSchema = z.object({
  /** Limits the fault to the objects of one user. Without it, the fault applies to all. */
  uid: z.string().optional(),
  delayMs: z.number().min(0).default(0),
  /** The share of requests that get status 500. */
  failureRate: z.number().min(0).max(1).default(0),
  /** Every request gets status 403. */
  isRefusing: z.boolean().default(false),
});

export type MediaFault = z.output<typeof mediaFaultSchema>;

/** Replaces the running media server's fault for `fault.uid`; omitted fields are switched off. */
export async function setMediaFault(
  fault: z.input<typeof mediaFaultSchema>,
  bucketUrl: string = getMediaBucketUrl(),
): Promise<void> {
  const response = await fetch(new URL(FAULTS_PATH, bucketUrl), {
    method: 'PUT',
    body: JSON.stringify(fault),
  });
  if (!response.ok) throw new Error(`PUT ${FAULTS_PATH} returned status=${response.status}.`);
}
