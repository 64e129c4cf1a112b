import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { startMailCatcher } from '../../dev/fakes/mailCatcher';
import { startMediaServer } from '../../dev/fakes/mediaServer';
import { startEmulators } from './emulators';
import { assertInstalled, assertPortFree } from './prerequisites';
import { runProcess } from './processes';

const BACKEND_SERVICES = ['auth', 'firestore', 'functions', 'media', 'smtp', 'inbox'] as const;

/** Builds the functions and starts the emulators and fakes, reachable at `host`. */
export async function startBackend(host: string = LOOPBACK_HOST): Promise<void> {
  assertInstalled('java');
  assertInstalled('firebase');
  for (const service of BACKEND_SERVICES) await assertPortFree(service, PORTS[service]);

  console.log('Building the functions…');
  await runProcess('tsx', ['scripts/buildFunctions.ts']);

  console.log('Starting the emulators…');
  await startMediaServer({ host: host === LOOPBACK_HOST ? host : '0.0.0.0', port: PORTS.media });
  await startMailCatcher({ host: LOOPBACK_HOST, smtpPort: PORTS.smtp, inboxPort: PORTS.inbox });
  await startEmulators(host);
}

export async function seedBackend(): Promise<void> {
  console.log('Seeding the community…');
  await runProcess('tsx', ['dev/seed/run.ts']);
}
