import { useUser } from '@/hooks/accounts/useUser';
import { useAccount } from '@/hooks/common/useAccount';

/** Returns "Your stats" for the viewer, and "@maya's stats" for another user. */
export function useTravelerTitle(userId: string, subject: string): string {
  const { uid } = useAccount();
  const username = useUser(userId).data?.username;
  if (userId === uid) return `Your ${subject}`;
  return username ? `@${username}'s ${subject}` : `Traveler's ${subject}`;
}
