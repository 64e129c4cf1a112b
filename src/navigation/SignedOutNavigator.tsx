// SCAFFOLD (accounts)
import type { ReactElement } from 'react';

export function SignedOutNavigator(): ReactElement | null {
  return null;
}
