import {
  blankVideoLocation,
  fitImageSize,
  type ImageEncoding,
  type MediaContentType,
} from '@wayleaf/domain';

import type { EncodedFile, MediaEncoder } from '@/device/media';
import { AppError } from '@/services/common/errors';

import { toRandomAccessFile } from '../standIns/randomAccessFile';
import { isHeicFile } from './heic';
import { fetchBlob } from './keptFiles';

export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(`Video error code=${video.error?.code}.`));
    video.src = uri;
  });
}

function toEncodedFile(blob: Blob, contentType: MediaContentType): EncodedFile {
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, contentType };
}

async function saveJpeg(
  bitmap: ImageBitmap,
  { maxEdge, quality }: ImageEncoding,
): Promise<EncodedFile> {
  const { width, height } = fitImageSize(bitmap, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return toEncodedFile(await canvas.convertToBlob({ type: 'image/jpeg', quality }), 'image/jpeg');
}

async function encodeBitmap(
  source: ImageBitmapSource,
  encodings: ImageEncoding[],
): Promise<EncodedFile[]> {
  const bitmap = await createImageBitmap(source);
  return Promise.all(encodings.map((encoding) => saveJpeg(bitmap, encoding))).finally(() =>
    bitmap.close(),
  );
}

export const browserMediaEncoder: MediaEncoder = {
  async encodeImage(uri, encodings) {
    const file = await fetchBlob(uri);
    return encodeBitmap(file, encodings).catch(async (error: unknown) => {
      if (!(await isHeicFile(file))) throw error;
      throw new AppError('media/unsupported', `Decoding HEIC failed: ${error}`, {
        userMessage: "This browser can't open HEIC photos. Choose a JPEG, or use the phone app.",
      });
    });
  },
  async encodeVideoPoster(uri, encoding) {
    const video = await loadVideo(uri);
    // A frame can be drawn only after a seek has decoded it.
    await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.01 }));
    const [poster] = await encodeBitmap(video, [encoding]);
    return poster;
  },
  async copyVideoWithoutLocation(uri) {
    const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
    const contentType = blankVideoLocation(toRandomAccessFile(bytes));
    return toEncodedFile(new Blob([bytes]), contentType);
  },
  releaseFile: ({ uri }) => URL.revokeObjectURL(uri),
};
