import { availableParallelism } from 'node:os';

import { PORTS } from '../dev/environment';
import { assertIndexCoverage } from './indexCoverage';
import { startBackend } from './localBackend/backend';
import { startPreviewServer } from './localBackend/expo';
import { assertInstalled, assertPortFree } from './localBackend/prerequisites';
import { runProcess } from './localBackend/processes';
import { runCommand } from './localBackend/runCommand';

// The emulators and Metro share the cores, but Jest's default of one worker on two cores idles.
const WORKER_COUNT = Math.max(2, availableParallelism() - 1);

runCommand(async () => {
  assertInstalled('chromium');
  await assertPortFree('expo', PORTS.expo);
  await startBackend();
  await startPreviewServer();
  await runProcess('jest', [`--maxWorkers=${WORKER_COUNT}`, ...process.argv.slice(2)]);
  await assertIndexCoverage();
  if (process.env.TEST_S3_SERVER) await runProcess('tsx', ['scripts/testS3Contract.ts']);
});
