import { deleteApp } from 'firebase/app';
import { doc, getDocFromServer } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { sendRequest } from '@/services/common/request';

const FLUSH_TIMEOUT_MS = 2000;
const FINAL_MESSAGE_DELAY_MS = 150;

/**
 * Call after the app has unmounted. The emulator keeps evaluating the listeners of a closed
 * connection on every write, so their removal must reach it before the connection closes.
 */
export async function closeEmulatorBackend({ auth, firestore }: Backend): Promise<void> {
  // One stream carries all listeners in order, so any answer follows the removals.
  const readOnStream = (): Promise<unknown> => getDocFromServer(doc(firestore, 'users', 'absent'));
  await sendRequest(readOnStream, FLUSH_TIMEOUT_MS).catch(() => null);
  await new Promise((resolve) => setTimeout(resolve, FINAL_MESSAGE_DELAY_MS));
  await deleteApp(auth.app);
}
