import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ANDROID_BUNDLE_MAX_BYTES = 7_000_000;

const EXPECTED_IOS_PERMISSIONS = [
  'NSLocationWhenInUseUsageDescription',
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

function checkBundleSources(platform: string): void {
  const sourceMap = readFileSync(`${findBundle(platform)}.map`, 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx.`);
  const devSources = sources.filter((source) => /^\/(dev|tests|functions)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains files that must not ship.`);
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
checkBundleSources('ios');
checkBundleSources('android');
checkBundleSize();
console.log('The permissions and bundles are ready for release.');
