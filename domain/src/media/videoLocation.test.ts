import fc from 'fast-check';

import { toRandomAccessFile } from '../../../dev/standIns/randomAccessFile';
import { createBox, TEST_VIDEO_LOCATION as LOCATION } from '../../../tests/support/mediaFiles';
import { blankVideoLocation } from './videoLocation';

const FILE_TYPE = createBox('ftyp', 'isom');
const FRAMES = createBox('mdat', 'frames');

function encodeIntegers(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

function createTrack(handler, ...sampleTables) {
  const handlerBox = createBox('hdlr', encodeIntegers(0, 0), handler);
  const mediaInformation = createBox('minf', createBox('stbl', ...sampleTables));
  return createBox('trak', createBox('mdia', handlerBox, mediaInformation));
}

function blankBoxes(...boxes) {
  const bytes = Buffer.concat(boxes);
  const contentType = blankVideoLocation(toRandomAccessFile(bytes));
  return { bytes, contentType, text: bytes.toString('latin1') };
}

test.each([
  ["Android's ©xyz", createBox('moov', createBox('udta', createBox('©xyz', LOCATION)))],
  ["3GPP's loci", createBox('moov', createBox('udta', createBox('loci', LOCATION)))],
  ["Apple's keys", createBox('moov', createBox('meta', createBox('ilst', LOCATION)))],
  ["a track's user data", createBox('moov', createBox('trak', createBox('udta', LOCATION)))],
  ['XMP', Buffer.concat([createBox('moov'), createBox('uuid', LOCATION)])],
])('erases the location in %s', (_, movie) => {
  expect(blankBoxes(FILE_TYPE, FRAMES, movie).text).not.toContain(LOCATION);
});

test('erases only the samples of a timed-metadata track', () => {
  const samples = createBox('mdat', 'AAgpsBBgps1gps22CC');
  const samplesStart = FILE_TYPE.length + 8;
  const track = createTrack(
    'meta',
    createBox('stsz', encodeIntegers(0, 0, 3, 3, 4, 5)),
    createBox('stsc', encodeIntegers(0, 2, 1, 1, 1, 2, 2, 1)),
    createBox('stco', encodeIntegers(0, 2, samplesStart + 2, samplesStart + 7)),
  );
  const { text } = blankBoxes(FILE_TYPE, samples, createBox('moov', track));
  expect(text.slice(samplesStart, samplesStart + 18).replaceAll('\0', '.')).toBe(
    'AA...BB.........CC',
  );
});

test('replaces metadata with a free box and changes no other byte', () => {
  const createFile = (box) => [FILE_TYPE, createBox('moov', box, createTrack('vide')), FRAMES];
  expect(blankBoxes(...createFile(createBox('udta', 'abc'))).bytes).toEqual(
    Buffer.concat(createFile(createBox('free', '\0\0\0'))),
  );
});

test('finds the movie after a box with a 64-bit size', () => {
  const largeBox = Buffer.concat([
    encodeIntegers(1),
    Buffer.from('mdat'),
    encodeIntegers(0, 20, 7),
  ]);
  const movie = createBox('moov', createBox('udta', LOCATION));
  expect(blankBoxes(FILE_TYPE, largeBox, movie).text).not.toContain(LOCATION);
});

test.each([
  ['isom', 'video/mp4'],
  ['qt  ', 'video/quicktime'],
])('reports the brand %p as %s', (brand, contentType) => {
  expect(blankBoxes(createBox('ftyp', brand), createBox('moov')).contentType).toBe(contentType);
});

test('refuses bytes that are not an MP4 file', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      expect(() => blankVideoLocation(toRandomAccessFile(bytes))).toThrow();
    }),
    { seed: 1 },
  );
});
