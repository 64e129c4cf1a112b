import { createContext, use } from 'react';

import type { AccountStorage } from '@/services/common/accountStorage';

export interface Account {
  uid: string;
  storage: AccountStorage;
}

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account. Available to every screen behind sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in AccountContext ancestor.');
  return account;
}
