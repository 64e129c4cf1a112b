import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  formatMediaId,
  getMediaKey,
  IMAGE_ENCODINGS,
  MEDIA_VARIANTS,
  POSTER_ENCODING,
  type ImageEncoding,
  type InsightMedia,
  type MediaScope,
} from '@wayleaf/domain';
import sharp from 'sharp';

import { putObject } from '../../functions/src/media/objectStore';
import { VIDEO_POSTERS, type PictureFileName, type VideoFileName } from './illustrations/catalog';
import { drawIllustration } from './illustrations/drawIllustration';

const VIDEO_DURATION_SECONDS = 6;

/** Many records show the same picture, which is encoded once. */
const jpegCache = new Map<string, Promise<Buffer>>();

/** Returns the same id for the same `recordName`, so that a second run overwrites the objects. */
export function deriveMediaId(scope: MediaScope, ownerId: string, recordName: string): string {
  return formatMediaId(
    scope,
    ownerId,
    createHash('sha256').update(recordName).digest('hex').slice(0, 32),
  );
}

/** Returns the path of `fileName` in `SEED_PHOTO_DIRECTORY`, or null if that has no such file. */
function findReplacementFile(fileName: string): string | null {
  const directory = process.env.SEED_PHOTO_DIRECTORY;
  if (!directory) return null;
  if (!existsSync(directory)) throw new Error(`SEED_PHOTO_DIRECTORY=${directory} does not exist.`);
  const filePath = path.join(directory, fileName);
  return existsSync(filePath) ? filePath : null;
}

function encodeJpeg(
  fileName: PictureFileName,
  { maxEdge, quality }: ImageEncoding,
): Promise<Buffer> {
  const cacheKey = `${fileName}:${maxEdge}`;
  const jpeg =
    jpegCache.get(cacheKey) ??
    sharp(findReplacementFile(fileName) ?? Buffer.from(drawIllustration(fileName)))
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      // Chroma subsampling blurs the hard edges of flat colors.
      .jpeg({ quality: Math.round(quality * 100), chromaSubsampling: '4:4:4' })
      .toBuffer();
  jpegCache.set(cacheKey, jpeg);
  return jpeg;
}

export async function uploadPicture(mediaId: string, fileName: PictureFileName): Promise<void> {
  for (const variant of MEDIA_VARIANTS) {
    const jpeg = await encodeJpeg(fileName, IMAGE_ENCODINGS[variant]);
    await putObject(getMediaKey(mediaId, variant), jpeg, 'image/jpeg');
  }
}

async function uploadVideo(mediaId: string, fileName: VideoFileName): Promise<void> {
  const video = await readFile(
    findReplacementFile(fileName) ?? path.join(__dirname, 'videos', fileName),
  );
  const poster = await encodeJpeg(VIDEO_POSTERS[fileName], POSTER_ENCODING);
  await putObject(getMediaKey(mediaId, 'display'), video, 'video/mp4');
  await putObject(getMediaKey(mediaId, 'thumbnail'), poster, 'image/jpeg');
}

function isVideoFileName(fileName: string): fileName is VideoFileName {
  return fileName in VIDEO_POSTERS;
}

export async function uploadInsightMedia(
  mediaId: string,
  fileName: PictureFileName | VideoFileName,
): Promise<InsightMedia> {
  if (isVideoFileName(fileName)) {
    await uploadVideo(mediaId, fileName);
    return { mediaId, type: 'video', durationSeconds: VIDEO_DURATION_SECONDS };
  }
  await uploadPicture(mediaId, fileName);
  return { mediaId, type: 'photo' };
}
