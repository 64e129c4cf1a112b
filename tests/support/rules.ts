import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';

/**
 * Gives a test file a project of its own, in which no trigger runs. It is cleared before each
 * test and then holds the active users `owner` and `other`, and `moderator`.
 */
export function setUpRulesTests(area) {
  let environment;
  const databases = new Map();

  /** `uid` null is signed out. */
  function getDatabase(uid) {
    if (!databases.has(uid)) {
      const context = uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext();
      databases.set(uid, context.firestore());
    }
    return databases.get(uid);
  }

  /** Writes `{ [path]: fields }`, bypassing the rules. */
  function seedDocuments(fieldsByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const entries = Object.entries(fieldsByPath);
      await Promise.all(entries.map(([path, fields]) => setDoc(doc(database, path), fields)));
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${area.toLowerCase()}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({
      'users/owner': { authId: 'owner', username: 'owner' },
      'users/other': { authId: 'other', username: 'other' },
      'users/moderator': { authId: 'moderator', username: 'moderator', role: 'moderator' },
    });
  });
  afterAll(() => environment.cleanup());

  return { getDatabase, seedDocuments };
}
