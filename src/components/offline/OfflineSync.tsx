// SCAFFOLD (accountData)
import type { ReactElement } from 'react';

export function OfflineSync(): ReactElement | null {
  return null;
}
