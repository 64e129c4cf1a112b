import { getAuth } from 'firebase-admin/auth';
import { GoogleAuthProvider, linkWithCredential } from 'firebase/auth';

import { createUserRecord, saveProfile } from '@/services/accounts/users';
import { signInWithGoogle, signInWithPassword } from '@/services/accounts/signIn';

import { createGoogleIdToken } from '../../dev/standIns/googleIdToken';
import {
  sendEmailCode,
  syncSessionRevocation,
  verifyEmailCode,
} from '../../functions/src/accounts';
import { getEmailCodeReference } from '../../functions/src/accounts/emailCodeStore';
import { adminApp } from '../../functions/src/common/firestore';
import { createTestBackend } from '../support/backend';
import { createTestId, readDocument } from '../support/database';
import { fetchEmailCode } from '../support/inbox';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const auth = getAuth(adminApp);
const createEmail = () => `${createTestId()}@example.test`;
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');
const countFulfilled = (results) => results.filter(({ status }) => status === 'fulfilled').length;

/** Each call has a caller address of its own unless `forwardedFor` is given. */
function runSignInCallable(callable, data, { forwardedFor = createTestId(), uid } = {}) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return callable.run({ data, rawRequest, auth: uid && { uid } });
}
const sendCode = (email, caller) => runSignInCallable(sendEmailCode, { email }, caller);
const verifyCode = (email, code, caller) =>
  runSignInCallable(verifyEmailCode, { email, code }, caller);

async function receiveCode(email) {
  await sendCode(email);
  return fetchEmailCode(email);
}

async function signInByCode(email, caller) {
  const { customToken } = await verifyCode(email, await receiveCode(email), caller);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Holds the clock still, so that calls share one rate-limit window. */
function setCurrentTime(time) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

describe('emailed codes', () => {
  it('creates a verified account for a new address', async () => {
    const email = createEmail();
    const uid = await signInByCode(email);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('accepts an address and a code as people type them', async () => {
    const email = createEmail();
    await sendCode(` ${email.toUpperCase()} `);
    const code = await fetchEmailCode(email);
    await expect(verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)} `)).resolves.toBeDefined();
  });

  it('replies alike for a known and an unknown address', async () => {
    const { email } = await createTestUser();
    expect([await sendCode(email), await sendCode(createEmail())]).toEqual([{}, {}]);
  });

  it('stores neither the code nor the address', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const stored = (await getEmailCodeReference(email).get()).data();
    expect(Object.keys(stored).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt', 'salt']);
    expect(stored.codeHash.includes(code)).toBe(false);
  });

  it('sets a code to expire in 10 minutes', async () => {
    const email = createEmail();
    const sentAt = Date.now();
    setCurrentTime(sentAt);
    await sendCode(email);
    const stored = await getEmailCodeReference(email).get();
    expect(stored.get('expiresAt').toMillis() - sentAt).toBe(600_000);
  });

  it('refuses an expired code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await getEmailCodeReference(email).update({ expiresAt: new Date() });
    await expect(verifyCode(email, code)).rejects.toThrow('result=expired');
  });

  it("refuses another address's code", async () => {
    const code = await receiveCode(createEmail());
    await expect(verifyCode(createEmail(), code)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);
    expect(countFulfilled(results)).toBe(1);
  });

  it('accepts the code on the fifth attempt', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    for (let attempt = 0; attempt < 4; attempt++) {
      await expect(verifyCode(email, getIncorrectCode(code))).rejects.toThrow('result=incorrect');
    }
    await expect(verifyCode(email, code)).resolves.toBeDefined();
  });

  it('refuses the code after five incorrect attempts, two of them concurrent', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const submitIncorrectCode = () => verifyCode(email, getIncorrectCode(code));
    for (let attempt = 0; attempt < 3; attempt++) await Promise.allSettled([submitIncorrectCode()]);
    await Promise.allSettled([submitIncorrectCode(), submitIncorrectCode()]);
    await expect(verifyCode(email, code)).rejects.toThrow('result=exhausted');
  });

  it('refuses a sixth code for one address within an hour', async () => {
    const email = createEmail();
    setCurrentTime(Date.now());
    await Promise.all(Array.from({ length: 5 }, () => sendCode(email)));
    await expect(sendCode(email)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('limits a caller by the last forwarded address', async () => {
    const callerAddress = createTestId();
    const sendAsCaller = () =>
      sendCode(createEmail(), { forwardedFor: `${createTestId()}, ${callerAddress}` });
    setCurrentTime(Date.now());
    await Promise.all(Array.from({ length: 30 }, sendAsCaller));
    await expect(sendAsCaller()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});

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

describe('usernames', () => {
  const createProfile = (username) => ({
    username,
    bio: '',
    homeCountry: 'PT',
    interests: ['art'],
  });

  async function signUp() {
    const backend = await createTestBackend();
    await signInWithGoogle(backend, createGoogleIdToken(createEmail()));
    const { uid } = backend.auth.currentUser;
    await createUserRecord(backend, uid);
    return (username) => saveProfile(backend, uid, createProfile(username));
  }

  it('gives a name to exactly one of two concurrent claims', async () => {
    const username = createTestId('u');
    const claimants = await Promise.all([signUp(), signUp()]);
    const results = await Promise.allSettled(claimants.map((claimName) => claimName(username)));
    expect(results.map(({ reason }) => reason?.code ?? 'saved').sort()).toEqual([
      'saved',
      'username-taken',
    ]);
  });

  it('releases the previous name, also when a rename is repeated', async () => {
    const [previousName, nextName] = [createTestId('u'), createTestId('u')];
    const claimName = await signUp();
    await claimName(previousName);
    await claimName(nextName);
    await claimName(nextName);
    expect(await readDocument(`usernames/${previousName}`)).toBeNull();
  });
});
