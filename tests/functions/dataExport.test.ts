import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';

import { setMediaFault } from '../../dev/fakes/mediaFaults';
import { requestDataExport } from '../../functions/src/accountData';
import { hasObject } from '../../functions/src/media/objectStore';
import { runCallable } from '../support/callables';
import { readDocument } from '../support/database';
import { seedFullAccount } from '../support/fixtures/accountData';
import { removeModerationRecords } from '../support/fixtures/social';
import { readObjectBytes } from '../support/fixtures/storedObjects';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

async function runExport(user) {
  await runCallable(requestDataExport, user, {});
  return waitUntil(async () => {
    const dataExport = await readDocument(`dataExports/${user.id}`);
    expect(dataExport.status).not.toBe('preparing');
    return dataExport;
  });
}

async function readArchive(mediaId) {
  const bytes = new Uint8Array(await readObjectBytes(mediaId));
  const options = { useWebWorkers: false, checkSignature: true };
  const textByPath = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes), options).getEntries()) {
    textByPath[entry.filename] = await entry.getData(new TextWriter());
  }
  return textByPath;
}

describe('the archive of a user who has every kind of record', () => {
  let account;
  let files;
  const readJson = (path) => JSON.parse(files[path]);
  beforeAll(async () => {
    account = await seedFullAccount();
    files = await readArchive((await runExport(account.user)).mediaId);
  });
  afterAll(() =>
    Promise.all([account.user, account.friend].map(({ id }) => removeModerationRecords(id))),
  );

  test.each([
    ['trips', 1],
    ['photos', 2],
    ['plans', 1],
    ['planItems', 1],
    ['plansSharedWithMe', 1],
    ['insights', 1],
    ['savedInsights', 1],
    ['assistantMessages', 1],
    ['following', 1],
    ['followers', 1],
    ['blockedUsers', 1],
    ['stats', 2],
    ['reports', 1],
    ['restrictions', 1],
  ])('has the records of the kind %s', (kind, expectedCount) => {
    expect(readJson(`records/${kind}.json`)).toHaveLength(expectedCount);
  });

  test('has the profile with the email address and ISO times', () => {
    const { username, email, createdAt } = account.user;
    expect(readJson('profile.json')).toMatchObject({
      username,
      email,
      createdAt: createdAt.toISOString(),
    });
  });

  test('has each route as GeoJSON, longitude first', () => {
    const lisbon = [-9.15, 38.73];
    const porto = [-8.61, 41.15];
    expect(readJson('trips.geojson').features).toMatchObject([
      { geometry: { type: 'LineString', coordinates: [lisbon, porto] } },
    ]);
  });

  test('has the stored media, without thumbnails or unfinished uploads', () => {
    const toPath = (mediaId) => `media/${mediaId.replace(`${account.user.id}/`, '')}`;
    const mediaFiles = Object.entries(files).filter(([path]) => path.startsWith('media/'));
    expect(Object.fromEntries(mediaFiles)).toEqual({
      [`${toPath(account.avatarMediaId)}.jpg`]: 'avatar',
      [`${toPath(account.content.photoMediaId)}.jpg`]: 'photo',
      [`${toPath(account.content.videoMediaId)}.mp4`]: 'video',
    });
  });

  test('does not name the moderator of a restriction', () => {
    expect(files['records/restrictions.json']).not.toContain(account.friend.id);
  });
});

test("exports a suspended user's data", async () => {
  const user = await createTestUser({ status: 'suspended' });
  expect(await runExport(user)).toMatchObject({ status: 'ready' });
});

test('deletes the archive that a new export replaces', async () => {
  const user = await createTestUser();
  const first = await runExport(user);
  await runExport(user);
  expect(await hasObject(first.mediaId)).toBe(false);
});

test('records a failure of the media store', async () => {
  const user = await createTestUser();
  await setMediaFault({ uid: user.id, isRefusing: true });
  expect(await runExport(user)).toMatchObject({ status: 'failed' });
});
