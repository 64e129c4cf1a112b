import { toUsernamePrefix, type User } from '@wayleaf/domain';

import { firestore } from '../common/firestore';

/** Returns the user's id. Rules and callables read the role on every request. */
export async function setUserRole(
  typedUsername: string,
  role: NonNullable<User['role']>,
): Promise<string> {
  const username = toUsernamePrefix(typedUsername);
  const { docs } = await firestore
    .collection('users')
    .where('username', '==', username)
    .limit(1)
    .get();
  if (docs.length === 0) throw new Error(`No user has username=${username}.`);
  await docs[0].ref.update({ role });
  return docs[0].id;
}
