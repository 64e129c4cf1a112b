import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { createTemporaryPath, toFilePath } from './mediaFiles';

// expo-file-system on the real disk. Like the native module, it creates no parent directory and
// replaces no file unless an option says so.

const joinPath = (...parts) => join(...parts.map((part) => toFilePath(part.uri ?? part)));

class Entry {
  constructor(...parts) {
    this.path = joinPath(...parts);
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

class FileHandle {
  offset = 0;
  constructor(path) {
    this.descriptor = fs.openSync(path, 'r+');
  }
  readBytes(length) {
    const bytes = new Uint8Array(length);
    return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.offset));
  }
  writeBytes(bytes) {
    fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }
  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  async copy(target, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
  open() {
    return new FileHandle(this.path);
  }
}
File.prototype.upload = jest.fn();

export const FileMode = { ReadWrite: 'rw' };

function createRootDirectory() {
  const directory = new Directory(createTemporaryPath());
  directory.create();
  return directory;
}

export const Paths = {
  cache: createRootDirectory(),
  document: createRootDirectory(),
  join: (...parts) => `file://${joinPath(...parts)}`,
  info(uri) {
    const stats = fs.statSync(toFilePath(uri), { throwIfNoEntry: false });
    return { exists: !!stats, isDirectory: stats?.isDirectory() ?? null };
  },
};
