import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { blankVideoLocation } from '@wayleaf/domain';

import { toRandomAccessFile } from '../../../dev/standIns/randomAccessFile';
import {
  createJpeg,
  createTemporaryPath,
  createTestPhotoFile,
  createTestVideoFile,
  encodeJpeg,
  toFilePath,
  writeTemporaryFile,
} from '../mediaFiles';

const readFile = (uri) => readFileSync(toFilePath(uri));

function toEncodedFile(bytes, contentType = 'image/jpeg') {
  return { uri: writeTemporaryFile(bytes), sizeBytes: bytes.length, contentType };
}

/** Uses `node:http`, because the phone presets replace `fetch` and `AbortSignal`. */
function sendRequest(url, options = {}, body = undefined, signal = undefined) {
  return new Promise((resolve, reject) => {
    const request = createRequest(url, options, (response) =>
      buffer(response).then((bytes) => resolve({ status: response.statusCode, bytes }), reject),
    );
    signal?.addEventListener('abort', () => request.destroy(new Error('The request was aborted.')));
    request.on('error', reject).end(body);
  });
}

export function createTestMedia() {
  const documentsDirectory = createTemporaryPath();
  const getPath = (path) => join(documentsDirectory, path);
  let pickedFiles = [];

  function writeKeptFile(path, bytes) {
    mkdirSync(dirname(getPath(path)), { recursive: true });
    writeFileSync(getPath(path), bytes);
    return `file://${getPath(path)}`;
  }

  return {
    createPhoto: createTestPhotoFile,
    createVideo: createTestVideoFile,
    setPickedFiles(files) {
      pickedFiles = files;
    },

    pickFiles: async () => pickedFiles,
    getFileSize: async (uri) => readFile(uri).length,
    getRandomBytes: (byteCount) => randomBytes(byteCount),
    findCachedImage: async () => null,
    clearImageCache: async () => undefined,

    keepFile: async (uri, path) => void writeKeptFile(path, readFile(uri)),
    async downloadFile(url, path) {
      const { status, bytes } = await sendRequest(url);
      if (status !== 200) throw new Error(`GET returned status=${status}.`);
      return writeKeptFile(path, bytes);
    },
    findFile: async (path) => (existsSync(getPath(path)) ? `file://${getPath(path)}` : null),
    listDirectory: async (path) => (existsSync(getPath(path)) ? readdirSync(getPath(path)) : []),
    deletePath: async (path) => rmSync(getPath(path), { recursive: true, force: true }),

    async encodeImage(uri, encodings) {
      const original = readFile(uri);
      const images = await Promise.all(encodings.map((encoding) => encodeJpeg(original, encoding)));
      return images.map((bytes) => toEncodedFile(bytes));
    },
    encodeVideoPoster: async () => toEncodedFile(await createJpeg()),
    async copyVideoWithoutLocation(uri) {
      const bytes = readFile(uri);
      const contentType = blankVideoLocation(toRandomAccessFile(bytes));
      return toEncodedFile(bytes, contentType);
    },
    releaseFile: ({ uri }) => rmSync(toFilePath(uri), { force: true }),

    async putFile(url, file, { onProgress, signal }) {
      const body = readFile(file.uri);
      const headers = { 'content-type': file.contentType, 'content-length': body.length };
      const { status } = await sendRequest(url, { method: 'PUT', headers }, body, signal);
      onProgress(body.length);
      return status;
    },
  };
}
