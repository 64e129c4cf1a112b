import { PROJECT_ID } from '../dev/environment';
import { startBackend } from './localBackend/backend';
import { runCommand, waitForInterrupt } from './localBackend/runCommand';

runCommand(async () => {
  await startBackend();
  console.log(`All emulators ready, as project ${PROJECT_ID}. Ctrl-C stops them.`);
  await waitForInterrupt();
});
