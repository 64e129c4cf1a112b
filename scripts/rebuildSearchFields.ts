import { rebuildSearchFields } from '../functions/src/search/rebuildSearchFields';

const USAGE = `Usage: GCLOUD_PROJECT=<project id> npx tsx scripts/rebuildSearchFields.ts
Uses Application Default Credentials, or the emulator at FIRESTORE_EMULATOR_HOST.`;

async function runCommand(): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error(USAGE);
  const insightCount = await rebuildSearchFields();
  console.log(`Rebuilt the search fields of ${insightCount} insights in project ${projectId}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
