import type { User } from '@wayleaf/domain';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** The signed-in user's record. Available to every screen behind onboarding. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires an onboarded CurrentUserContext ancestor.');
  return user;
}
