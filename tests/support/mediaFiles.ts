import { randomUUID } from 'node:crypto';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fitImageSize } from '@wayleaf/domain';
import sharp from 'sharp';

export const TEST_VIDEO_LOCATION = '+38.7139-009.1334/';

let temporaryDirectory;

export function createTemporaryPath() {
  temporaryDirectory ??= mkdtempSync(join(tmpdir(), 'wayleaf-media-'));
  return join(temporaryDirectory, randomUUID());
}

export const toFilePath = (uri) => uri.replace('file://', '');

export function writeTemporaryFile(bytes) {
  const path = createTemporaryPath();
  writeFileSync(path, bytes);
  return `file://${path}`;
}

/** Does what the phone's image manipulator does: upright, resized, without metadata. */
export async function encodeJpeg(input, { maxEdge, quality }) {
  const { autoOrient: uprightSize } = await sharp(input).metadata();
  return sharp(input)
    .autoOrient()
    .resize(fitImageSize(uprightSize, maxEdge))
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
}

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export function createBox(type, ...contents) {
  const content = Buffer.concat(contents.map((part) => Buffer.from(part, 'latin1')));
  const header = Buffer.alloc(8);
  header.writeUInt32BE(header.length + content.length);
  header.write(type, 4, 'latin1');
  return Buffer.concat([header, content]);
}

/** `fields` override what the picker reports, not the file's content. */
export async function createTestPhotoFile(fields = {}) {
  const bytes = await createJpeg();
  return {
    uri: writeTemporaryFile(bytes),
    name: 'IMG_0001.jpg',
    type: 'photo' as const,
    sizeBytes: bytes.length,
    width: 64,
    height: 48,
    exif: null,
    ...fields,
  };
}

/** An MP4 container that has a location but no playable frames. */
export async function createTestVideoFile(fields = {}) {
  const bytes = Buffer.concat([
    createBox('ftyp', 'isom'),
    createBox('moov', createBox('udta', createBox('©xyz', TEST_VIDEO_LOCATION))),
    createBox('mdat', 'frames'),
  ]);
  return {
    uri: writeTemporaryFile(bytes),
    name: 'VID_0001.mp4',
    type: 'video' as const,
    sizeBytes: bytes.length,
    durationSeconds: 10,
    width: 64,
    height: 48,
    exif: null,
    ...fields,
  };
}
