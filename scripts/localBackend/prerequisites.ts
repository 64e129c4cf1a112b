import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/environment';
import { CommandError } from './runCommand';

const PREREQUISITES = {
  java: { command: 'java', remedy: 'install Java 17 or newer' },
  firebase: { command: 'firebase', remedy: 'install it with "npm install -g firebase-tools@14"' },
  chromium: {
    command: process.env.CHROMIUM_PATH ?? 'chromium',
    remedy: 'install Chromium or set CHROMIUM_PATH to Chrome',
  },
};

export function assertInstalled(name: keyof typeof PREREQUISITES): void {
  const { command, remedy } = PREREQUISITES[name];
  if (spawnSync('which', [command]).status !== 0) {
    throw new CommandError(`The command "${command}" was not found: ${remedy}.`);
  }
}

export function assertPortFree(serviceName: string, port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new CommandError(`Port ${port} (${serviceName}) is busy: stop what is using it.`)),
    );
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}
