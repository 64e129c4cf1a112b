import { createUserRecord, saveProfile } from '@/services/accounts/users';
import { signInWithGoogle } from '@/services/accounts/signIn';

import { createGoogleIdToken } from '../../dev/standIns/googleIdToken';
import { createTestBackend } from '../support/backend';
import { createTestId, readDocument } from '../support/database';
import { createEmail } from '../support/flows/emailSignIn';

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
