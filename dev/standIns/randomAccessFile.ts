import type { RandomAccessFile } from '@wayleaf/domain';

/** Adapts bytes in memory; writes change `bytes`. */
export function toRandomAccessFile(bytes: Uint8Array): RandomAccessFile {
  return {
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
    write: (offset, data) => bytes.set(data, offset),
  };
}
