import { createWriteStream, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  FUNCTION_SECRETS,
  getFunctionSettings,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../../dev/environment';
import { ROOT_DIRECTORY, startProcess } from './processes';
import { CommandError, failCommand } from './runCommand';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const LOG_FILE = 'emulators.log';
const LAN_CONFIG_FILE = 'firebase.lan.json';

/** Without this file the emulator would ask Secret Manager for the values. */
function writeLocalSecrets(): void {
  const lines = Object.entries(FUNCTION_SECRETS).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path.join(ROOT_DIRECTORY, 'functions/.secret.local'), lines.join(''));
}

/** The CLI takes listening addresses only from its config file. */
function writeLanConfig(): string {
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE), JSON.stringify(config));
  return LAN_CONFIG_FILE;
}

/** Resolves when the emulators accept requests from `host`. Their output goes to `LOG_FILE`. */
export function startEmulators(host: string): Promise<void> {
  writeLocalSecrets();
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${EMULATOR_NAMES.join(',')}`,
      `--project=${PROJECT_ID}`,
      `--config=${host === LOOPBACK_HOST ? 'firebase.json' : writeLanConfig()}`,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second signal, from the terminal's Ctrl-C, would make the CLI skip stopping Java.
      detached: true,
      env: {
        ...getFunctionSettings(host),
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Each concurrent call starts a process. `--inspect-functions` would share one, but under
        // load it can hand a request to the function that ran before.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        npm_config_offline: 'true',
      },
    },
  );
  const log = createWriteStream(path.join(ROOT_DIRECTORY, LOG_FILE));
  emulators.stdout?.pipe(log, { end: false });
  emulators.stderr?.pipe(log, { end: false });
  emulators.once('exit', () => {
    void failCommand(new CommandError(`The Firebase emulators stopped: see ${LOG_FILE}.`));
  });
  return new Promise((resolve, reject) => {
    emulators.stdout?.on('data', (chunk: Buffer) => {
      if (chunk.includes('All emulators ready')) resolve();
      if (chunk.includes('Failed to load function')) {
        reject(new CommandError(`The functions failed to load: see ${LOG_FILE}.`));
      }
    });
  });
}
