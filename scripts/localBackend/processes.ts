import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { addCleanup, CommandError } from './runCommand';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Keeps the Expo and Firebase tools from contacting anything outside this computer. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

/** Starts a process that is stopped when the command ends. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { env, ...options }: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
  addCleanup(async () => {
    if (child.kill('SIGTERM')) await once(child, 'exit');
  });
  return child;
}

export async function runProcess(...parameters: Parameters<typeof startProcess>): Promise<void> {
  const [exitCode] = await once(startProcess(...parameters), 'exit');
  if (exitCode === 0) return;
  const [command, commandArguments] = parameters;
  throw new CommandError(`${[command, ...commandArguments].join(' ')} exited with ${exitCode}.`);
}
