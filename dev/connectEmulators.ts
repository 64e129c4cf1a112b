import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend, type Backend } from '@/services/common/backend';

import { PORTS, PROJECT_ID } from './environment';

export function createEmulatorBackend(
  host: string,
  persistence: Persistence,
  appName?: string,
): Backend {
  const backend = createBackend({ projectId: PROJECT_ID, apiKey: 'dev-key' }, persistence, appName);
  connectAuthEmulator(backend.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(backend.functions, host, PORTS.functions);
  return backend;
}
