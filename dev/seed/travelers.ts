import type { UserSummary } from '@wayleaf/domain';
import { subYears } from 'date-fns/subYears';
import { getAuth } from 'firebase-admin/auth';

import { adminApp, firestore } from '../../functions/src/common/firestore';
import { TEST_PASSWORD } from '../testLogins';
import { TRAVELERS, type SeedTraveler } from './content/travelers';
import { deriveMediaId, uploadPicture } from './media';

export function getTravelerSummary(uid: string): UserSummary {
  const traveler = TRAVELERS.find(({ id }) => id === uid);
  if (!traveler) throw new Error(`TRAVELERS has no uid=${uid}.`);
  const avatarMediaId = traveler.avatarFileName ? deriveMediaId('public', uid, 'avatar') : null;
  return { id: uid, username: traveler.username, avatarMediaId };
}

async function createAuthUser({ id, email = `${id}@example.test` }: SeedTraveler): Promise<void> {
  const auth = getAuth(adminApp);
  const { users } = await auth.getUsers([{ uid: id }]);
  if (users.length > 0) return;
  await auth.createUser({ uid: id, email, emailVerified: true, password: TEST_PASSWORD });
}

async function seedTraveler(traveler: SeedTraveler, createdAt: Date): Promise<void> {
  const { id, username, bio, homeCountry, interests, avatarFileName, role = 'traveler' } = traveler;
  const { avatarMediaId } = getTravelerSummary(id);
  if (avatarMediaId && avatarFileName) await uploadPicture(avatarMediaId, avatarFileName);
  await createAuthUser(traveler);
  const user = {
    authId: id,
    username,
    bio,
    avatarMediaId,
    homeCountry,
    interests,
    role,
    createdAt,
    termsAcceptedAt: createdAt,
  };
  await firestore
    .batch()
    // Merging keeps the follow counts, which triggers write.
    .set(firestore.doc(`users/${id}`), user, { merge: true })
    .set(firestore.doc(`usernames/${username}`), { uid: id })
    .commit();
}

export async function seedTravelers(now: Date): Promise<void> {
  await Promise.all(TRAVELERS.map((traveler) => seedTraveler(traveler, subYears(now, 1))));
}

export async function seedFollows(now: Date): Promise<void> {
  const batch = firestore.batch();
  for (const { id: followerId, followeeIds } of TRAVELERS) {
    for (const followeeId of followeeIds) {
      batch.set(firestore.doc(`follows/${followerId}_${followeeId}`), {
        followerId,
        followeeId,
        createdAt: now,
      });
    }
  }
  await batch.commit();
}
