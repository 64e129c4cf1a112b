import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { Directory, File, Paths } from 'expo-file-system';

import {
  createTemporaryPath,
  createTestVideoFile,
  TEST_VIDEO_LOCATION,
  toFilePath,
  writeTemporaryFile,
} from '../../../tests/support/mediaFiles';
import { phoneMedia } from './media';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../tests/support/expoFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-video', () => ({}));

const readText = (uri) => readFileSync(toFilePath(uri), 'latin1');
const keepTextFile = (text, path) => phoneMedia.keepFile(writeTemporaryFile(text), path);

describe('kept files', () => {
  beforeEach(() => phoneMedia.deletePath(''));

  test('replaces the file at a path', async () => {
    await keepTextFile('first', 'maya/drafts/a.jpg');
    await keepTextFile('second', 'maya/drafts/a.jpg');
    expect(readText(await phoneMedia.findFile('maya/drafts/a.jpg'))).toBe('second');
  });

  test('finds a file after an update has moved the documents directory', async () => {
    await keepTextFile('photo', 'maya/drafts/a.jpg');
    const movedDirectory = new Directory(createTemporaryPath());
    renameSync(Paths.document.path, movedDirectory.path);
    Paths.document = movedDirectory;
    expect(readText(await phoneMedia.findFile('maya/drafts/a.jpg'))).toBe('photo');
  });

  test('leaves no file at the path of an interrupted download', async () => {
    File.downloadFileAsync.mockImplementation(async (_, target) => {
      writeFileSync(target.path, 'half');
      throw new Error('Connection reset');
    });
    await expect(phoneMedia.downloadFile('url', 'maya/a.jpg')).rejects.toThrow('Connection reset');
    expect(await phoneMedia.findFile('maya/a.jpg')).toBeNull();
  });

  test("deletes one account's directory", async () => {
    await keepTextFile('photo', 'maya/drafts/a.jpg');
    await keepTextFile('photo', 'sam/drafts/b.jpg');
    await phoneMedia.deletePath('maya');
    expect(await phoneMedia.listDirectory('')).toEqual(['sam']);
  });

  test('lists a missing directory as empty', async () => {
    expect(await phoneMedia.listDirectory('maya/thumbnails')).toEqual([]);
  });
});

describe('copyVideoWithoutLocation', () => {
  test('erases the location from the copy only', async () => {
    const video = await createTestVideoFile();
    const copy = await phoneMedia.copyVideoWithoutLocation(video.uri);
    expect(readText(copy.uri)).not.toContain(TEST_VIDEO_LOCATION);
    expect(readText(video.uri)).toContain(TEST_VIDEO_LOCATION);
  });

  test('reports the exact length and type', async () => {
    const video = await createTestVideoFile();
    expect(await phoneMedia.copyVideoWithoutLocation(video.uri)).toMatchObject({
      sizeBytes: video.sizeBytes,
      contentType: 'video/mp4',
    });
  });

  test('deletes the copy of a file that is not a video', async () => {
    const cachedNames = readdirSync(Paths.cache.path);
    const uri = writeTemporaryFile('not a video');
    await expect(phoneMedia.copyVideoWithoutLocation(uri)).rejects.toThrow();
    expect(readdirSync(Paths.cache.path)).toEqual(cachedNames);
  });
});

describe('putFile', () => {
  const FILE = { uri: 'file:///cache/a.video', sizeBytes: 900, contentType: 'video/quicktime' };
  const { signal } = new AbortController();

  function putFile(status, onProgress = jest.fn()) {
    File.prototype.upload.mockImplementation(async (_, options) => {
      options.onProgress({ bytesSent: 300, totalBytes: 900 });
      return { status, body: '', headers: {} };
    });
    return phoneMedia.putFile('signedUrl', FILE, { onProgress, signal });
  }

  test('sends the file as the whole body, with the signed type', async () => {
    await putFile(200);
    expect(File.prototype.upload).toHaveBeenLastCalledWith('signedUrl', {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'video/quicktime' },
      sessionType: 'foreground',
      onProgress: expect.any(Function),
      signal,
    });
  });

  test('reports the sent bytes', async () => {
    const onProgress = jest.fn();
    await putFile(200, onProgress);
    expect(onProgress).toHaveBeenCalledWith(300);
  });

  test('returns the status of a refused request', async () => {
    expect(await putFile(403)).toBe(403);
  });
});
