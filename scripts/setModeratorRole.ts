import { setUserRole } from '../functions/src/moderation/roles';

const USAGE = `Usage: GCLOUD_PROJECT=<project id> npx tsx scripts/setModeratorRole.ts <grant|remove> <username>
Uses Application Default Credentials, or the emulator at FIRESTORE_EMULATOR_HOST.`;

async function runCommand([command, username]: string[]): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId || !username || !['grant', 'remove'].includes(command)) throw new Error(USAGE);
  const role = command === 'grant' ? 'moderator' : 'traveler';
  const uid = await setUserRole(username, role);
  console.log(`users/${uid} in project ${projectId} has role=${role}.`);
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
