import type { Unsubscribe } from 'firebase/firestore';

import type { Subscribe } from './documents';
import { sendRequest } from './request';

/** Resolves with the first data that satisfies `isExpected`. Fails as `sendRequest` does. */
export async function waitForData<Data>(
  subscribe: Subscribe<Data>,
  isExpected: (data: Data) => boolean,
  timeoutMs?: number,
): Promise<Data> {
  let unsubscribe: Unsubscribe | undefined;
  const startListener = (): Promise<Data> =>
    new Promise((resolve, reject) => {
      unsubscribe = subscribe((data) => {
        if (isExpected(data)) resolve(data);
      }, reject);
    });
  try {
    return await sendRequest(startListener, timeoutMs);
  } finally {
    unsubscribe?.();
  }
}
