import { rebuildSearchEntries } from '../functions/src/search/rebuildSearchEntries';

const USAGE = `Usage: GCLOUD_PROJECT=<project id> npx tsx scripts/rebuildSearchEntries.ts
Uses Application Default Credentials, or the emulator at FIRESTORE_EMULATOR_HOST.`;

async function runCommand(): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error(USAGE);
  const insightCount = await rebuildSearchEntries();
  console.log(`Rebuilt the search entries of ${insightCount} insights in project ${projectId}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
