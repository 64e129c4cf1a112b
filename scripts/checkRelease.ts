import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FUNCTION_SECRETS, PROJECT_ID } from '../dev/environment';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins';

const ANDROID_BUNDLE_MAX_BYTES = 7_000_000;

/** Present in every build; shows that the bundle's strings are searchable. */
const APP_STRING = 'FIREBASE_API_KEY';
const DEV_STRINGS = [
  PROJECT_ID,
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).map((login) => login.email),
  ...Object.values(FUNCTION_SECRETS),
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function checkPermissions(): void {
  const output = execFileSync('expo', ['config', '--type=introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;

  const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('Description'));
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  for (const key of iosPermissions) assert.match(ios.infoPlist[key], /^Wayleaf /);

  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const androidPermissions = entries
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function findBundle(platform: string): string {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(fileName, `${directory} has no bundle: run "npm run build" first.`);
  return path.join(directory, fileName);
}

/** `blockList` in metro.config.js rejects imports from dev/. This also finds copied values. */
function checkBundleStrings(platform: string): void {
  const bundle = readFileSync(findBundle(platform));
  assert.ok(bundle.includes(APP_STRING), `The ${platform} bundle lacks "${APP_STRING}".`);
  const devStrings = DEV_STRINGS.filter((value) => bundle.includes(value));
  assert.deepEqual(devStrings, [], `The ${platform} bundle contains values from dev/.`);
}

function checkBundleSize(): void {
  const { size } = statSync(findBundle('android'));
  console.log(`Android bundle: ${size} bytes`);
  assert.ok(
    size <= ANDROID_BUNDLE_MAX_BYTES,
    `size=${size} exceeds ANDROID_BUNDLE_MAX_BYTES=${ANDROID_BUNDLE_MAX_BYTES}.`,
  );
}

checkPermissions();
checkBundleStrings('ios');
checkBundleStrings('android');
checkBundleSize();
console.log('The permissions and bundles are ready for release.');
