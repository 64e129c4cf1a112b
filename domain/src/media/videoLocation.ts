/** Random access to a file, so that a video of 100 MB is never loaded whole. */
export interface RandomAccessFile {
  size: number;
  read(offset: number, length: number): Uint8Array;
  write(offset: number, bytes: Uint8Array): void;
}

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const ZERO_CHUNK_BYTES = 1024 * 1024;
const FREE_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));

/** Location is in `udta` (©xyz, loci), `meta` (Apple's keys) or `uuid` (XMP). Playback needs none. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
/** Samsung appends `sefd`, which names the mobile network's country. */
const TOP_LEVEL_METADATA_TYPES = [...METADATA_TYPES, 'sefd'];
/** Handlers of the timed-metadata and subtitle tracks in which cameras and drones log positions. */
const DATA_TRACK_HANDLERS = ['meta', 'camm', 'text', 'sbtl', 'subt', 'data'];

function readUnsigned(file: RandomAccessFile, offset: number, length: number): number {
  return file.read(offset, length).reduce((value, byte) => value * 256 + byte, 0);
}

function readType(file: RandomAccessFile, offset: number): string {
  return String.fromCharCode(...file.read(offset, 4));
}

function listBoxes(file: RandomAccessFile, parent: Pick<Box, 'contentStart' | 'end'>): Box[] {
  const boxes: Box[] = [];
  let start = parent.contentStart;
  while (start + HEADER_BYTES <= parent.end) {
    const sizeField = readUnsigned(file, start, 4);
    const isLarge = sizeField === 1;
    const size = isLarge ? readUnsigned(file, start + 8, 8) : sizeField || parent.end - start;
    const contentStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = start + size;
    if (end < contentStart || end > parent.end) {
      throw new Error(`Invalid MP4 box: offset=${start}, size=${size}.`);
    }
    boxes.push({ type: readType(file, start + 4), start, contentStart, end });
    start = end;
  }
  return boxes;
}

function findBox(file: RandomAccessFile, parent: Box, [type, ...path]: string[]): Box | undefined {
  const box = listBoxes(file, parent).find((child) => child.type === type);
  return box && path.length > 0 ? findBox(file, box, path) : box;
}

function writeZeros(file: RandomAccessFile, start: number, end: number): void {
  if (end > file.size) throw new Error(`Range end=${end} exceeds file size=${file.size}.`);
  for (let offset = start; offset < end; offset += ZERO_CHUNK_BYTES) {
    file.write(offset, new Uint8Array(Math.min(ZERO_CHUNK_BYTES, end - offset)));
  }
}

/** A `free` box of the same size keeps the file's sample offsets valid. */
function blankBox(file: RandomAccessFile, box: Box): void {
  file.write(box.start + 4, FREE_TYPE);
  writeZeros(file, box.contentStart, box.end);
}

function blankTrackSamples(file: RandomAccessFile, track: Box): void {
  const findTable = (type: string): Box | undefined =>
    findBox(file, track, ['mdia', 'minf', 'stbl', type]);
  const readField = (box: Box, index: number): number =>
    readUnsigned(file, box.contentStart + 4 * index, 4);
  const sizes = findTable('stsz');
  const chunkRuns = findTable('stsc');
  const offsets = findTable('stco') ?? findTable('co64');
  if (!sizes || !chunkRuns || !offsets) throw new Error('A data track has no sample table.');

  const offsetBytes = offsets.type === 'co64' ? 8 : 4;
  const chunkCount = readField(offsets, 1);
  const runCount = readField(chunkRuns, 1);
  const constantSize = readField(sizes, 1);
  if (offsets.contentStart + 8 + chunkCount * offsetBytes > offsets.end) {
    throw new Error(`Invalid chunk table: chunkCount=${chunkCount}.`);
  }
  let runIndex = 0;
  let sizeOffset = sizes.contentStart + 12;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    // Each run is (first chunk, counted from 1; samples per chunk; description index).
    if (runIndex + 1 < runCount && readField(chunkRuns, 5 + 3 * runIndex) === chunkIndex + 1) {
      runIndex += 1;
    }
    const sampleCount = readField(chunkRuns, 3 + 3 * runIndex);
    let chunkBytes = constantSize * sampleCount;
    const sizesEnd = constantSize ? 0 : Math.min(sizeOffset + 4 * sampleCount, sizes.end);
    for (; sizeOffset < sizesEnd; sizeOffset += 4) chunkBytes += readUnsigned(file, sizeOffset, 4);
    const start = readUnsigned(
      file,
      offsets.contentStart + 8 + chunkIndex * offsetBytes,
      offsetBytes,
    );
    writeZeros(file, start, start + chunkBytes);
  }
}

function blankTrack(file: RandomAccessFile, track: Box): void {
  const handler = findBox(file, track, ['mdia', 'hdlr']);
  if (handler && DATA_TRACK_HANDLERS.includes(readType(file, handler.contentStart + 8))) {
    blankTrackSamples(file, track);
    blankBox(file, track);
  } else {
    blankMetadata(file, track);
  }
}

function blankMetadata(file: RandomAccessFile, container: Box): void {
  for (const box of listBoxes(file, container)) {
    if (METADATA_TYPES.includes(box.type)) blankBox(file, box);
    else if (box.type === 'trak') blankTrack(file, box);
  }
}

/**
 * Erases, in place, every part of an MP4 or QuickTime file that can hold a location, and returns
 * the file's content type. Throws for any other format, whose location it could not erase.
 */
export function blankVideoLocation(file: RandomAccessFile): 'video/mp4' | 'video/quicktime' {
  const boxes = listBoxes(file, { contentStart: 0, end: file.size });
  const movie = boxes.find((box) => box.type === 'moov');
  if (!movie) throw new Error('The file has no moov box.');
  blankMetadata(file, movie);
  for (const box of boxes) {
    if (TOP_LEVEL_METADATA_TYPES.includes(box.type)) blankBox(file, box);
  }
  const fileType = boxes.find((box) => box.type === 'ftyp');
  const isQuickTime = !fileType || readType(file, fileType.contentStart) === 'qt  ';
  return isQuickTime ? 'video/quicktime' : 'video/mp4';
}
