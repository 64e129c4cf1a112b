import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { closeEmulatorBackend } from '../../dev/closeEmulatorBackend';
import { createEmulatorBackend } from '../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../dev/environment';
import { createTestId } from './database';

const openBackends = [];

afterAll(() => Promise.all(openBackends.map(closeEmulatorBackend)));

/** A client of the emulators, as the app has one; signed in as `user` when one is given. */
export async function createTestBackend(user) {
  const backend = createEmulatorBackend(LOOPBACK_HOST, inMemoryPersistence, createTestId());
  openBackends.push(backend);
  if (user) await signInWithEmailAndPassword(backend.auth, user.email, user.password);
  return backend;
}
