import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runProcess } from './localBackend/processes';

// The emulators and Metro share the cores, but Jest's default of one worker on two cores idles.
const WORKER_COUNT = Math.max(2, availableParallelism() - 1);
const RESULTS_FILE = path.join(ROOT_DIRECTORY, '.cache/testResults.json');
const EMULATOR_TEST_DIRECTORY = path.join(ROOT_DIRECTORY, 'tests');

function readFailedFiles(): string[] {
  const { testResults }: { testResults: { name: string; status: string }[] } = JSON.parse(
    readFileSync(RESULTS_FILE, 'utf8'),
  );
  const failedResults = testResults.filter(({ status }) => status === 'failed');
  return [...new Set(failedResults.map(({ name }) => name))];
}

/**
 * Runs the test files in parallel. They share one Firestore emulator, whose locks can make one
 * file time out another's request, so a file that uses it and fails is run once more, alone.
 */
export async function runJest(jestArguments: string[]): Promise<void> {
  mkdirSync(path.dirname(RESULTS_FILE), { recursive: true });
  rmSync(RESULTS_FILE, { force: true });
  const options = [`--maxWorkers=${WORKER_COUNT}`, '--json', `--outputFile=${RESULTS_FILE}`];
  try {
    await runProcess('jest', [...options, ...jestArguments]);
  } catch (error) {
    const failedFiles = readFailedFiles();
    const usesEmulator = (file: string): boolean => file.startsWith(EMULATOR_TEST_DIRECTORY);
    if (failedFiles.length === 0 || !failedFiles.every(usesEmulator)) throw error;
    console.log(`Running the failed files once more, one at a time:\n${failedFiles.join('\n')}`);
    await runProcess('jest', ['--maxWorkers=1', '--forceExit', '--runTestsByPath', ...failedFiles]);
  }
}
