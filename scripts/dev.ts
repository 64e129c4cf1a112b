import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { LOOPBACK_HOST, PORTS } from '../dev/environment';
import type { CaughtMessage } from '../dev/fakes/mailCatcher';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins';
import { seedBackend, startBackend } from './localBackend/backend';
import { startExpo, waitForExpo } from './localBackend/expo';
import { assertPortFree } from './localBackend/prerequisites';
import { CommandError, runCommand } from './localBackend/runCommand';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new CommandError('This computer has no local network address.');
  return lanInterface.address;
}

function printMail({ recipients, subject, text }: CaughtMessage): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`);
}

function printInstructions(host: string): void {
  const phoneInstructions =
    host === LOOPBACK_HOST
      ? 'run "npm run dev:lan" instead'
      : `open exp://${host}:${PORTS.expo} in Expo Go`;
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email} (${description})`,
  );
  console.log(`
Wayleaf is ready.
  Browser preview: http://${host}:${PORTS.expo}
  Phone: ${phoneInstructions}

Test logins, with the password "${TEST_PASSWORD}":
${logins.join('\n')}

Ctrl-C stops everything.
`);
}

runCommand(async () => {
  const host = process.argv.includes('--lan') ? findLanAddress() : LOOPBACK_HOST;
  await assertPortFree('expo', PORTS.expo);
  await startBackend({ host, onMail: printMail });
  await seedBackend();
  const expoExit = once(startExpo(host), 'exit');
  await Promise.race([expoExit, waitForExpo(host).then(() => printInstructions(host))]);
  await expoExit;
});
