import { listUnique } from '@wayleaf/domain';
import { delMany, get, keys, set } from 'idb-keyval';

import type { KeptFileStorage } from '@/device/media';

const objectUrlByPath = new Map<string, string>();

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET returned status=${response.status}.`);
  return response.blob();
}

function registerObjectUrl(path: string, blob: Blob): string {
  const objectUrl = URL.createObjectURL(blob);
  objectUrlByPath.set(path, objectUrl);
  return objectUrl;
}

async function downloadFile(url: string, path: string): Promise<string> {
  const blob = await fetchBlob(url);
  await set(path, blob);
  return registerObjectUrl(path, blob);
}

/** Keeps files in IndexedDB, so that they outlive a reload of the page. */
export const browserKeptFiles: KeptFileStorage = {
  downloadFile,
  async keepFile(uri, path) {
    await downloadFile(uri, path);
  },
  async findFile(path) {
    const blob = await get<Blob>(path);
    return blob ? (objectUrlByPath.get(path) ?? registerObjectUrl(path, blob)) : null;
  },
  async listDirectory(directoryPath) {
    const prefix = directoryPath && `${directoryPath}/`;
    const paths = (await keys<string>()).filter((path) => path.startsWith(prefix));
    return listUnique(paths.map((path) => path.slice(prefix.length).split('/')[0]));
  },
  async deletePath(deletedPath) {
    const paths = await keys<string>();
    await delMany(paths.filter((path) => `${path}/`.startsWith(`${deletedPath}/`)));
  },
};
