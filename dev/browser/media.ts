import type { MediaType } from '@wayleaf/domain';

import type { MediaDevice, PickedFile, PickOptions } from '@/device/media';

import { readExif } from './exif';
import { browserKeptFiles, fetchBlob } from './keptFiles';
import { browserMediaEncoder, loadVideo } from './mediaEncoder';

const ACCEPTED_FILES: Record<MediaType, string> = {
  photo: 'image/*,.heic,.heif',
  video: 'video/mp4,video/quicktime',
};

function openFileDialog({ types, allowsMultiple }: PickOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: types.map((type) => ACCEPTED_FILES[type]).join(','),
      multiple: allowsMultiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.appendChild(input).click();
  });
}

async function toPickedFile(file: File): Promise<PickedFile> {
  const common = { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
  if (file.type.startsWith('video/')) {
    // An unreadable video is reported by name when it is uploaded.
    const video = await loadVideo(common.uri).catch(() => null);
    const size = { width: video?.videoWidth ?? 0, height: video?.videoHeight ?? 0 };
    return { ...common, ...size, type: 'video', durationSeconds: video?.duration, exif: null };
  }
  const image = Object.assign(new Image(), { src: common.uri });
  // Chromium cannot decode HEIC; the size of such an image is 0 by 0.
  await new Promise((resolve) => Object.assign(image, { onload: resolve, onerror: resolve }));
  const size = { width: image.naturalWidth, height: image.naturalHeight };
  return { ...common, ...size, type: 'photo', exif: await readExif(await file.arrayBuffer()) };
}

export const browserMedia: MediaDevice = {
  ...browserKeptFiles,
  ...browserMediaEncoder,

  async pickFiles(options) {
    const pickedFiles: PickedFile[] = [];
    for (const file of await openFileDialog(options)) pickedFiles.push(await toPickedFile(file));
    return pickedFiles;
  },

  getFileSize: async (uri) => (await fetchBlob(uri)).size,

  async putFile(url, file, { onProgress, signal }) {
    const body = await fetchBlob(file.uri);
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.setRequestHeader('Content-Type', file.contentType);
      request.upload.onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve(request.status);
      request.onerror = request.onabort = ({ type }) =>
        reject(new Error(`PUT ended with ${type}.`));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  // The browser caches images by URL only.
  findCachedImage: async () => null,
  clearImageCache: async () => undefined,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
