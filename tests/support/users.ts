import type { User } from '@wayleaf/domain';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createTestId, writeDocument } from './database';

const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev-key`;

/** Creates an account that has completed onboarding. `fields` overrides its user record. */
export async function createTestUser(fields: Partial<User> = {}) {
  const username = fields.username ?? createTestId('u');
  const email = `${createTestId()}@example.test`;
  const response = await fetch(SIGN_UP_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
  });
  const { localId: id, idToken } = await response.json();
  const record = {
    authId: id,
    username,
    bio: '',
    avatarMediaId: null,
    homeCountry: 'GB',
    interests: ['food'],
    createdAt: new Date(),
    ...fields,
  };
  await Promise.all([
    writeDocument(`users/${id}`, record),
    writeDocument(`usernames/${username}`, { uid: id }),
  ]);
  return { ...record, id, email, password: TEST_PASSWORD, idToken };
}
