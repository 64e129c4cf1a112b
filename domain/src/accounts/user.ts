import { z } from 'zod';

import { countryCodeSchema, createTextSchema, interestSchema, type Interest } from '../common';
import { isAllowedText, SLUR_MESSAGE } from '../moderation';

export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;
export const BIO_MAX_LENGTH = 160;

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(USERNAME_MIN_LENGTH, `Use at least ${USERNAME_MIN_LENGTH} characters.`)
  .max(USERNAME_MAX_LENGTH, `Use at most ${USERNAME_MAX_LENGTH} characters.`)
  .regex(/^[a-z0-9_]*$/, 'Use only letters a to z, numbers and _.')
  // A username is a document id, and Firestore reserves ids of this form.
  .regex(/^(?!__.*__$)/, "A username can't both start and end with two underscores.")
  .refine(isAllowedText, SLUR_MESSAGE);

export const profileSchema = z.object({
  username: usernameSchema,
  bio: createTextSchema({ max: BIO_MAX_LENGTH }).refine(isAllowedText, SLUR_MESSAGE),
  homeCountry: countryCodeSchema,
  interests: z.array(interestSchema).min(1, 'Choose at least one interest.'),
});

export type Profile = z.infer<typeof profileSchema>;

/** `users/{uid}` after onboarding. The server-written fields are absent until a function sets them. */
export interface User {
  id: string;
  authId: string;
  username: string;
  bio: string;
  avatarMediaId: string | null;
  homeCountry: string;
  interests: Interest[];
  createdAt: number;
  termsAcceptedAt?: number;
  /** Epoch seconds. An ID token with an earlier `auth_time` belongs to a revoked session. */
  sessionsValidAfter?: number;
  role?: 'traveler' | 'moderator';
  status?: 'active' | 'suspended' | 'deleted';
  followerCount?: number;
  followingCount?: number;
}

/** The part of a user that insights and lists embed. */
export type UserSummary = Pick<User, 'id' | 'username' | 'avatarMediaId'>;

export function isActiveUser(user: Pick<User, 'status'>): boolean {
  return (user.status ?? 'active') === 'active';
}

export function toUserSummary({ id, username, avatarMediaId }: UserSummary): UserSummary {
  return { id, username, avatarMediaId: avatarMediaId ?? null };
}

/** `authTime` is the ID token's `auth_time` claim, in epoch seconds. */
export function isRevokedSession(
  user: Pick<User, 'sessionsValidAfter'>,
  authTime: number,
): boolean {
  return authTime < (user.sessionsValidAfter ?? 0);
}
