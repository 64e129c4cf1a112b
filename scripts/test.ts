import { PORTS } from '../dev/environment';
import { assertIndexCoverage } from './indexCoverage';
import { startBackend } from './localBackend/backend';
import { startPreviewServer } from './localBackend/expo';
import { assertInstalled, assertPortFree } from './localBackend/prerequisites';
import { runProcess } from './localBackend/processes';
import { runCommand } from './localBackend/runCommand';
import { runJest } from './runJest';

runCommand(async () => {
  assertInstalled('chromium');
  await assertPortFree('expo', PORTS.expo);
  await startBackend();
  await startPreviewServer();
  await runJest(process.argv.slice(2));
  await assertIndexCoverage();
  if (process.env.TEST_S3_SERVER) await runProcess('tsx', ['scripts/testS3Contract.ts']);
});
