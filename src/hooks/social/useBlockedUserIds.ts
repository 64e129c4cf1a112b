// SCAFFOLD (social)
const NO_IDS = new Set<string>();

/** Ids of the users whom the signed-in user has blocked. Hide their content. */
export function useBlockedUserIds(): ReadonlySet<string> {
  return NO_IDS;
}
