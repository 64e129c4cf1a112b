import { isOwnMediaId, listUnique, type Trip } from '@wayleaf/domain';
import { TextReader, ZipWriter } from '@zip.js/zip.js';

import { openObject, type ObjectStream } from '../../media/objectStore';
import { OWN_RECORDS } from '../userRecords';
import { ARCHIVE_README } from './archiveReadme';
import { fetchExportProfile, fetchExportRecords, type RecordKind } from './exportRecords';
import { toTripGeoJson } from './tripGeoJson';

const CONCURRENT_DOWNLOAD_COUNT = 16;
const EXTENSION_BY_CONTENT_TYPE: Record<string, string> = {
  'image/jpeg': '.jpg',
  'video/mp4': '.mp4',
  'video/quicktime': '.mov',
};

type Archive = ZipWriter<unknown>;
type ProgressListener = (progress: number) => Promise<void>;

async function addJson(archive: Archive, path: string, value: unknown): Promise<void> {
  await archive.add(path, new TextReader(JSON.stringify(value, null, 2)));
}

/** Returns the ids of the media that the records name. */
async function addRecords(archive: Archive, uid: string): Promise<string[]> {
  const profile = await fetchExportProfile(uid);
  await addJson(archive, 'profile.json', profile);
  const mediaIdLists: (string | undefined)[][] = [[profile.avatarMediaId]];
  for (const kind of Object.keys(OWN_RECORDS) as RecordKind[]) {
    const records = await fetchExportRecords(uid, kind);
    await addJson(archive, `records/${kind}.json`, records);
    if (kind === 'trips') await addJson(archive, 'trips.geojson', toTripGeoJson(records as Trip[]));
    mediaIdLists.push(records.flatMap((record) => record.mediaIds ?? record.mediaId));
  }
  return listUnique(mediaIdLists.flat()).filter(
    (mediaId): mediaId is string => !!mediaId && isOwnMediaId(mediaId, uid),
  );
}

async function addObject(archive: Archive, mediaId: string, object: ObjectStream): Promise<void> {
  const [scope, , name] = mediaId.split('/');
  const path = `media/${scope}/${name}${EXTENSION_BY_CONTENT_TYPE[object.contentType] ?? ''}`;
  // Level 0, because photos and videos are already compressed.
  await archive.add(path, { readable: object.body, size: object.sizeBytes }, { level: 0 });
}

function startDownload(mediaId: string): Promise<ObjectStream | null> {
  const download = openObject(mediaId);
  // The caller awaits it later; until then, a rejection would end the process as unhandled.
  download.catch(() => {});
  return download;
}

/** Streams each object into the archive, so memory use does not depend on the media's size. */
async function addMedia(
  archive: Archive,
  mediaIds: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const downloads = mediaIds.slice(0, CONCURRENT_DOWNLOAD_COUNT).map(startDownload);
  for (const [index, mediaId] of mediaIds.entries()) {
    const object = await downloads.shift();
    const nextMediaId = mediaIds[index + CONCURRENT_DOWNLOAD_COUNT];
    if (nextMediaId) downloads.push(startDownload(nextMediaId));
    if (object) await addObject(archive, mediaId, object);
    await onProgress((index + 1) / mediaIds.length);
  }
}

export async function writeArchive(
  uid: string,
  output: WritableStream<Uint8Array>,
  onProgress: ProgressListener,
): Promise<void> {
  const archive = new ZipWriter(output, { useWebWorkers: false });
  await archive.add('README.txt', new TextReader(ARCHIVE_README));
  await addMedia(archive, await addRecords(archive, uid), onProgress);
  await archive.close();
}
