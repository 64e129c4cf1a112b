import type { ChildProcess } from 'node:child_process';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { waitUntil } from '../../tests/support/waitUntil';
import { startProcess } from './processes';
import { CommandError, failCommand } from './runCommand';

const START_TIMEOUT_MS = 120_000;
const EXPO_ARGUMENTS = ['start', 'dev', '--go', `--port=${PORTS.expo}`];

// Expo listens on "localhost", which Node otherwise resolves to the IPv6 address alone.
const EXPO_ENVIRONMENT = { NODE_OPTIONS: '--dns-result-order=ipv4first' };

/** Starts Expo with its terminal interface. */
export function startExpo(host: string): ChildProcess {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return startProcess('expo', [...EXPO_ARGUMENTS, hostFlag], {
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
}

/** Resolves when Expo answers requests at `host`. */
export function waitForExpo(host: string): Promise<unknown> {
  return waitUntil(() => fetch(`http://${host}:${PORTS.expo}/status`), START_TIMEOUT_MS);
}

/** Serves the browser preview without a terminal interface or file watching. */
export function startPreviewServer(): Promise<void> {
  const expo = startProcess('expo', [...EXPO_ARGUMENTS, '--localhost'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...EXPO_ENVIRONMENT, CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  expo.once('exit', () => void failCommand(new CommandError('The preview server stopped.')));
  return new Promise((resolve) => {
    expo.stdout?.on('data', (chunk: Buffer) => chunk.includes('Waiting on') && resolve());
  });
}
