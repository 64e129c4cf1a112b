import { Directory, File, Paths } from 'expo-file-system';

import type { KeptFileStorage } from '@/device/media';

const getFile = (path: string): File => new File(Paths.document, 'media', path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, 'media', path);

/** Writes under a temporary name first, so that an interruption leaves no partial file at `path`. */
async function writeAtomically(
  path: string,
  writeFile: (target: File) => Promise<unknown>,
): Promise<string> {
  const partialFile = getFile(`${path}.partial`);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await writeFile(partialFile);
  await partialFile.move(getFile(path), { overwrite: true });
  return getFile(path).uri;
}

export const phoneKeptFiles: KeptFileStorage = {
  async keepFile(uri, path) {
    await writeAtomically(path, (target) => new File(uri).copy(target, { overwrite: true }));
  },
  downloadFile: (url, path) =>
    writeAtomically(path, (target) => File.downloadFileAsync(url, target, { idempotent: true })),
  async findFile(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, 'media', path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
};
