import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface TextColumn {
  length: number;
  getText(index: number): string;
}

/** Finds `functions/data`, which is at another depth from the source than from the bundle. */
function findDataDirectory(directory: string): string {
  if (existsSync(path.join(directory, 'package.json'))) return path.join(directory, 'data');
  return findDataDirectory(path.dirname(directory));
}

export function readTableFile(fileName: string): Buffer<ArrayBuffer> {
  return readFileSync(path.join(findDataDirectory(__dirname), fileName));
}

export function readNumberColumn<Column>(
  name: string,
  ColumnType: {
    new (buffer: ArrayBuffer, byteOffset: number, length: number): Column;
    BYTES_PER_ELEMENT: number;
  },
): Column {
  const { buffer, byteOffset, byteLength } = readTableFile(`${name}.bin`);
  return new ColumnType(buffer, byteOffset, byteLength / ColumnType.BYTES_PER_ELEMENT);
}

export function readTextColumn(name: string): TextColumn {
  const bytes = readTableFile(`${name}.txt`);
  const offsets = readNumberColumn(`${name}Offset`, Uint32Array);
  return {
    length: offsets.length - 1,
    getText: (index) => bytes.toString('utf8', offsets[index], offsets[index + 1]),
  };
}

/** Binary search for the first index below `length` at which the monotonic `isAtOrAfter` holds. */
export function findLowerBound(length: number, isAtOrAfter: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAtOrAfter(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
