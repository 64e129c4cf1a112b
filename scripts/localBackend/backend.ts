import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { startMailCatcher, type CaughtMessage } from '../../dev/fakes/mailCatcher';
import { startMediaServer } from '../../dev/fakes/mediaServer';
import { startEmulators } from './emulators';
import { assertInstalled, assertPortFree } from './prerequisites';
import { runProcess } from './processes';

const BACKEND_SERVICES = ['auth', 'firestore', 'functions', 'media', 'smtp', 'inbox'] as const;

interface BackendOptions {
  /** The address at which the app reaches the backend. */
  host?: string;
  onMail?: (message: CaughtMessage) => void;
}

/** Builds the functions and starts the emulators and fakes. */
export async function startBackend({
  host = LOOPBACK_HOST,
  onMail,
}: BackendOptions = {}): Promise<void> {
  assertInstalled('java');
  assertInstalled('firebase');
  for (const service of BACKEND_SERVICES) await assertPortFree(service, PORTS[service]);

  console.log('Building the functions…');
  await runProcess('tsx', ['scripts/buildFunctions.ts']);

  console.log('Starting the emulators…');
  await startMediaServer({ host: host === LOOPBACK_HOST ? host : '0.0.0.0', port: PORTS.media });
  await startMailCatcher({
    host: LOOPBACK_HOST,
    smtpPort: PORTS.smtp,
    inboxPort: PORTS.inbox,
    onMessage: onMail,
  });
  await startEmulators(host);
}

export async function seedBackend(): Promise<void> {
  console.log('Seeding the community…');
  await runProcess('tsx', ['dev/seed/run.ts']);
}
