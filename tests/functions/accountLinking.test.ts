import { getAuth } from 'firebase-admin/auth';
import { GoogleAuthProvider, linkWithCredential } from 'firebase/auth';

import { saveProfile } from '@/services/accounts/users';
import { signInWithGoogle, signInWithPassword } from '@/services/accounts/signIn';

import { createGoogleIdToken } from '../../dev/standIns/googleIdToken';
import { syncSessionRevocation } from '../../functions/src/accounts';
import { adminApp } from '../../functions/src/common/firestore';
import { createTestBackend } from '../support/backend';
import { readDocument } from '../support/database';
import {
  createEmail,
  runSignInCallable,
  setCurrentTime,
  signInByCode,
} from '../support/flows/emailSignIn';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const auth = getAuth(adminApp);

afterEach(() => jest.restoreAllMocks());

describe('one address, one account', () => {
  it('signs a code in to the password account', async () => {
    const user = await createTestUser();
    expect(await signInByCode(user.email)).toBe(user.id);
  });

  it('signs Google in to the account that a code created', async () => {
    const email = createEmail();
    const uid = await signInByCode(email);
    const backend = await createTestBackend();
    await signInWithGoogle(backend, createGoogleIdToken(email));
    expect(backend.auth.currentUser.uid).toBe(uid);
  });

  it('keeps the password of a verified account', async () => {
    const user = await createTestUser();
    await auth.updateUser(user.id, { emailVerified: true });
    await signInByCode(user.email);
    await expect(signInWithPassword(await createTestBackend(), user)).resolves.toBeUndefined();
  });

  it('keeps the password when the registrant enters the code while signed in', async () => {
    const user = await createTestUser();
    await signInByCode(user.email, { uid: user.id });
    await expect(signInWithPassword(await createTestBackend(), user)).resolves.toBeUndefined();
  });
});

describe("an unverified registration, after the address's owner signs in", () => {
  it.each([
    ['a code', signInByCode],
    [
      'Google',
      async (email) => signInWithGoogle(await createTestBackend(), createGoogleIdToken(email)),
    ],
  ])('loses its password to %s', async (_, signInAsOwner) => {
    const registrant = await createTestUser();
    await signInAsOwner(registrant.email);
    await expect(signInWithPassword(await createTestBackend(), registrant)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  it('loses the Google account that it linked', async () => {
    const registrant = await createTestUser();
    const { currentUser } = (await createTestBackend(registrant)).auth;
    await linkWithCredential(
      currentUser,
      GoogleAuthProvider.credential(createGoogleIdToken(createEmail())),
    );
    await signInByCode(registrant.email);
    const { providerData } = await auth.getUser(registrant.id);
    expect(providerData.map(({ providerId }) => providerId)).toEqual(['password']);
  });

  it('has its refresh tokens revoked', async () => {
    const registrant = await createTestUser();
    const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');
    await signInByCode(registrant.email);
    expect(revokeRefreshTokens).toHaveBeenCalledWith(registrant.id);
  });

  it('has its ID tokens marked as revoked', async () => {
    const registrant = await createTestUser();
    const revokedAt = Date.now();
    setCurrentTime(revokedAt);
    await signInByCode(registrant.email);
    const { sessionsValidAfter } = await readDocument(`users/${registrant.id}`);
    expect(sessionsValidAfter).toBe(Math.floor(revokedAt / 1000));
  });
});

describe('sessions after a Google sign-in', () => {
  const PROFILE = { bio: '', homeCountry: 'PT', interests: ['art'] };

  /** Revocation has a resolution of one second, so this waits until the sign-in is in the past. */
  async function createEarlierSession(user) {
    const backend = await createTestBackend(user);
    const nextSecond = (Math.floor(Date.now() / 1000) + 1) * 1000;
    await waitUntil(() => expect(Date.now()).toBeGreaterThanOrEqual(nextSecond));
    return backend;
  }

  async function createGoogleSession(email) {
    const backend = await createTestBackend();
    await signInWithGoogle(backend, createGoogleIdToken(email));
    return backend;
  }

  const editProfile = (backend, { id, username }) =>
    saveProfile(backend, id, { ...PROFILE, username });

  it("refuses the unverified registrant's ID token", async () => {
    const registrant = await createTestUser();
    const registrantSession = await createEarlierSession(registrant);
    await createGoogleSession(registrant.email);
    await expect(editProfile(registrantSession, registrant)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it("accepts the ID token of the address's owner", async () => {
    const registrant = await createTestUser();
    const ownerSession = await createGoogleSession(registrant.email);
    await expect(editProfile(ownerSession, registrant)).resolves.toBeUndefined();
  });

  it("accepts a verified user's earlier ID token", async () => {
    const user = await createTestUser();
    await auth.updateUser(user.id, { emailVerified: true });
    const earlierSession = await createEarlierSession(user);
    await createGoogleSession(user.email);
    await expect(editProfile(earlierSession, user)).resolves.toBeUndefined();
  });

  it('keeps a later revocation time', async () => {
    const sessionsValidAfter = Math.floor(Date.now() / 1000) + 3600;
    const registrant = await createTestUser({ sessionsValidAfter });
    await createGoogleSession(registrant.email);
    expect(await readDocument(`users/${registrant.id}`)).toMatchObject({ sessionsValidAfter });
  });

  it('refuses to sync for a signed-out caller', async () => {
    await expect(runSignInCallable(syncSessionRevocation, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
